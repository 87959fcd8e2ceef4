import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { Canvas, type IllustrationProps } from '@/components/illustrations/Canvas';

export function Watermelon({ size }: IllustrationProps): ReactElement {
  return (
    <Canvas size={size}>
      <Circle cx="60" cy="60" r="58" fill="#FBF0D6" />
      <Ellipse cx="58" cy="54" rx="42" ry="33" fill="#6FA63F" />
      <Path
        d="M19 52c16-28 62-28 78 0M19 54c22-12 56-12 78 0M19 56c22 10 56 10 78 0M21 60c16 26 58 26 74 0"
        fill="none"
        stroke="#2F5F2C"
        strokeWidth="4"
        strokeLinecap="round"
      />
      <G transform="rotate(-14 72 76)">
        <Path d="M42 74a30 30 0 0 0 60 0z" fill="#2F5F2C" />
        <Path d="M45 74a27 27 0 0 0 54 0z" fill="#FFFDF7" />
        <Path d="M48 74a24 24 0 0 0 48 0z" fill="#E0524F" />
        <Path
          d="M58 80l-1 2M67 87v2M77 87v2M86 80l1 2M72 79v2"
          fill="none"
          stroke="#2E1B10"
          strokeWidth="2.6"
          strokeLinecap="round"
        />
      </G>
    </Canvas>
  );
}
