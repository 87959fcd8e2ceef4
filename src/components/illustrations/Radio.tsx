import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { Canvas, type IllustrationProps } from '@/components/illustrations/Canvas';

export function Radio({ size }: IllustrationProps): ReactElement {
  return (
    <Canvas size={size}>
      <Circle cx="60" cy="62" r="54" fill="#FAEBE0" />
      <Path d="m36 46 40-26" stroke="#33302A" strokeWidth="3" strokeLinecap="round" />
      <Path
        d="M84 14q7 6 4 15M92 9q11 10 6 24"
        fill="none"
        stroke="#E8A93A"
        strokeWidth="3"
        strokeLinecap="round"
      />
      <Rect x="18" y="44" width="84" height="54" rx="13" fill="#C8632F" />
      <Circle cx="44" cy="71" r="18" fill="#FAF4EA" />
      <Circle
        cx="44"
        cy="71"
        r="11"
        fill="none"
        stroke="#0A7468"
        strokeWidth="3"
        strokeDasharray="0.1 5.7"
        strokeLinecap="round"
      />
      <Circle cx="44" cy="71" r="4.5" fill="#0A7468" />
      <Rect x="69" y="55" width="25" height="13" rx="4" fill="#FAF4EA" />
      <Path d="M78 57v9" stroke="#B23F56" strokeWidth="2.4" strokeLinecap="round" />
      <Circle cx="74" cy="82" r="5" fill="#E8A93A" />
      <Circle cx="89" cy="82" r="5" fill="#E8A93A" />
    </Canvas>
  );
}
