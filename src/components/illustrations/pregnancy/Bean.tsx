import type { ReactElement } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';

import { Canvas, type IllustrationProps } from '@/components/illustrations/Canvas';

export function Bean({ size }: IllustrationProps): ReactElement {
  return (
    <Canvas size={size}>
      <Circle cx="60" cy="60" r="58" fill="#E1F1ED" />
      <Path
        d="M18 62c20-2 48-14 72-36 4-3 8 0 6 5C84 54 50 72 20 67c-4-1-5-4-2-5z"
        fill="#4FA596"
      />
      <Path d="M94 27l6-6" fill="none" stroke="#0A7468" strokeWidth="3" strokeLinecap="round" />
      <Ellipse cx="40" cy="62" rx="6" ry="3.6" fill="#8CC7BC" transform="rotate(-12 40 62)" />
      <Ellipse cx="56" cy="56" rx="6" ry="3.6" fill="#8CC7BC" transform="rotate(-24 56 56)" />
      <Ellipse cx="71" cy="48" rx="6" ry="3.6" fill="#8CC7BC" transform="rotate(-34 71 48)" />
      <Ellipse cx="84" cy="38" rx="6" ry="3.6" fill="#8CC7BC" transform="rotate(-44 84 38)" />
      <Path
        d="M48 86c-2-10 8-16 16-13 4 1 6 1 10-1 10-3 17 5 14 14-5 16-36 17-40 0z"
        fill="#EBCF9C"
      />
      <Ellipse cx="69" cy="79" rx="8" ry="4.6" fill="#2E1B10" transform="rotate(-4 69 79)" />
      <Ellipse cx="69" cy="78.5" rx="3.6" ry="1.6" fill="#FFFDF7" transform="rotate(-4 69 78.5)" />
    </Canvas>
  );
}
