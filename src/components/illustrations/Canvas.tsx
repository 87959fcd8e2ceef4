import type { ComponentType, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

export interface IllustrationProps {
  /** Width in dp. */
  size: number;
}

export type IllustrationComponent = ComponentType<IllustrationProps>;

interface CanvasProps extends IllustrationProps {
  viewBoxWidth?: number;
  viewBoxHeight?: number;
  children: ReactNode;
}

/** The root of every illustration. Screen readers skip it: nearby text carries the meaning. */
export function Canvas({
  size,
  viewBoxWidth = 120,
  viewBoxHeight = 120,
  children,
}: CanvasProps): ReactElement {
  return (
    <View aria-hidden>
      <Svg
        width={size}
        height={(size * viewBoxHeight) / viewBoxWidth}
        viewBox={`0 0 ${viewBoxWidth} ${viewBoxHeight}`}
      >
        {children}
      </Svg>
    </View>
  );
}
