import type { CardSummary } from '@shared/cardSummary';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { RowCard } from '@/components/Card';
import { IconCircle, type IconName } from '@/components/Icon';
import { Cover } from '@/components/learn/Cover';
import { Notice } from '@/components/Notice';
import { SPACING, type Accent } from '@/constants/theme';
import { useSummaryFields } from '@/hooks/card/useSummaryFields';
import type { LookupResult } from '@/hooks/cardLookup/useCardLookup';
import { formatCardCode } from '@/lib/card/cardCode';

const FIELD_ICONS: Record<keyof CardSummary, { name: IconName; accent: Accent }> = {
  bloodGroup: { name: 'droplet', accent: 'danger' },
  dueDate: { name: 'heart', accent: 'pregnancy' },
  lastVisitAt: { name: 'calendar', accent: 'primary' },
};

export function LookupSummary({ cardCode, summary }: LookupResult): ReactElement {
  const { t } = useTranslation();
  const fields = useSummaryFields(summary);
  return (
    <>
      <Cover style={styles.cover}>
        <AppText color="onAccent" role="heading" aria-live="polite">
          {t('cardLookup.result.title')}
        </AppText>
        <AppText variant="code" color="onAccent" isCentered style={styles.code}>
          {formatCardCode(cardCode)}
        </AppText>
      </Cover>
      <RowCard>
        {fields.map(({ name, label, value }) => (
          <View key={name} accessible style={styles.field}>
            <IconCircle {...FIELD_ICONS[name]} />
            <View style={styles.texts}>
              <AppText variant="secondary">{label}</AppText>
              <AppText variant="heading">{value}</AppText>
            </View>
          </View>
        ))}
      </RowCard>
      <Notice icon="alert-triangle" text={t('cardLookup.result.selfReported')} />
      <Notice accent="primary" icon="eye" text={t('cardLookup.result.accessRecorded')} />
    </>
  );
}

const styles = StyleSheet.create({
  cover: { minHeight: 120, gap: SPACING.xs },
  code: { letterSpacing: 2 },
  field: {
    paddingVertical: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  texts: { flex: 1 },
});
