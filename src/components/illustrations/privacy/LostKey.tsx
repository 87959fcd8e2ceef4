import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { Canvas, type IllustrationProps } from '@/components/illustrations/Canvas';

export function LostKey({ size }: IllustrationProps): ReactElement {
  return (
    <Canvas size={size}>
      <Circle cx="60" cy="62" r="54" fill="#FBF0D6" />
      <Path d="M52 70l38 30" stroke="#E8A93A" strokeWidth="11" strokeLinecap="round" />
      <Path d="M73 87l-8 10M85 96l-7 9" stroke="#E8A93A" strokeWidth="8" strokeLinecap="round" />
      <Circle cx="39" cy="60" r="22" fill="#E8A93A" />
      <Circle
        cx="39"
        cy="60"
        r="15"
        fill="none"
        stroke="#A94D24"
        strokeWidth="2.4"
        strokeDasharray="1 6.85"
        strokeLinecap="round"
      />
      <Circle cx="39" cy="60" r="8" fill="#FBF0D6" />
      <Path d="M85 14a21 21 0 1 1-8 40.4L66 60l3-11.4A21 21 0 0 1 85 14z" fill="#0A7468" />
      <Path
        d="M78 30a7 7 0 1 1 10.5 6c-2.4 1.4-3.5 2.2-3.5 4"
        fill="none"
        stroke="#FFFDF7"
        strokeWidth="4.5"
        strokeLinecap="round"
      />
      <Circle cx="85" cy="47.5" r="2.7" fill="#FFFDF7" />
    </Canvas>
  );
}
