import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { Canvas, type IllustrationProps } from '@/components/illustrations/Canvas';

export function Candle({ size }: IllustrationProps): ReactElement {
  return (
    <Canvas size={size}>
      <Circle cx="60" cy="62" r="54" fill="#F2E8F3" />
      <Circle cx="60" cy="42" r="21" fill="#FBF0D6" />
      <Path d="M60 25c6 8 9 13 9 18a9 9 0 0 1-18 0c0-5 3-10 9-18z" fill="#E8A93A" />
      <Path d="M60 39c2 3 3.5 5 3.5 7a3.5 3.5 0 0 1-7 0c0-2 1.5-4 3.5-7z" fill="#C8632F" />
      <Path d="M60 50v8" stroke="#33302A" strokeWidth="2.2" strokeLinecap="round" />
      <Path
        d="M46 92C31 92 23 83 22 70c14 1 23 8 24 22zM74 92c15 0 23-9 24-22-14 1-23 8-24 22z"
        fill="#4FA596"
      />
      <Rect x="47" y="57" width="26" height="38" rx="5" fill="#D9778A" />
      <Path
        d="M47 62a5 5 0 0 1 5-5h16a5 5 0 0 1 5 5v3c-3 3-6 2-7-1-1 10-8 10-8 1-3 3-8 3-11 0z"
        fill="#FFFDF7"
      />
      <Path d="M33 91h54c-2 8-9 12-17 12H50c-8 0-15-4-17-12z" fill="#5B2A5E" />
    </Canvas>
  );
}
