import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { Canvas, type IllustrationProps } from '@/components/illustrations/Canvas';

export function AlarmClock({ size }: IllustrationProps): ReactElement {
  return (
    <Canvas size={size}>
      <Circle cx="60" cy="62" r="54" fill="#E4EEF4" />
      <Path
        d="M43 89l-6 10M77 89l6 10M40 38l7 8M80 38l-7 8"
        stroke="#5C3720"
        strokeWidth="5"
        strokeLinecap="round"
      />
      <Path d="M28 46a14 14 0 0 1 21-17zM92 46a14 14 0 0 0-21-17z" fill="#E8A93A" />
      <Circle cx="60" cy="66" r="31" fill="#2A6590" />
      <Circle cx="60" cy="66" r="24" fill="#FFFFFF" />
      <Path
        d="M60 47h.1M79 66h.1M60 85h.1M41 66h.1"
        stroke="#DFD1B8"
        strokeWidth="4"
        strokeLinecap="round"
      />
      <Path
        d="M60 53v13l10 7"
        fill="none"
        stroke="#33302A"
        strokeWidth="4"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx="60" cy="66" r="3.5" fill="#C8622F" />
    </Canvas>
  );
}
