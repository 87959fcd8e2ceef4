import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { Canvas, type IllustrationProps } from '@/components/illustrations/Canvas';

export function Tomato({ size }: IllustrationProps): ReactElement {
  return (
    <Canvas size={size}>
      <Circle cx="60" cy="60" r="58" fill="#E1F1ED" />
      <Path
        d="M60 38c18-8 37 4 37 26 0 20-16 33-37 33S23 84 23 64c0-22 19-34 37-26z"
        fill="#D9442F"
      />
      <Path d="m60 36-14-6 5 9-15 5 17 2-2 11 9-8 10 8-2-11 17-3-16-4 4-9z" fill="#0A7468" />
      <Path
        d="M60 40q-1-10 5-16"
        fill="none"
        stroke="#0A7468"
        strokeWidth="4"
        strokeLinecap="round"
      />
      <Path
        d="M32 64q0-8 5-13"
        fill="none"
        stroke="#F29A85"
        strokeWidth="3.5"
        strokeLinecap="round"
      />
    </Canvas>
  );
}
