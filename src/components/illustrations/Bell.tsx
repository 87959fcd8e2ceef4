import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { Canvas, type IllustrationProps } from '@/components/illustrations/Canvas';

export function Bell({ size }: IllustrationProps): ReactElement {
  return (
    <Canvas size={size}>
      <Circle cx="60" cy="62" r="54" fill="#FBF0D6" />
      <Circle cx="60" cy="91" r="10" fill="#5C3720" />
      <Circle cx="60" cy="27" r="6" fill="#C8632F" />
      <Path
        d="M60 29c16 0 25 12 25 28 0 13 3 19 9 27H26c6-8 9-14 9-27 0-16 9-28 25-28z"
        fill="#E8A93A"
      />
      <Path
        d="m39 68 5.2 5 5.3-5 5.2 5 5.3-5 5.2 5 5.3-5 5.2 5 5.3-5"
        fill="none"
        stroke="#A94D24"
        strokeWidth="2.4"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Rect x="23" y="81" width="74" height="8" rx="4" fill="#C8632F" />
      <Path
        d="M27 34q-7 8-6 19M93 34q7 8 6 19"
        fill="none"
        stroke="#4FA596"
        strokeWidth="3.5"
        strokeLinecap="round"
      />
      <Path
        d="M44 52c1-6 4-11 9-13"
        fill="none"
        stroke="#FAF4EA"
        strokeWidth="3"
        strokeLinecap="round"
      />
    </Canvas>
  );
}
