import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { Canvas, type IllustrationProps } from '@/components/illustrations/Canvas';

export function Corn({ size }: IllustrationProps): ReactElement {
  return (
    <Canvas size={size}>
      <Circle cx="60" cy="60" r="58" fill="#E1F1ED" />
      <G transform="rotate(24 60 60)">
        <Path
          d="M60 12c11 0 16 22 16 44 0 20-6 36-16 36S44 76 44 56c0-22 5-44 16-44z"
          fill="#F0BE3C"
        />
        <Path
          d="M56 16c-4 20-4 50-1 70M64 16c4 20 4 50 1 70M51 25h18M48 34h24M46 43h28M46 52h28M46 61h28M47 70h26"
          fill="none"
          stroke="#CF9420"
          strokeWidth="1.5"
          strokeLinecap="round"
        />
        <Path d="M58 98c22 0 24-28 30-48-18 6-30 26-30 48z" fill="#0A7468" />
        <Path d="M64 98C38 100 38 68 30 46c20 8 34 30 34 52z" fill="#4FA596" />
        <Path d="M61 98v8" fill="none" stroke="#4FA596" strokeWidth="7" strokeLinecap="round" />
      </G>
    </Canvas>
  );
}
