import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { Canvas, type IllustrationProps } from '@/components/illustrations/Canvas';

export function SignalTower({ size }: IllustrationProps): ReactElement {
  return (
    <Canvas size={size}>
      <Circle cx="60" cy="62" r="54" fill="#E4EEF4" />
      <Path d="M19 97c24-14 58-14 82 0a54 54 0 0 1-82 0z" fill="#4FA596" />
      <Path
        d="M36 94l14-50 14 50M44 66h12l-16 14h20"
        fill="none"
        stroke="#5C3720"
        strokeWidth="3.5"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx="50" cy="39" r="7" fill="#C8632F" />
      <Path
        d="M37 29q-7 10 0 20M29 24q-10 15 0 30"
        fill="none"
        stroke="#E8A93A"
        strokeWidth="3.5"
        strokeLinecap="round"
      />
      <Path d="M70 58a10 10 0 0 1-1-20 14 14 0 0 1 27-2 11 11 0 0 1 0 22z" fill="#FFFFFF" />
      <Path
        d="m76 64-2 6M86 64l-2 6M96 64l-2 6"
        stroke="#2A6590"
        strokeWidth="3"
        strokeLinecap="round"
      />
    </Canvas>
  );
}
