import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { Canvas, type IllustrationProps } from '@/components/illustrations/Canvas';

export function ContraceptiveMethods({ size }: IllustrationProps): ReactElement {
  return (
    <Canvas size={size}>
      <Circle cx="60" cy="62" r="54" fill="#F2E8F3" />
      <G transform="rotate(-12 44 58)">
        <Rect x="24" y="24" width="40" height="68" rx="9" fill="#5B2A5E" />
        <Circle cx="36" cy="37" r="5" fill="#FFFDF7" />
        <Circle cx="52" cy="37" r="5" fill="#FFFDF7" />
        <Circle cx="36" cy="51" r="5" fill="#FFFDF7" />
        <Circle cx="52" cy="51" r="5" fill="#FFFDF7" />
        <Circle cx="36" cy="65" r="5" fill="#FFFDF7" />
        <Circle cx="52" cy="65" r="5" fill="#FFFDF7" />
        <Circle cx="36" cy="79" r="5" fill="#D9778A" />
        <Circle cx="52" cy="79" r="5" fill="#D9778A" />
      </G>
      <G transform="rotate(12 79 72)">
        <Rect x="57" y="50" width="44" height="44" rx="4" fill="#E8A93A" />
        <Path d="M61 53v38M97 53v38" stroke="#C8632F" strokeWidth="3" strokeDasharray="1.6 2.4" />
        <Circle cx="79" cy="72" r="12" fill="#FBF0D6" stroke="#C8632F" strokeWidth="3.6" />
        <Circle cx="79" cy="72" r="3" fill="#E8A93A" />
      </G>
    </Canvas>
  );
}
