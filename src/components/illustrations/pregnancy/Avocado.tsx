import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { Canvas, type IllustrationProps } from '@/components/illustrations/Canvas';

export function Avocado({ size }: IllustrationProps): ReactElement {
  return (
    <Canvas size={size}>
      <Circle cx="60" cy="60" r="58" fill="#FBF0D6" />
      <G transform="rotate(16 74 60)">
        <Path
          d="M74 22c11 0 13 12 16 22 3 9 10 15 10 27 0 15-12 24-26 24S48 86 48 71c0-12 7-18 10-27 3-10 5-22 16-22z"
          fill="#2F5F2C"
        />
      </G>
      <Path
        d="M50 22c12 0 14 12 17 23 3 9 11 16 11 28 0 16-13 26-28 26S22 89 22 73c0-12 8-19 11-28 3-11 5-23 17-23z"
        fill="#4E8A2F"
      />
      <Path
        d="M50 27c9 0 10 11 13 20 3 10 10 16 10 26 0 13-10 21-23 21s-23-8-23-21c0-10 7-16 10-26 3-9 4-20 13-20z"
        fill="#DCE68F"
      />
      <Ellipse cx="50" cy="72" rx="13" ry="14" fill="#80502F" />
      <Path
        d="M43 70q1-5 6-6"
        fill="none"
        stroke="#B5805A"
        strokeWidth="2.5"
        strokeLinecap="round"
      />
    </Canvas>
  );
}
