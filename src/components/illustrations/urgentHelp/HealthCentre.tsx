import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { Canvas, type IllustrationProps } from '@/components/illustrations/Canvas';

export function HealthCentre({ size }: IllustrationProps): ReactElement {
  return (
    <Canvas size={size}>
      <Circle cx="60" cy="60" r="58" fill="#BFE0DA" />
      <Path d="M22 56h76v40H22z" fill="#FFFDF7" />
      <Path d="M22 86h76v10H22z" fill="#E8A93A" />
      <Path d="M27 40h66l13 20H14z" fill="#C8632F" />
      <Path d="M50 96V78a10 10 0 0 1 20 0v18zM29 68h14v12H29zM77 68h14v12H77z" fill="#0A7468" />
      <Circle cx="60" cy="38" r="20" fill="#FFFDF7" />
      <Path d="M55.5 25h9v8.5H73v9h-8.5V51h-9v-8.5H47v-9h8.5z" fill="#BF2F2F" />
      <Rect x="18" y="94" width="84" height="5" rx="2.5" fill="#A94D24" />
    </Canvas>
  );
}
