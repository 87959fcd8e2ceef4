import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { Canvas, type IllustrationProps } from '@/components/illustrations/Canvas';

export function WashBasin({ size }: IllustrationProps): ReactElement {
  return (
    <Canvas size={size}>
      <Circle cx="60" cy="62" r="54" fill="#E1F1ED" />
      <Circle cx="42" cy="62" r="13" fill="#FFF" />
      <Circle cx="62" cy="60" r="14" fill="#FFF" />
      <Circle cx="81" cy="64" r="10" fill="#FFF" />
      <Circle cx="86" cy="42" r="6" fill="#FFF" />
      <Circle cx="32" cy="40" r="4" fill="#FFF" />
      <Path d="M60 14c7 9 10 14 10 18a10 10 0 0 1-20 0c0-4 3-9 10-18z" fill="#4FA596" />
      <Path d="M18 64h84c0 24-18 38-42 38S18 88 18 64z" fill="#E8A93A" />
      <Path
        d="m25 75 7 7 7-7 7 7 7-7 7 7 7-7 7 7 7-7 7 7 7-7"
        fill="none"
        stroke="#A94D24"
        strokeWidth="2.6"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Rect x="15" y="61" width="90" height="7" rx="3.5" fill="#C8632F" />
    </Canvas>
  );
}
