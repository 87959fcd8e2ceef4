import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { Canvas, type IllustrationProps } from '@/components/illustrations/Canvas';

export function CalendarPage({ size }: IllustrationProps): ReactElement {
  return (
    <Canvas size={size}>
      <Circle cx="60" cy="62" r="54" fill="#FBE8E9" />
      <Rect x="22" y="28" width="72" height="68" rx="13" fill="#FFFFFF" />
      <Path d="M35 28h46a13 13 0 0 1 13 13v7H22v-7a13 13 0 0 1 13-13z" fill="#B23F56" />
      <Path d="M41 21v14M75 21v14" stroke="#5C3720" strokeWidth="5" strokeLinecap="round" />
      <Path d="M36 60h.1M51 60h.1" stroke="#B23F56" strokeWidth="9" strokeLinecap="round" />
      <Path
        d="M66 60h.1M81 60h.1M36 73h.1M36 86h.1M51 86h.1M66 86h.1"
        stroke="#EFE4D0"
        strokeWidth="8"
        strokeLinecap="round"
      />
      <Path d="M51 73h.1M66 73h.1" stroke="#4FA596" strokeWidth="9" strokeLinecap="round" />
      <Path d="M91 66c10 13 15 20 15 27a15 15 0 0 1-30 0c0-7 5-14 15-27z" fill="#E8A93A" />
      <Path
        d="M83 94c0 4 2 6 6 7"
        fill="none"
        stroke="#FAF4EA"
        strokeWidth="2.6"
        strokeLinecap="round"
      />
    </Canvas>
  );
}
