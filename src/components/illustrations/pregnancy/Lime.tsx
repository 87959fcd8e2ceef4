import type { ReactElement } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';

import { Canvas, type IllustrationProps } from '@/components/illustrations/Canvas';

export function Lime({ size }: IllustrationProps): ReactElement {
  return (
    <Canvas size={size}>
      <Circle cx="60" cy="60" r="58" fill="#FBF0D6" />
      <Path d="M52 34c2-12 14-18 26-15-3 12-14 18-26 15z" fill="#0A7468" />
      <Circle cx="50" cy="58" r="26" fill="#6FA63F" />
      <Ellipse cx="50" cy="33" rx="5" ry="4" fill="#6FA63F" />
      <Path
        d="M33 54q3-10 12-13"
        fill="none"
        stroke="#A9D06E"
        strokeWidth="3"
        strokeLinecap="round"
      />
      <Circle cx="78" cy="80" r="20" fill="#4E8A2F" />
      <Circle cx="78" cy="80" r="17" fill="#FFFDF7" />
      <Circle cx="78" cy="80" r="15" fill="#BFDC7A" />
      <Path
        d="M78 65v30M63 80h30M67 69l22 22M89 69 67 91"
        fill="none"
        stroke="#FFFDF7"
        strokeWidth="1.6"
        strokeLinecap="round"
      />
    </Canvas>
  );
}
