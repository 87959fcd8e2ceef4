import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ChatBubbles } from '@/components/illustrations/ChatBubbles';
import { SPACING } from '@/constants/theme';

export function IntroCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <ChatBubbles size={80} />
      <AppText variant="heading" role="heading" isCentered>
        {t('assistant.intro.title')}
      </AppText>
      <AppText variant="secondary" isCentered>
        {t('assistant.intro.message')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.xs },
});
