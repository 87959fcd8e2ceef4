import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { Canvas, type IllustrationProps } from '@/components/illustrations/Canvas';

export function Syringe({ size }: IllustrationProps): ReactElement {
  return (
    <Canvas size={size}>
      <Circle cx="60" cy="62" r="54" fill="#E4EEF4" />
      <G transform="rotate(42 60 62)">
        <Path d="M60 15v20" stroke="#6A6152" strokeWidth="2.5" strokeLinecap="round" />
        <Rect x="55" y="31" width="10" height="10" rx="3" fill="#C8632F" />
        <Rect x="48" y="38" width="24" height="48" rx="6" fill="#FFFFFF" />
        <Rect x="51" y="42" width="18" height="28" rx="4" fill="#4FA596" />
        <Path d="M52 49h7M52 56h7M52 63h7" stroke="#FFFDF7" strokeWidth="2" strokeLinecap="round" />
        <Path
          d="M60 74v29M50 104h20M44 87h32M54 73h12"
          stroke="#2A6590"
          strokeWidth="6"
          strokeLinecap="round"
        />
      </G>
    </Canvas>
  );
}
