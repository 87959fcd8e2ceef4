import { useId, type ReactElement } from 'react';
import { Circle, ClipPath, Defs, Ellipse, G, Path } from 'react-native-svg';

import { Canvas, type IllustrationProps } from '@/components/illustrations/Canvas';

export function Counsellor({ size }: IllustrationProps): ReactElement {
  const portraitClipId = useId();
  return (
    <Canvas size={size}>
      <Defs>
        <ClipPath id={portraitClipId}>
          <Circle cx="60" cy="60" r="58" />
        </ClipPath>
      </Defs>
      <Circle cx="60" cy="60" r="58" fill="#FBF0D6" />
      <G clipPath={`url(#${portraitClipId})`}>
        <Path
          d="M41 47h.1M42 35h.1M50 26h.1M60 23h.1M70 26h.1M78 35h.1M79 47h.1"
          stroke="#2E1B10"
          strokeWidth="18"
          strokeLinecap="round"
        />
        <Path d="M16 124c0-28 14-42 44-42s44 14 44 42z" fill="#C8622F" />
        <Path d="M44 84a16 16 0 0 0 32 0l-16-3z" fill="#E8A93A" />
        <Path d="M51 66h18v18a9 9 0 0 1-18 0z" fill="#5C3720" />
        <Ellipse cx="60" cy="51" rx="20" ry="23" fill="#6F4428" />
        <Path d="M39 47c0-15 8-22 21-22s21 7 21 22c-5-8-11-11-21-11s-16 3-21 11z" fill="#2E1B10" />
        <Path d="M52 52h.1M68 52h.1" stroke="#1E110A" strokeWidth="4" strokeLinecap="round" />
        <Path d="M53 61q7 8 14 0z" fill="#FFFDF7" />
        <Path
          d="M35 94l4 5-4 5-4-5zM85 94l4 5-4 5-4-5zM47 103l4 5-4 5-4-5zM73 103l4 5-4 5-4-5zM60 106l4 5-4 5-4-5z"
          fill="#FAF4EA"
        />
      </G>
    </Canvas>
  );
}
