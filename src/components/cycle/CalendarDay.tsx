import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { ColorName } from '@/constants/theme';
import type { DayMark } from '@/lib/cycle/getDayMark';
import { createStylesHook } from '@/providers/ThemeProvider';

const MARK_SIZE = 38;
const MARK_RADIUS = MARK_SIZE / 2;

const TEXT_COLORS: Record<DayMark, ColorName> = {
  logged: 'onAccent',
  predicted: 'period',
  fertile: 'fertile',
  ovulation: 'fertile',
};

/** Consecutive days with the same band join into one shape. */
function getBand(mark: DayMark | null | undefined): 'loggedBand' | 'fertileBand' | null {
  if (mark === 'logged') {
    return 'loggedBand';
  }
  return mark === 'fertile' || mark === 'ovulation' ? 'fertileBand' : null;
}

interface CalendarDayProps {
  dayNumber: number;
  dateLabel: string;
  mark: DayMark | null;
  previousMark?: DayMark | null;
  nextMark?: DayMark | null;
  isToday: boolean;
  isInMonth: boolean;
  isDisabled: boolean;
  onPress(): void;
}

function getTextColor({ mark, isToday, isInMonth }: CalendarDayProps): ColorName {
  if (isToday) {
    return 'background';
  }
  if (mark) {
    return TEXT_COLORS[mark];
  }
  return isInMonth ? 'textPrimary' : 'textSecondary';
}

export function CalendarDay(props: CalendarDayProps): ReactElement {
  const { dayNumber, dateLabel, mark, previousMark, nextMark, isToday, isDisabled, onPress } =
    props;
  const { t } = useTranslation();
  const styles = useMarkStyles();
  const band = getBand(mark);
  const label = [
    dateLabel,
    mark && t(`cycle.marks.${mark}.description`),
    isToday && t('cycle.ring.today'),
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      focusable={!isDisabled}
      onPress={onPress}
      style={({ pressed }) => [styles.cell, pressed && styles.pressedCell]}
    >
      {band && (
        <View
          style={[
            styles.band,
            styles[band],
            band !== getBand(previousMark) && styles.bandStart,
            band !== getBand(nextMark) && styles.bandEnd,
          ]}
        />
      )}
      <View
        style={[
          styles.circle,
          mark === 'predicted' && styles.predicted,
          mark === 'ovulation' && styles.ovulation,
        ]}
      >
        {isToday && <View style={[styles.today, mark && styles.markedToday]} />}
        <AppText variant="label" color={getTextColor(props)} maxFontSizeMultiplier={1.3}>
          {dayNumber}
        </AppText>
      </View>
    </Pressable>
  );
}

export const useMarkStyles = createStylesHook((colors) => ({
  cell: { flex: 1, height: MARK_SIZE + 5, alignItems: 'center', justifyContent: 'center' },
  pressedCell: { opacity: 0.6 },
  // Bands overlap by half a point, which hides the seam between cells of fractional width.
  band: { position: 'absolute', left: -0.5, right: -0.5, height: MARK_SIZE },
  bandStart: { borderTopLeftRadius: MARK_RADIUS, borderBottomLeftRadius: MARK_RADIUS },
  bandEnd: { borderTopRightRadius: MARK_RADIUS, borderBottomRightRadius: MARK_RADIUS },
  loggedBand: { backgroundColor: colors.period },
  fertileBand: { backgroundColor: colors.fertileContainer },
  // The relative width keeps adjacent circles apart in a narrow window.
  circle: {
    width: '90%',
    aspectRatio: 1,
    maxWidth: MARK_SIZE,
    maxHeight: MARK_SIZE,
    borderRadius: MARK_RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
  },
  logged: { backgroundColor: colors.period },
  fertile: { backgroundColor: colors.fertileMuted },
  predicted: { borderWidth: 2, borderStyle: 'dashed', borderColor: colors.period },
  ovulation: { borderWidth: 2, borderColor: colors.fertile },
  today: {
    position: 'absolute',
    inset: 0,
    borderRadius: MARK_RADIUS,
    backgroundColor: colors.textPrimary,
  },
  markedToday: { inset: 3 },
}));
