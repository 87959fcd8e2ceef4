import type { ReactElement, ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

/** Positions a part that is drawn around its own origin. */
export interface Placement {
  x?: number;
  y?: number;
  /** Degrees, clockwise. */
  angle?: number;
  scale?: number;
  isMirrored?: boolean;
}

export function Group({
  x = 0,
  y = 0,
  angle = 0,
  scale = 1,
  isMirrored,
  children,
}: Placement & { children: ReactNode }): ReactElement {
  const scaleX = isMirrored ? -scale : scale;
  return (
    <G transform={`translate(${x} ${y}) rotate(${angle}) scale(${scaleX} ${scale})`}>{children}</G>
  );
}

interface StrokeProps {
  d: string;
  color: string;
  width?: number;
  fill?: string;
}

/** A line with round ends. A segment such as `M5 5h.1` draws a dot of diameter `width`. */
export function Stroke({ d, color, width = 2, fill = 'none' }: StrokeProps): ReactElement {
  return (
    <Path
      d={d}
      fill={fill}
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
