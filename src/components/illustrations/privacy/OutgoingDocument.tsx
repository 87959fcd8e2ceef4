import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { Canvas, type IllustrationProps } from '@/components/illustrations/Canvas';

export function OutgoingDocument({ size }: IllustrationProps): ReactElement {
  return (
    <Canvas size={size}>
      <Circle cx="60" cy="62" r="54" fill="#E1F1ED" />
      <Rect
        x="24"
        y="28"
        width="52"
        height="70"
        rx="8"
        fill="#4FA596"
        transform="rotate(-9 50 63)"
      />
      <Path
        d="M41 20h29l17 17v53a8 8 0 0 1-8 8H41a8 8 0 0 1-8-8V28a8 8 0 0 1 8-8z"
        fill="#FFFDF7"
      />
      <Path d="M70 20l17 17H76a6 6 0 0 1-6-6z" fill="#E8A93A" />
      <Path d="M43 38h16" stroke="#C8632F" strokeWidth="5" strokeLinecap="round" />
      <Path
        d="M43 52h33M43 63h26M43 74h17"
        stroke="#DFD1B8"
        strokeWidth="4.5"
        strokeLinecap="round"
      />
      <Circle cx="86" cy="86" r="20" fill="#0A7468" />
      <Path
        d="M78 94l15-15M82 78h12v12"
        fill="none"
        stroke="#FFFDF7"
        strokeWidth="4.5"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Canvas>
  );
}
