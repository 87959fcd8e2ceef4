import type { ReactElement } from 'react';
import { Ellipse, G, Path } from 'react-native-svg';

import { Canvas, type IllustrationProps } from '@/components/illustrations/Canvas';

const LEAVES = [
  { transform: 'translate(112 12) rotate(205)', color: '#2E8F81' },
  { transform: 'translate(120 8) rotate(92)', color: '#2E8F81' },
  { transform: 'translate(82 23) rotate(212)', color: '#4FA596' },
  { transform: 'translate(54 27) rotate(222) scale(.85)', color: '#2E8F81' },
  { transform: 'translate(60 27) rotate(128) scale(.9)', color: '#2E8F81' },
  { transform: 'translate(48 27) rotate(174)', color: '#4FA596' },
];

/** Grows from the top right corner of a teal surface. */
export function SheaBough({ size }: IllustrationProps): ReactElement {
  return (
    <Canvas size={size} viewBoxWidth={132} viewBoxHeight={72}>
      {LEAVES.map(({ transform, color }) => (
        <G key={transform} transform={transform}>
          <Path d="M0 0C12-11 32-12 46 0 32 12 12 11 0 0z" fill={color} />
          <Path d="M3 0h32" stroke="#0A7468" strokeWidth="1.4" strokeLinecap="round" />
        </G>
      ))}
      <Path
        d="M134 1C108 17 80 27 48 27M93 20c-4 6-8 12-9 19M93 20c4 5 7 10 8 16"
        fill="none"
        stroke="#BFE0DA"
        strokeWidth="2.2"
        strokeLinecap="round"
      />
      <Ellipse cx="82" cy="49" rx="9" ry="11.5" transform="rotate(14 82 49)" fill="#C8632F" />
      <Ellipse cx="102" cy="45" rx="8.5" ry="11" transform="rotate(-12 102 45)" fill="#E8A93A" />
      <Path
        d="M77 48c0-3 2-5 4-6M97.5 45c-.5-3 0-5 2-6"
        fill="none"
        stroke="#FAF4EA"
        strokeWidth="1.8"
        strokeLinecap="round"
      />
    </Canvas>
  );
}
