import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Tag } from '@/components/Tag';
import { RADIUS, SPACING } from '@/constants/theme';
import { useIsConcealed } from '@/hooks/privacy/useLock';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { findEntryOnDate, type CycleOverview } from '@/lib/cycle/getCycleOverview';
import { getDayMark, type DayMark } from '@/lib/cycle/getDayMark';
import { capitalizeFirstLetter } from '@/lib/dateFormatter';
import { addMonths, getMonthStart, listMonthWeeks, type CalendarDate } from '@/lib/dates';

import { CalendarDay, useMarkStyles } from './CalendarDay';

const SWIPE_DISTANCE = 24;

function Legend({
  isFertileWindowShown,
}: Pick<CycleOverview, 'isFertileWindowShown'>): ReactElement {
  const { t } = useTranslation();
  const markStyles = useMarkStyles();
  const marks: DayMark[] = isFertileWindowShown
    ? ['logged', 'predicted', 'fertile', 'ovulation']
    : ['logged', 'predicted'];
  return (
    <View style={styles.legend}>
      {marks.map((mark) => (
        <View key={mark} style={styles.legendItem}>
          <View style={[styles.swatch, markStyles[mark]]} />
          <AppText variant="secondary">{t(`cycle.marks.${mark}.legend`)}</AppText>
        </View>
      ))}
    </View>
  );
}

interface WeekProps {
  overview: CycleOverview;
  month: CalendarDate;
  dates: CalendarDate[];
  isDisabled: boolean;
}

function Week({ overview, month, dates, isDisabled }: WeekProps): ReactElement {
  const router = useRouter();
  const { formatDay } = useDateFormatter();
  const marks = dates.map((date) => getDayMark(overview, date));

  function openDate(date: CalendarDate): void {
    const entry = findEntryOnDate(overview, date);
    if (entry || date <= overview.today) {
      router.push({ pathname: '/cycle/period', params: entry ? { id: entry.id } : { date } });
    }
  }

  return (
    <View style={styles.row}>
      {dates.map((date, index) => (
        <CalendarDay
          key={date}
          dayNumber={Number(date.slice(-2))}
          dateLabel={formatDay(date)}
          mark={marks[index] ?? null}
          previousMark={marks[index - 1]}
          nextMark={marks[index + 1]}
          isToday={date === overview.today}
          isInMonth={getMonthStart(date) === month}
          isDisabled={isDisabled}
          onPress={() => openDate(date)}
        />
      ))}
    </View>
  );
}

export function CycleCalendar({ overview }: { overview: CycleOverview }): ReactElement {
  const { t } = useTranslation();
  const { formatMonth, formatShortWeekday } = useDateFormatter();
  const isConcealed = useIsConcealed();
  const [monthOffset, setMonthOffset] = useState(0);
  const month = addMonths(getMonthStart(overview.today), monthOffset);
  const weeks = listMonthWeeks(month);

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .failOffsetY([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({ translationX, velocityX }) =>
      setMonthOffset(monthOffset - Math.sign(translationX || velocityX)),
    );

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconButton
          variant="plain"
          icon="chevron-left"
          label={t('cycle.calendar.previousMonth')}
          onPress={() => setMonthOffset(monthOffset - 1)}
        />
        <View style={styles.title}>
          <AppText variant="heading" role="heading" aria-live="polite">
            {capitalizeFirstLetter(formatMonth(month))}
          </AppText>
          {overview.prediction?.isEstimate && (
            <Tag accent="warning" label={t('cycle.estimate')} isCentered />
          )}
        </View>
        <IconButton
          variant="plain"
          icon="chevron-right"
          label={t('cycle.calendar.nextMonth')}
          onPress={() => setMonthOffset(monthOffset + 1)}
        />
      </View>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View collapsable={false}>
          <View aria-hidden style={styles.row}>
            {weeks[0]?.map((date) => (
              <AppText key={date} variant="secondary" isCentered style={styles.weekday}>
                {formatShortWeekday(date).charAt(0).toUpperCase()}
              </AppText>
            ))}
          </View>
          {weeks.map((dates) => (
            <Week
              key={dates[0]}
              overview={overview}
              month={month}
              dates={dates}
              isDisabled={isConcealed}
            />
          ))}
        </View>
      </GestureDetector>
      <Legend isFertileWindowShown={overview.isFertileWindowShown} />
      {overview.isFertileWindowShown && (
        <AppText variant="secondary" isCentered>
          {t('cycle.calendar.notContraception')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 10, paddingTop: SPACING.xs, gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  title: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.sm,
  },
  weekday: { flex: 1 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 10,
    paddingTop: SPACING.xs,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  swatch: { width: 14, height: 14, borderRadius: RADIUS.pill },
});
