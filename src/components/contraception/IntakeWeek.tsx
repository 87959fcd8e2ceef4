import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { addDays, DAYS_PER_WEEK, listDates, type CalendarDate } from '@/lib/dates';
import { createStylesHook } from '@/providers/ThemeProvider';

interface IntakeWeekProps {
  today: CalendarDate;
  /** Days before this one are not drawn as missed. */
  startDate: CalendarDate;
  isTaken(date: CalendarDate): boolean;
  onChange(date: CalendarDate, isTaken: boolean): void;
}

/** The last seven days. A tap corrects one. */
export function IntakeWeek({ today, startDate, isTaken, onChange }: IntakeWeekProps): ReactElement {
  const styles = useStyles();
  const { formatShortWeekday, formatWeekdayDate } = useDateFormatter();
  return (
    <View style={styles.week}>
      {listDates(addDays(today, 1 - DAYS_PER_WEEK), DAYS_PER_WEEK).map((date) => {
        const isChecked = isTaken(date);
        return (
          <Touchable
            key={date}
            role="checkbox"
            aria-label={formatWeekdayDate(date)}
            aria-checked={isChecked}
            onPress={() => onChange(date, !isChecked)}
            style={styles.day}
          >
            <View
              style={[
                styles.dot,
                date >= startDate && styles.expectedDot,
                isChecked && styles.takenDot,
              ]}
            >
              {isChecked && <Icon name="check" size={18} color="onAccent" />}
            </View>
            <AppText
              variant="tag"
              color={date === today ? 'primary' : 'textSecondary'}
              maxFontSizeMultiplier={1.3}
            >
              {formatShortWeekday(date)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  week: { flexDirection: 'row', paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  day: { flex: 1, alignItems: 'center', gap: 2 },
  dot: {
    width: 30,
    height: 30,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.outlineVariant,
    alignItems: 'center',
    justifyContent: 'center',
  },
  expectedDot: { borderColor: colors.textSecondary, backgroundColor: colors.surface },
  takenDot: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
