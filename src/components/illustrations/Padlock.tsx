import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { Canvas, type IllustrationProps } from '@/components/illustrations/Canvas';

export function Padlock({ size }: IllustrationProps): ReactElement {
  return (
    <Canvas size={size}>
      <Circle cx="60" cy="62" r="54" fill="#E1F1ED" />
      <Path
        d="M32 98C18 92 12 78 15 64c12 6 19 20 17 34zM88 98c14-6 20-20 17-34-12 6-19 20-17 34z"
        fill="#4FA596"
      />
      <Path
        d="M43 54V42a17 17 0 0 1 34 0v12"
        fill="none"
        stroke="#0A7468"
        strokeWidth="9"
        strokeLinecap="round"
      />
      <Rect x="30" y="50" width="60" height="50" rx="13" fill="#E8A93A" />
      <Circle cx="60" cy="67" r="6.5" fill="#5C3720" />
      <Path d="M60 69v10" stroke="#5C3720" strokeWidth="5" strokeLinecap="round" />
      <Path
        d="m39 88 5.2 5 5.3-5 5.2 5 5.3-5 5.2 5 5.3-5 5.2 5 5.3-5"
        fill="none"
        stroke="#A94D24"
        strokeWidth="2.4"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Canvas>
  );
}
