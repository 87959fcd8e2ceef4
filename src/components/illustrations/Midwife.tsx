import { useId, type ReactElement } from 'react';
import { Circle, ClipPath, Defs, Ellipse, G, Path } from 'react-native-svg';

import { Canvas, type IllustrationProps } from '@/components/illustrations/Canvas';

export function Midwife({ size }: IllustrationProps): ReactElement {
  const portraitClipId = useId();
  return (
    <Canvas size={size}>
      <Defs>
        <ClipPath id={portraitClipId}>
          <Circle cx="60" cy="60" r="58" />
        </ClipPath>
      </Defs>
      <Circle cx="60" cy="60" r="58" fill="#E4EEF4" />
      <G clipPath={`url(#${portraitClipId})`}>
        <Circle cx="60" cy="18" r="11" fill="#2E1B10" />
        <Path d="M16 124c0-28 14-42 44-42s44 14 44 42z" fill="#D9778A" />
        <Path d="M51 66h18v17l-9 12-9-12z" fill="#5C3720" />
        <Ellipse cx="60" cy="50" rx="20" ry="23" fill="#6F4428" />
        <Path
          d="M39 50c-3-18 7-27 21-27s24 9 21 27c-3-9-10-15-21-16-11 1-18 7-21 16z"
          fill="#2E1B10"
        />
        <Circle cx="52" cy="51" r="2" fill="#1E110A" />
        <Circle cx="68" cy="51" r="2" fill="#1E110A" />
        <Path d="M53 60q7 8 14 0z" fill="#FFFDF7" />
        <Circle cx="40" cy="58" r="2.6" fill="#E8A93A" />
        <Circle cx="80" cy="58" r="2.6" fill="#E8A93A" />
        <Path
          d="M47 83c-7 8-7 18-3 24M73 83c6 6 7 12 6 18"
          fill="none"
          stroke="#33302A"
          strokeWidth="2.4"
          strokeLinecap="round"
        />
        <Circle cx="78" cy="104" r="4.6" fill="#FFFDF7" stroke="#33302A" strokeWidth="2" />
      </G>
    </Canvas>
  );
}
