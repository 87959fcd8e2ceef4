import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Circle, Text } from 'react-native-svg';

import { Canvas } from '@/components/illustrations/Canvas';
import { FONTS, SPACING, type ColorName } from '@/constants/theme';
import type { DayMark } from '@/lib/cycle/getDayMark';
import { useColors } from '@/providers/ThemeProvider';

const SIZE = 228;
const TODAY_RADIUS = 14;
const RING_RADIUS = SIZE / 2 - TODAY_RADIUS;
const MAX_DOT_RADIUS = 8.5;
const BASE_WINDOW_WIDTH = 360;
/** The padding of the screen and of the card, on both sides. */
const HORIZONTAL_PADDING = 4 * SPACING.lg;

export const MAX_RING_SCALE = 1.2;

const MARK_COLORS: Record<DayMark, ColorName> = {
  logged: 'period',
  predicted: 'period',
  fertile: 'fertileMuted',
  ovulation: 'fertile',
};

interface CycleRingProps {
  /** One for each day of the cycle, clockwise from the top. */
  marks: (DayMark | null)[];
  cycleDay: number;
  children: ReactNode;
}

function getDotCenter(dayIndex: number, dayCount: number): { cx: number; cy: number } {
  const angle = (2 * Math.PI * dayIndex) / dayCount;
  return {
    cx: SIZE / 2 + RING_RADIUS * Math.sin(angle),
    cy: SIZE / 2 - RING_RADIUS * Math.cos(angle),
  };
}

/** The ring grows with the system text size and the window width, as far as its card allows. */
function useRingSize(): number {
  const { width, fontScale } = useWindowDimensions();
  const scale = Math.max(1, fontScale, width / BASE_WINDOW_WIDTH);
  return Math.min(SIZE * scale, SIZE * MAX_RING_SCALE, width - HORIZONTAL_PADDING);
}

export function CycleRing({ marks, cycleDay, children }: CycleRingProps): ReactElement {
  const colors = useColors();
  const ringSize = useRingSize();
  const dotRadius = Math.min(MAX_DOT_RADIUS, (0.85 * Math.PI * RING_RADIUS) / marks.length);
  const today = getDotCenter(cycleDay - 1, marks.length);

  return (
    <View style={styles.ring}>
      <Canvas size={ringSize} viewBoxWidth={SIZE} viewBoxHeight={SIZE}>
        {marks.map((mark, index) => (
          <Circle
            key={index}
            {...getDotCenter(index, marks.length)}
            r={mark ? dotRadius : 0.6 * dotRadius}
            fill={colors[mark ? MARK_COLORS[mark] : 'outline']}
            opacity={mark === 'predicted' ? 0.35 : 1}
          />
        ))}
        <Circle {...today} r={TODAY_RADIUS} fill={colors.textPrimary} />
        <Text
          x={today.cx}
          y={today.cy + 5}
          textAnchor="middle"
          fontFamily={FONTS.heading}
          fontSize={17}
          fill={colors.background}
        >
          {cycleDay}
        </Text>
      </Canvas>
      <View style={styles.center}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center' },
  center: {
    position: 'absolute',
    inset: 2 * TODAY_RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
