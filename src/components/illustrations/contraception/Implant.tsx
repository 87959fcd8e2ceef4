import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { Canvas, type IllustrationProps } from '@/components/illustrations/Canvas';

export function Implant({ size }: IllustrationProps): ReactElement {
  return (
    <Canvas size={size}>
      <Circle cx="60" cy="62" r="54" fill="#FBF0D6" />
      <Path d="M28 79h50" stroke="#80502F" strokeWidth="28" strokeLinecap="round" />
      <Path d="M82 81l4-38" stroke="#80502F" strokeWidth="21" strokeLinecap="round" />
      <Rect x="70" y="22" width="27" height="23" rx="11" fill="#80502F" />
      <Path d="m75 48 21 2" stroke="#E8A93A" strokeWidth="4.5" strokeLinecap="round" />
      <Path d="M6 58l27 3c4 12 4 25 0 37l-12 1A54 54 0 0 1 6 58z" fill="#0A7468" />
      <Path
        d="M16 69h.1M27 78h.1M21 89h.1"
        stroke="#E8A93A"
        strokeWidth="6"
        strokeLinecap="round"
      />
      <Path d="m46 75 24-2M46 83l24 2" stroke="#FFFDF7" strokeWidth="4" strokeLinecap="round" />
      <Path
        d="m46 56-3-6M56 54v-7M66 57l2-5"
        stroke="#C8632F"
        strokeWidth="3"
        strokeLinecap="round"
      />
    </Canvas>
  );
}
