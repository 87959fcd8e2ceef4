import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { Canvas, type IllustrationProps } from '@/components/illustrations/Canvas';

export function Pineapple({ size }: IllustrationProps): ReactElement {
  return (
    <Canvas size={size}>
      <Circle cx="60" cy="60" r="58" fill="#E1F1ED" />
      <Path
        d="M60 50C46 46 36 36 34 26q11 2 17 10-4-12-2-20 7 5 9 12 0-12 4-20 5 9 4 21 4-8 10-11 1 9-5 19 7-7 16-9c-3 11-13 19-27 22z"
        fill="#0A7468"
      />
      <Path d="M60 50q-12-8-12-18 8 3 12 10 4-8 12-10 0 11-12 18z" fill="#4FA596" />
      <Path d="M60 46c17 0 25 13 25 30s-9 30-25 30-25-13-25-30 8-30 25-30z" fill="#E8A93A" />
      <Path
        d="M52 49l31 31M41 57l38 37M37 72l30 31M68 49 37 80M79 57 41 94M83 72l-30 31"
        fill="none"
        stroke="#C8632F"
        strokeWidth="1.8"
        strokeLinecap="round"
      />
    </Canvas>
  );
}
