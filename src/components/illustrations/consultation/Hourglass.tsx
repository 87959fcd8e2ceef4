import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { Canvas, type IllustrationProps } from '@/components/illustrations/Canvas';

export function Hourglass({ size }: IllustrationProps): ReactElement {
  return (
    <Canvas size={size}>
      <Circle cx="60" cy="60" r="56" fill="#FBF0D6" />
      <Path
        d="M39 28h42c0 18-7 24-16 32 9 8 16 14 16 32H39c0-18 7-24 16-32-9-8-16-14-16-32z"
        fill="#FFFDF7"
        stroke="#DFD1B8"
        strokeWidth="2"
      />
      <Path d="M45 40h30c-3 8-9 12-15 18-6-6-12-10-15-18z" fill="#E8A93A" />
      <Path d="M43 91c1-7 10-10 17-15 7 5 16 8 17 15z" fill="#E8A93A" />
      <Path d="M60 63v.1M60 69v.1" stroke="#E8A93A" strokeWidth="3" strokeLinecap="round" />
      <Rect x="32" y="20" width="56" height="9" rx="4.5" fill="#0A7468" />
      <Rect x="32" y="91" width="56" height="9" rx="4.5" fill="#0A7468" />
    </Canvas>
  );
}
