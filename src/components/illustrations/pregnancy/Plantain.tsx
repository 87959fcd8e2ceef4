import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { Canvas, type IllustrationProps } from '@/components/illustrations/Canvas';

export function Plantain({ size }: IllustrationProps): ReactElement {
  return (
    <Canvas size={size}>
      <Circle cx="60" cy="60" r="58" fill="#E1F1ED" />
      <Path d="M84 26c10 30-14 58-62 52-5-1-5-6 0-8 28-6 46-18 54-44z" fill="#8DB255" />
      <Path d="M88 26c22 36-6 78-54 70-6-1-6-7-1-9 30-8 48-28 47-60z" fill="#F0BE3C" />
      <Path
        d="M88 38c6 28-16 52-48 54"
        fill="none"
        stroke="#CF9420"
        strokeWidth="2"
        strokeLinecap="round"
      />
      <Path d="m75 28 2-12 11 1 2 12z" fill="#6B4127" />
      <Circle cx="30" cy="91" r="3.4" fill="#6B4127" />
      <Circle cx="19" cy="74" r="3" fill="#6B4127" />
    </Canvas>
  );
}
