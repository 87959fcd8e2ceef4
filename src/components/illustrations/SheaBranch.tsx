import type { ReactElement } from 'react';
import { Ellipse, Path } from 'react-native-svg';

import { Canvas, type IllustrationProps } from '@/components/illustrations/Canvas';

export function SheaBranch({ size }: IllustrationProps): ReactElement {
  return (
    <Canvas size={size}>
      <Path d="M60 74C44 56 46 26 62 8c14 20 14 48-2 66z" fill="#0A7468" />
      <Path d="M58 76C36 76 16 58 12 34c24 2 44 18 46 42z" fill="#4FA596" />
      <Path d="M62 76c2-24 22-40 46-40-4 24-24 40-46 40z" fill="#4FA596" />
      <Path
        d="M60 78l1-54M58 76 25 45M62 76l33-29"
        fill="none"
        stroke="#FAF4EA"
        strokeWidth="2"
        strokeLinecap="round"
      />
      <Path
        d="M60 72c-2 6-6 9-10 12M60 72c2 6 6 9 11 12"
        fill="none"
        stroke="#5C3720"
        strokeWidth="3"
        strokeLinecap="round"
      />
      <Ellipse cx="45" cy="96" rx="13" ry="16" transform="rotate(20 45 96)" fill="#C8632F" />
      <Ellipse cx="75" cy="96" rx="12" ry="15" transform="rotate(-20 75 96)" fill="#E8A93A" />
      <Path
        d="M39 92c1-3 3-6 6-7M69 92c0-3 1-5 3-6"
        fill="none"
        stroke="#FAF4EA"
        strokeWidth="2.4"
        strokeLinecap="round"
      />
    </Canvas>
  );
}
