import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { Canvas, type IllustrationProps } from '@/components/illustrations/Canvas';

export function CardAndMagnifier({ size }: IllustrationProps): ReactElement {
  return (
    <Canvas size={size}>
      <Circle cx="60" cy="62" r="54" fill="#E4EEF4" />
      <Rect x="12" y="30" width="90" height="58" rx="9" fill="#0A7468" />
      <Path d="m19 88 5.4-8 5.4 8zM51.6 88l5.4-8 5.4 8zM84.2 88l5.4-8 5.4 8z" fill="#E8A93A" />
      <Path d="m29.8 88 5.5-8 5.4 8zM62.4 88l5.5-8 5.4 8z" fill="#C8632F" />
      <Path d="m40.7 88 5.5-8 5.4 8zM73.3 88l5.5-8 5.4 8z" fill="#BFE0DA" />
      <Circle cx="28" cy="46" r="9" fill="#FAF4EA" />
      <Path d="M23 51c-1-7 3-11 10-10 1 7-3 11-10 10z" fill="#4FA596" />
      <Path
        d="M21 68h7M34 68h7M47 68h7M43 43h14M43 50h8"
        stroke="#FFFDF7"
        strokeWidth="3.4"
        strokeLinecap="round"
      />
      <Path d="m95 73 13 17" stroke="#5C3720" strokeWidth="8" strokeLinecap="round" />
      <Circle cx="83" cy="56" r="19" fill="#FFFDF7" stroke="#E8A93A" strokeWidth="5" />
      <Path
        d="M74.5 47.5h6v6h-6zM85.5 47.5h6v6h-6zM74.5 58.5h6v6h-6z"
        fill="none"
        stroke="#33302A"
        strokeWidth="2.2"
      />
      <Path d="M84.5 57.5h4v4h-4zM88.5 61.5h4v4h-4z" fill="#33302A" />
    </Canvas>
  );
}
