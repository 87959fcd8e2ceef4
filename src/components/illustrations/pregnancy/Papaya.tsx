import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { Canvas, type IllustrationProps } from '@/components/illustrations/Canvas';

export function Papaya({ size }: IllustrationProps): ReactElement {
  return (
    <Canvas size={size}>
      <Circle cx="60" cy="60" r="58" fill="#E1F1ED" />
      <G transform="rotate(32 60 60)">
        <Path
          d="M60 12c12 0 15 14 18 28 3 11 9 20 9 34 0 20-14 34-27 34S33 94 33 74c0-14 6-23 9-34 3-14 6-28 18-28z"
          fill="#8DB255"
        />
        <Path
          d="M60 16c9 0 12 13 14 25 3 11 9 20 9 33 0 18-12 30-23 30S37 92 37 74c0-13 6-22 9-33 2-12 5-25 14-25z"
          fill="#EE7F35"
        />
        <Path
          d="M60 42c6 10 12 22 12 34 0 10-6 17-12 17s-12-7-12-17c0-12 6-24 12-34z"
          fill="#F8B868"
        />
        <Path
          d="M60 54h.1M57 62h.1M63 63h.1M54 70h.1M60 70h.1M66 71h.1M54 78h.1M60 78h.1M66 79h.1M57 86h.1M63 86h.1"
          fill="none"
          stroke="#2E1B10"
          strokeWidth="5"
          strokeLinecap="round"
        />
      </G>
    </Canvas>
  );
}
