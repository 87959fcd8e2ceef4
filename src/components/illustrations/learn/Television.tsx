import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { Canvas, type IllustrationProps } from '@/components/illustrations/Canvas';

export function Television({ size }: IllustrationProps): ReactElement {
  return (
    <Canvas size={size}>
      <Circle cx="60" cy="62" r="54" fill="#E1F1ED" />
      <Path
        d="M46 20 60 38l16-20M36 94l-4 8M84 94l4 8"
        fill="none"
        stroke="#33302A"
        strokeWidth="3.2"
        strokeLinecap="round"
      />
      <Rect x="18" y="36" width="84" height="60" rx="13" fill="#C8632F" />
      <Rect x="25" y="43" width="56" height="46" rx="8" fill="#FAF4EA" />
      <Circle cx="66" cy="56" r="6.5" fill="#E8A93A" />
      <Path d="M45 89c8-17 22-22 36-15v7a8 8 0 0 1-8 8z" fill="#4FA596" />
      <Path d="M25 70c14-9 30-2 40 19H33a8 8 0 0 1-8-8z" fill="#0A7468" />
      <Circle cx="91" cy="53" r="4.6" fill="#E8A93A" />
      <Circle cx="91" cy="66" r="4.6" fill="#E8A93A" />
      <Path d="M87 78h8M87 84h8" stroke="#FAF4EA" strokeWidth="2.4" strokeLinecap="round" />
    </Canvas>
  );
}
