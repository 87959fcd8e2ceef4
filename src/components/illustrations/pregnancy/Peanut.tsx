import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { Canvas, type IllustrationProps } from '@/components/illustrations/Canvas';

export function Peanut({ size }: IllustrationProps): ReactElement {
  return (
    <Canvas size={size}>
      <Circle cx="60" cy="60" r="58" fill="#E1F1ED" />
      <G transform="rotate(35 54 56)">
        <Path
          d="M54 20c11 0 17 9 16 19-1 8-4 10-4 16s5 10 5 19c0 11-7 18-17 18s-17-7-17-18c0-9 5-13 5-19s-3-8-4-16c-1-10 5-19 16-19z"
          fill="#DDB06A"
        />
        <Path
          d="M48 28c-5 10 2 18 2 27s-7 18-2 29M60 28c5 10-2 18-2 27s7 18 2 29M43 36h22M45 45h18M44 67h20M42 76h24"
          fill="none"
          stroke="#B9853F"
          strokeWidth="1.6"
          strokeLinecap="round"
        />
      </G>
      <Ellipse cx="80" cy="86" rx="8" ry="11" fill="#B5532A" transform="rotate(35 80 86)" />
      <Path d="M77 83q2-4 6-4" fill="none" stroke="#E39A70" strokeWidth="2" strokeLinecap="round" />
      <Ellipse cx="62" cy="98" rx="9" ry="6.4" fill="#C8632F" transform="rotate(-10 62 98)" />
    </Canvas>
  );
}
