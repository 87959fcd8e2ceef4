import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { Canvas, type IllustrationProps } from '@/components/illustrations/Canvas';

export function Orange({ size }: IllustrationProps): ReactElement {
  return (
    <Canvas size={size}>
      <Circle cx="60" cy="60" r="58" fill="#E1F1ED" />
      <Circle cx="60" cy="66" r="33" fill="#EE9428" />
      <Path d="M60 36v-9" fill="none" stroke="#6B4127" strokeWidth="3.5" strokeLinecap="round" />
      <Path d="M61 31c4-12 18-16 30-11-5 12-18 16-30 11z" fill="#0A7468" />
      <Path
        d="M36 62q2-12 12-18"
        fill="none"
        stroke="#F8C676"
        strokeWidth="3.5"
        strokeLinecap="round"
      />
      <Path
        d="M76 78h.1M82 70h.1M70 86h.1M80 84h.1M72 72h.1"
        fill="none"
        stroke="#C8632F"
        strokeWidth="2.4"
        strokeLinecap="round"
      />
    </Canvas>
  );
}
