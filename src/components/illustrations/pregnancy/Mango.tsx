import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { Canvas, type IllustrationProps } from '@/components/illustrations/Canvas';

export function Mango({ size }: IllustrationProps): ReactElement {
  return (
    <Canvas size={size}>
      <Circle cx="60" cy="60" r="58" fill="#E1F1ED" />
      <Path
        d="M62 30c20-2 33 14 31 34-2 24-26 40-50 36-10-2-14-9-9-16 6-9 0-18 3-31 3-13 12-22 25-23z"
        fill="#F0B034"
      />
      <Path d="M62 30c20-2 33 14 31 34-1 8-4 15-9 21 2-22-10-42-32-52q5-2 10-3z" fill="#DD6233" />
      <Path
        d="M64 32q0-7 4-12"
        fill="none"
        stroke="#6B4127"
        strokeWidth="3.5"
        strokeLinecap="round"
      />
      <Path d="M65 25C54 14 36 16 24 30c14 6 30 4 41-5z" fill="#0A7468" />
      <Path
        d="M44 60q0-10 6-16"
        fill="none"
        stroke="#FADB8E"
        strokeWidth="3.5"
        strokeLinecap="round"
      />
    </Canvas>
  );
}
