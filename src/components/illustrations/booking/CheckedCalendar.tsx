import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { Canvas, type IllustrationProps } from '@/components/illustrations/Canvas';

export function CheckedCalendar({ size }: IllustrationProps): ReactElement {
  return (
    <Canvas size={size}>
      <Circle cx="60" cy="62" r="54" fill="#E1F1ED" />
      <Rect x="22" y="28" width="72" height="68" rx="13" fill="#FFFFFF" />
      <Path d="M35 28h46a13 13 0 0 1 13 13v7H22v-7a13 13 0 0 1 13-13z" fill="#0A7468" />
      <Path d="M41 21v14M75 21v14" stroke="#5C3720" strokeWidth="5" strokeLinecap="round" />
      <Path
        d="M36 60h.1M51 60h.1M66 60h.1M81 60h.1M36 73h.1M36 86h.1M51 86h.1"
        stroke="#EFE4D0"
        strokeWidth="8"
        strokeLinecap="round"
      />
      <Circle cx="51" cy="73" r="5" fill="#C8622F" />
      <Circle cx="87" cy="88" r="20" fill="#E8A93A" />
      <Path
        d="M78 88l7 7 12-13"
        fill="none"
        stroke="#FFFFFF"
        strokeWidth="5"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Canvas>
  );
}
