import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { Canvas, type IllustrationProps } from '@/components/illustrations/Canvas';

export function RibbonShield({ size }: IllustrationProps): ReactElement {
  return (
    <Canvas size={size}>
      <Circle cx="60" cy="62" r="54" fill="#E4EEF4" />
      <Path
        d="M60 18c10 7 21 10 34 11v30c0 23-14 38-34 47-20-9-34-24-34-47V29c13-1 24-4 34-11z"
        fill="#2A6590"
      />
      <Path
        d="M60 26c8 5 17 8 27 9v24c0 19-11 31-27 39-16-8-27-20-27-39V35c10-1 19-4 27-9z"
        fill="#FFFDF7"
      />
      <Path d="M48 81 66 55c5-8 1-14-6-14" fill="none" stroke="#8F2424" strokeWidth="7" />
      <Path d="M72 81 54 55c-5-8-1-14 6.5-14" fill="none" stroke="#BF2F2F" strokeWidth="7" />
    </Canvas>
  );
}
