import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { Canvas, type IllustrationProps } from '@/components/illustrations/Canvas';

export function Broom({ size }: IllustrationProps): ReactElement {
  return (
    <Canvas size={size}>
      <Circle cx="60" cy="62" r="54" fill="#FAEBE0" />
      <G transform="rotate(32 62 62)">
        <Rect x="58" y="4" width="8" height="56" rx="4" fill="#5C3720" />
        <Path d="M50 62h24c6 12 10 26 11 40-15 5-31 5-46 0 1-14 5-28 11-40z" fill="#E8A93A" />
        <Path
          d="M54 78c-2 8-4 16-4 25M62 80v24M70 78c2 8 4 16 4 25"
          fill="none"
          stroke="#A94D24"
          strokeWidth="2.4"
          strokeLinecap="round"
        />
        <Rect x="47" y="54" width="30" height="14" rx="5" fill="#0A7468" />
        <Path
          d="m52 63 4-4 4 4 4-4 4 4 4-4"
          fill="none"
          stroke="#FFFDF7"
          strokeWidth="1.8"
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </G>
      <Path
        d="M92 62l3 8 8 3-8 3-3 8-3-8-8-3 8-3zM36 28l2.4 6.6L45 37l-6.6 2.4L36 46l-2.4-6.6L27 37l6.6-2.4z"
        fill="#4FA596"
      />
      <Path d="M76 101h14M82 93h6" stroke="#C8632F" strokeWidth="3.5" strokeLinecap="round" />
    </Canvas>
  );
}
