import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BackHeader } from '@/components/Header';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Strip } from '@/components/Strip';
import { SPACING } from '@/constants/theme';
import type { AssistantThread } from '@/hooks/assistant/useAssistantThread';
import { useIsOnline } from '@/hooks/useIsOnline';
import { createStylesHook } from '@/providers/ThemeProvider';

import { ClearThreadButton } from './ClearThreadButton';

export function AssistantHeader({ thread }: { thread: AssistantThread }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const styles = useStyles();
  const isOnline = useIsOnline();

  return (
    <>
      <BackHeader
        title={t('assistant.title')}
        actions={
          <>
            {thread.items.length > 0 && <ClearThreadButton />}
            <IconButton
              icon="phone"
              color="danger"
              label={t('common.urgentHelp')}
              onPress={() => router.push('/urgent-help')}
            />
          </>
        }
      />
      <View style={styles.disclaimer}>
        <Icon name="info" size={18} color="assistant" />
        <AppText variant="secondary" color="assistant" style={styles.disclaimerText}>
          {t('assistant.disclaimer')}
        </AppText>
      </View>
      {(!isOnline || thread.hasSyncFailed) && (
        <Strip
          icon={isOnline ? 'alert-circle' : 'wifi-off'}
          text={t(isOnline ? 'assistant.historyFailed' : 'assistant.offline')}
          action={{ icon: 'refresh-cw', label: t('assistant.refresh'), onPress: thread.syncThread }}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  disclaimer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 6,
    backgroundColor: colors.assistantContainer,
  },
  disclaimerText: { flex: 1 },
}));
