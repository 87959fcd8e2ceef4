import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { REPLY_DISCLAIMERS } from '@shared/assistant';
import type { EmergencyCategory } from '@shared/emergency/categories';
import { EMERGENCY_GUIDANCE, getGuidanceText, listCallPurposes } from '@shared/emergency/guidance';

import { AppText } from '@/components/AppText';
import { Card, Divider } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { ListenButton } from '@/components/ListenButton';
import { EmergencyNumbers } from '@/components/urgentHelp/EmergencyNumbers';
import { SPACING } from '@/constants/theme';
import { useProfile } from '@/hooks/useProfile';
import { createStylesHook } from '@/providers/ThemeProvider';

import { BookButton } from './BookButton';

const CATEGORY_ICONS: Partial<Record<EmergencyCategory, IconName>> = {
  suicide: 'heart',
  sexualViolence: 'shield',
  physicalViolence: 'shield',
};

export function EmergencyCard({ category }: { category: EmergencyCategory }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { language, ageBand } = useProfile();
  const { title, action, advice } = EMERGENCY_GUIDANCE[language][category];

  return (
    <Card style={styles.card}>
      <View role="alert" style={styles.banner}>
        <View style={styles.titleRow}>
          <Icon name={CATEGORY_ICONS[category] ?? 'alert-triangle'} size={26} color="danger" />
          <AppText variant="heading" role="heading" color="danger" style={styles.title}>
            {title}
          </AppText>
          <ListenButton isCompact accent="danger" text={getGuidanceText(category, language)} />
        </View>
        <AppText variant="heading">{action}</AppText>
      </View>
      <View style={styles.content}>
        <AppText>{advice}</AppText>
        <EmergencyNumbers purposes={listCallPurposes(category, ageBand)} />
        <Divider />
        <AppText variant="secondary">{t('assistant.afterEmergency')}</AppText>
        <BookButton variant="outlined" accent="assistant" />
        <AppText variant="secondary">{REPLY_DISCLAIMERS[language]}</AppText>
      </View>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { padding: 0, gap: 0, overflow: 'hidden', borderColor: colors.danger },
  banner: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    gap: SPACING.xs,
    backgroundColor: colors.dangerContainer,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, gap: SPACING.md },
}));
