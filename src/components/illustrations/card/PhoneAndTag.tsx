import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { Canvas, type IllustrationProps } from '@/components/illustrations/Canvas';

export function PhoneAndTag({ size }: IllustrationProps): ReactElement {
  return (
    <Canvas size={size}>
      <Circle cx="60" cy="62" r="54" fill="#FBF0D6" />
      <Rect x="19" y="22" width="42" height="78" rx="10" fill="#0A7468" />
      <Rect x="24" y="27" width="12" height="20" rx="6" fill="#173934" />
      <Path d="M30 33h.1M30 41h.1" stroke="#BFE0DA" strokeWidth="5" strokeLinecap="round" />
      <Path
        d="M39 86c-8 0-12-6-12-12 8 0 12 6 12 12zM41 86c0-6 4-12 12-12 0 6-4 12-12 12z"
        fill="#4FA596"
      />
      <Path
        d="M67 55a12 12 0 0 1 0 14M73 49a22 22 0 0 1 0 26"
        fill="none"
        stroke="#0A7468"
        strokeWidth="3"
        strokeLinecap="round"
      />
      <Circle cx="97" cy="39" r="7" fill="none" stroke="#5C3720" strokeWidth="2.6" />
      <Path d="M97 40c7 0 15 15 15 25a15 15 0 0 1-30 0c0-10 8-25 15-25z" fill="#C8632F" />
      <Circle cx="97" cy="47" r="2.4" fill="#FBF0D6" />
      <Circle cx="97" cy="65" r="9" fill="#E8A93A" />
      <Circle cx="97" cy="65" r="3.5" fill="#FFFDF7" />
    </Canvas>
  );
}
