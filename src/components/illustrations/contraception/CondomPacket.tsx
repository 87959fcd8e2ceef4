import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { Canvas, type IllustrationProps } from '@/components/illustrations/Canvas';

export function CondomPacket({ size }: IllustrationProps): ReactElement {
  return (
    <Canvas size={size}>
      <Circle cx="60" cy="62" r="54" fill="#FAEBE0" />
      <G transform="rotate(10 60 62)">
        <Path
          d="m28 32 4-4 4 4 4-4 4 4 4-4 4 4 4-4 4 4 4-4 4 4 4-4 4 4 4-4 4 4 4-4 4 4v60l-4 4-4-4-4 4-4-4-4 4-4-4-4 4-4-4-4 4-4-4-4 4-4-4-4 4-4-4-4 4-4-4z"
          fill="#C8632F"
        />
        <Circle cx="60" cy="62" r="20" fill="none" stroke="#E8A93A" strokeWidth="7" />
        <Circle cx="60" cy="62" r="5" fill="#A94D24" />
        <Path
          d="M41 56a20 20 0 0 1 13-13"
          fill="none"
          stroke="#FAF4EA"
          strokeWidth="2.5"
          strokeLinecap="round"
        />
      </G>
    </Canvas>
  );
}
