import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { Canvas, type IllustrationProps } from '@/components/illustrations/Canvas';

export function OilLamp({ size }: IllustrationProps): ReactElement {
  return (
    <Canvas size={size}>
      <Circle cx="60" cy="60" r="58" fill="#F2E8F3" />
      <Path d="M60 26c10 12 14 20 14 28a14 14 0 0 1-28 0c0-8 6-14 14-28z" fill="#E8A93A" />
      <Path d="M60 46c4 6 6 9 6 13a6 6 0 0 1-12 0c0-4 2-7 6-13z" fill="#FFFDF7" />
      <Path d="M60 64v10" fill="none" stroke="#5C3720" strokeWidth="2.5" strokeLinecap="round" />
      <Path d="M28 72h64c-2 14-14 22-32 22s-30-8-32-22z" fill="#C8632F" />
      <Path
        d="m40 79 5 5 5-5 5 5 5-5 5 5 5-5 5 5 5-5"
        fill="none"
        stroke="#FBF0D6"
        strokeWidth="1.8"
        strokeLinecap="round"
      />
      <Path d="M48 92h24l3 6H45z" fill="#A94D24" />
    </Canvas>
  );
}
