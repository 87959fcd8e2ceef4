import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { Canvas, type IllustrationProps } from '@/components/illustrations/Canvas';

export function Eggplant({ size }: IllustrationProps): ReactElement {
  return (
    <Canvas size={size}>
      <Circle cx="60" cy="60" r="58" fill="#FBF0D6" />
      <Path
        d="M66 34c8-8 24-2 24 12 0 28-20 54-44 54-14 0-23-10-22-22 2-22 28-22 42-44z"
        fill="#5B2A5E"
      />
      <Path d="M62 38c4-12 18-16 26-6 4 5 5 12 3 19l-8-8-5 7-4-11z" fill="#4FA596" />
      <Path
        d="M82 30q2-7 8-10"
        fill="none"
        stroke="#0A7468"
        strokeWidth="5"
        strokeLinecap="round"
      />
      <Path
        d="M33 78q2-9 12-14"
        fill="none"
        stroke="#A470A8"
        strokeWidth="3.5"
        strokeLinecap="round"
      />
    </Canvas>
  );
}
