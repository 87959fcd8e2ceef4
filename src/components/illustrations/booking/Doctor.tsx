import { useId, type ReactElement } from 'react';
import { Circle, ClipPath, Defs, Ellipse, G, Path } from 'react-native-svg';

import { Canvas, type IllustrationProps } from '@/components/illustrations/Canvas';

export function Doctor({ size }: IllustrationProps): ReactElement {
  const portraitClipId = useId();
  return (
    <Canvas size={size}>
      <Defs>
        <ClipPath id={portraitClipId}>
          <Circle cx="60" cy="60" r="58" />
        </ClipPath>
      </Defs>
      <Circle cx="60" cy="60" r="58" fill="#CFE7E1" />
      <G clipPath={`url(#${portraitClipId})`}>
        <Ellipse cx="60" cy="40" rx="24" ry="22" fill="#2E1B10" />
        <Path d="M16 124c0-28 14-42 44-42s44 14 44 42z" fill="#FFFFFF" />
        <Path d="M47 83h26l-7 41H54z" fill="#2A6590" />
        <Path d="M51 66h18v17l-9 10-9-10z" fill="#6F4428" />
        <Ellipse cx="60" cy="51" rx="20" ry="23" fill="#83512F" />
        <Path d="M39 47c0-15 8-22 21-22s21 7 21 22c-5-8-11-11-21-11s-16 3-21 11z" fill="#2E1B10" />
        <Path d="M51 52h.1M69 52h.1" stroke="#1E110A" strokeWidth="4" strokeLinecap="round" />
        <Path
          d="M57.5 52a6.5 6.5 0 1 0-13 0 6.5 6.5 0 1 0 13 0h5a6.5 6.5 0 1 0 13 0 6.5 6.5 0 1 0-13 0"
          fill="none"
          stroke="#E8A93A"
          strokeWidth="1.8"
        />
        <Path d="M53 63q7 7 14 0z" fill="#FFFDF7" />
        <Path
          d="M45 84c-7 8-7 17-3 23M75 84c6 6 7 12 6 17"
          fill="none"
          stroke="#33302A"
          strokeWidth="2.4"
          strokeLinecap="round"
        />
        <Circle cx="80" cy="104" r="4.6" fill="#E8A93A" stroke="#33302A" strokeWidth="2" />
      </G>
    </Canvas>
  );
}
