import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const TRIANGLE_COLORS = ['#E8A93A', '#C8632F', '#BFE0D8'];
const TRIANGLE_WIDTH = 16;
export const TRIANGLE_BORDER_HEIGHT = 14;

/** A wax-print edge along the bottom of its parent, which must clip it. */
export function TriangleBorder(): ReactElement {
  const { width } = useWindowDimensions();
  const repeatCount = Math.ceil(width / (TRIANGLE_WIDTH * TRIANGLE_COLORS.length));

  function buildPath(colorIndex: number): string {
    return Array.from({ length: repeatCount }, (_, repeatIndex) => {
      const left = (repeatIndex * TRIANGLE_COLORS.length + colorIndex) * TRIANGLE_WIDTH;
      return `M${left} ${TRIANGLE_BORDER_HEIGHT}h${TRIANGLE_WIDTH}L${left + TRIANGLE_WIDTH / 2} 0z`;
    }).join('');
  }

  return (
    <View aria-hidden style={styles.border}>
      <Svg width={width} height={TRIANGLE_BORDER_HEIGHT}>
        {TRIANGLE_COLORS.map((color, index) => (
          <Path key={color} d={buildPath(index)} fill={color} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  border: { position: 'absolute', left: 0, right: 0, bottom: 0, overflow: 'hidden' },
});
