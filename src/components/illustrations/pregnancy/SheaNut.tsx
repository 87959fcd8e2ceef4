import type { ReactElement } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';

import { Canvas, type IllustrationProps } from '@/components/illustrations/Canvas';

export function SheaNut({ size }: IllustrationProps): ReactElement {
  return (
    <Canvas size={size}>
      <Circle cx="60" cy="60" r="58" fill="#FBF0D6" />
      <Path d="M60 52C44 46 34 32 36 18c16 4 26 18 24 34z" fill="#4FA596" />
      <Path d="M60 52c0-18 12-30 30-32 0 16-12 30-30 32z" fill="#0A7468" />
      <Ellipse cx="76" cy="68" rx="17" ry="21" fill="#8DB255" transform="rotate(-18 76 68)" />
      <Ellipse cx="49" cy="76" rx="18" ry="23" fill="#80421F" transform="rotate(18 49 76)" />
      <Path d="M52 56c9 6 8 26-4 40-5-12-4-28 4-40z" fill="#DDB06A" />
      <Path
        d="M37 78q0-9 5-15"
        fill="none"
        stroke="#B5703F"
        strokeWidth="3"
        strokeLinecap="round"
      />
    </Canvas>
  );
}
