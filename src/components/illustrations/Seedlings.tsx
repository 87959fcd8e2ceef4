import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { Canvas, type IllustrationProps } from '@/components/illustrations/Canvas';

export function Seedlings({ size }: IllustrationProps): ReactElement {
  return (
    <Canvas size={size}>
      <Circle cx="60" cy="62" r="54" fill="#FBF0D6" />
      <Circle cx="36" cy="36" r="10" fill="#E8A93A" />
      <Path
        d="M32 92V78M58 90V60M86 92V42"
        stroke="#0A7468"
        strokeWidth="3.5"
        strokeLinecap="round"
      />
      <Path
        d="M32 80c-7 0-11-4-11-10 7 0 11 4 11 10zM58 72c-9 0-15-6-15-14 9 0 15 6 15 14zM86 76c0-10 7-17 17-17 0 10-7 17-17 17zM86 62c-10 0-17-7-17-17 10 0 17 7 17 17z"
        fill="#4FA596"
      />
      <Path
        d="M32 80c0-6 4-10 10-10 0 6-4 10-10 10zM58 62c-6-7-5-15 1-21 6 7 5 15-1 21zM86 45c-8-8-7-19 0-26 8 8 7 19 0 26z"
        fill="#0A7468"
      />
      <Path d="M16 93c26-10 62-10 88 0a54 54 0 0 1-88 0z" fill="#C8632F" />
      <Path
        d="M40 100h.1M60 97h.1M78 102h.1M56 108h.1"
        stroke="#E8A93A"
        strokeWidth="4"
        strokeLinecap="round"
      />
    </Canvas>
  );
}
