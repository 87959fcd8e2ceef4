import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PregnantWoman } from '@/components/illustrations/PregnantWoman';
import { AgeHeadline } from '@/components/tracking/AgeHeadline';
import { MAX_PREGNANCY_WEEKS } from '@/constants/careSchedules';
import { RADIUS, SPACING } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useToday } from '@/hooks/useNow';
import { getTrimester, getTrimesterProgress } from '@/lib/pregnancy/pregnancyDates';
import { getGestationalAge, type Pregnancy } from '@/lib/pregnancy/pregnancyState';
import { createStylesHook } from '@/providers/ThemeProvider';

export function PregnancySummary({ pregnancy }: { pregnancy: Pregnancy }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatFullDate } = useDateFormatter();
  const age = getGestationalAge(pregnancy.lmpDate, useToday());
  // A pregnancy never ends by itself, but its week count stops being meaningful.
  const ageTexts =
    age.weeks > MAX_PREGNANCY_WEEKS
      ? { headline: t('pregnancy.summary.pastDue') }
      : {
          count: age.weeks,
          headline: t('pregnancy.units.weeks', { count: age.weeks }),
          remainingDays: age.days,
        };

  return (
    <View style={styles.summary}>
      <AgeHeadline
        {...ageTexts}
        overline={t(`pregnancy.trimesters.${getTrimester(age)}`)}
        caption={t('pregnancy.summary.dueDate', { date: formatFullDate(pregnancy.dueDate) })}
        illustration={PregnantWoman}
      />
      <View aria-hidden style={styles.progress}>
        {getTrimesterProgress(age).map((fraction, index) => (
          <View key={index} style={styles.track}>
            <View style={[styles.fill, { width: `${fraction * 100}%` }]} />
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  summary: { gap: SPACING.sm },
  progress: { flexDirection: 'row', gap: SPACING.xs },
  track: {
    flex: 1,
    height: 10,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
    backgroundColor: colors.primaryContainer,
  },
  fill: { height: '100%', backgroundColor: colors.primary },
}));
