import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import type { SlotDays } from '@/hooks/booking/useSlotDays';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useServerNow } from '@/hooks/useNow';
import { getLocalDate, getLocalInstant, getMonthStart } from '@/lib/dates';
import { createStylesHook } from '@/providers/ThemeProvider';

import { HorizontalRow } from './HorizontalRow';

/** The days that have slots. A day outside the current month also shows its month. */
export function DayPicker({ days }: { days: SlotDays }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatShortWeekday, formatShortMonth, formatWeekdayDate } = useDateFormatter();
  const currentMonth = getMonthStart(getLocalDate(useServerNow()));
  return (
    <HorizontalRow role="radiogroup" aria-label={t('booking.slots.days')}>
      {days.dates.map((date) => {
        const isSelected = date === days.selectedDate;
        const color = isSelected ? 'onAccent' : 'textPrimary';
        return (
          <Touchable
            key={date}
            role="radio"
            aria-checked={isSelected}
            aria-label={formatWeekdayDate(date)}
            onPress={() => days.selectDate(date)}
            style={[styles.day, isSelected && styles.selectedDay]}
          >
            <AppText variant="tag" color={color}>
              {formatShortWeekday(date)}
            </AppText>
            <AppText variant="heading" color={color}>
              {getLocalInstant(date).getDate()}
              {getMonthStart(date) !== currentMonth && (
                <AppText variant="tag" color={color}>{` ${formatShortMonth(date)}`}</AppText>
              )}
            </AppText>
          </Touchable>
        );
      })}
    </HorizontalRow>
  );
}

const useStyles = createStylesHook((colors) => ({
  day: {
    minWidth: 56,
    padding: SPACING.sm,
    alignItems: 'center',
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selectedDay: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
