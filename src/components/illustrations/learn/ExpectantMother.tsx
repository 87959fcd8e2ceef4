import type { ReactElement } from 'react';
import { Circle, Ellipse, Path, Rect } from 'react-native-svg';

import { Canvas, type IllustrationProps } from '@/components/illustrations/Canvas';

export function ExpectantMother({ size }: IllustrationProps): ReactElement {
  return (
    <Canvas size={size}>
      <Circle cx="60" cy="62" r="54" fill="#FBF0D6" />
      <Rect x="50" y="40" width="9" height="14" rx="4" fill="#5C3720" />
      <Path
        d="M47 50h13c7 3 12 9 11 17 13 4 20 13 19 24-1 9-6 14-13 17l.5 5a54 54 0 0 1-39-1.5c-3-12 4-22 3-32-1-12-6-25 5.5-29.5z"
        fill="#0A7468"
      />
      <Circle cx="78" cy="80" r="2.8" fill="#E8A93A" />
      <Circle cx="66" cy="76" r="2.8" fill="#E8A93A" />
      <Circle cx="83" cy="91" r="2.8" fill="#E8A93A" />
      <Circle cx="70" cy="88" r="2.8" fill="#E8A93A" />
      <Circle cx="63" cy="62" r="2.8" fill="#E8A93A" />
      <Circle cx="47" cy="103" r="2.8" fill="#E8A93A" />
      <Circle cx="60" cy="109" r="2.8" fill="#E8A93A" />
      <Path
        d="M50 62c-2 12-2 20 2 25 5 7 13 11 22 12"
        fill="none"
        stroke="#7E4F2F"
        strokeWidth="8"
        strokeLinecap="round"
      />
      <Path d="M43 68c-2-10 1-15 7-15s9 6 6 16z" fill="#C8632F" />
      <Ellipse cx="57" cy="34" rx="11.5" ry="12.5" fill="#6F4428" />
      <Path d="M44 36c-5-13 1-22 12-22 9 0 14 6 13 14-10-2-18 1-25 8z" fill="#E8A93A" />
      <Path
        d="M47 21c-9 1-13-4-12-9 6-1 11 2 12 9zM48 20c-4-6-3-11 1-13 4 3 4 8-1 13z"
        fill="#C8632F"
      />
      <Path
        d="M60 34q2 2 4.5 0"
        fill="none"
        stroke="#1E110A"
        strokeWidth="1.5"
        strokeLinecap="round"
      />
      <Path d="M59 40q3 3.5 6-.5z" fill="#FFFDF7" />
      <Circle cx="49" cy="41" r="2.2" fill="#E8A93A" />
    </Canvas>
  );
}
