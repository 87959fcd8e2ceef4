import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { Canvas, type IllustrationProps } from '@/components/illustrations/Canvas';

export function Signpost({ size }: IllustrationProps): ReactElement {
  return (
    <Canvas size={size}>
      <Circle cx="60" cy="62" r="54" fill="#FAEBE0" />
      <Path d="M60 22v80" stroke="#5C3720" strokeWidth="7" strokeLinecap="round" />
      <Path d="M38 30h46l12 11-12 11H38a4 4 0 0 1-4-4V34a4 4 0 0 1 4-4z" fill="#0A7468" />
      <Path d="M82 58H36L24 69l12 11h46a4 4 0 0 0 4-4V62a4 4 0 0 0-4-4z" fill="#E8A93A" />
      <Path d="M45 41h32M43 69h32" stroke="#FFFDF7" strokeWidth="3.5" strokeLinecap="round" />
      <Path
        d="M55 105c-11 0-18-7-19-17 11 0 18 7 19 17zM65 105c1-10 8-17 19-17-1 10-8 17-19 17z"
        fill="#4FA596"
      />
    </Canvas>
  );
}
