import { CYCLE_LENGTH } from '@shared/cycle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { SPACING } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { analyzeCycles, type Period } from '@/lib/cycle/analyzeCycles';
import { createStylesHook } from '@/providers/ThemeProvider';

const BAR_COUNT = 6;
const MAX_BAR_HEIGHT = 104;
/** A longer gap is drawn at this length, so that it does not flatten the other bars. */
const MAX_SCALE_DAYS = 2 * CYCLE_LENGTH.default;

export function CycleLengthChart({ entries }: { entries: Period[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatShortMonth, formatDay } = useDateFormatter();
  const { gaps, usableCycles } = analyzeCycles(entries);
  const bars = gaps
    .slice(-BAR_COUNT)
    .map((gap) => ({ ...gap, isUsable: usableCycles.includes(gap) }));
  const scaleDays = Math.min(MAX_SCALE_DAYS, Math.max(...bars.map((bar) => bar.dayCount)));

  return (
    <Card>
      <AppText variant="label">{t('cycle.history.chartTitle')}</AppText>
      {bars.length === 0 ? (
        <AppText variant="secondary">{t('cycle.history.chartEmpty')}</AppText>
      ) : (
        <View style={styles.chart}>
          {bars.map(({ startDate, dayCount, isUsable }) => (
            <View
              key={startDate}
              accessible
              role="img"
              aria-label={`${formatDay(startDate)}, ${t('common.days', { count: dayCount })}`}
              style={styles.column}
            >
              <AppText variant="label" color={isUsable ? 'primary' : 'textSecondary'}>
                {dayCount}
              </AppText>
              <View
                style={[
                  styles.bar,
                  isUsable ? styles.usableBar : styles.excludedBar,
                  { height: Math.min(1, dayCount / scaleDays) * MAX_BAR_HEIGHT },
                ]}
              />
              <AppText
                variant="tag"
                color="textSecondary"
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
              >
                {formatShortMonth(startDate)}
              </AppText>
            </View>
          ))}
        </View>
      )}
      {bars.some((bar) => !bar.isUsable) && (
        <AppText variant="secondary">{t('cycle.history.excludedHint')}</AppText>
      )}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  bar: { width: 28, borderRadius: 10 },
  usableBar: { backgroundColor: colors.primary },
  excludedBar: { borderWidth: 2, borderStyle: 'dashed', borderColor: colors.textSecondary },
}));
