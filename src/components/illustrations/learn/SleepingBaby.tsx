import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { Canvas, type IllustrationProps } from '@/components/illustrations/Canvas';

export function SleepingBaby({ size }: IllustrationProps): ReactElement {
  return (
    <Canvas size={size}>
      <Circle cx="60" cy="62" r="54" fill="#FAEBE0" />
      <G transform="rotate(-24 60 62)">
        <Rect x="34" y="16" width="52" height="92" rx="26" fill="#E8A93A" />
        <Circle cx="60" cy="43" r="21" fill="#FFFDF7" />
        <Circle cx="60" cy="44" r="17" fill="#7E4F2F" />
        <Path d="M52 29q8-5 16 0-3 5-8 4-5 1-8-4z" fill="#2E1B10" />
        <Path
          d="M50 44q3 3 6 0M64 44q3 3 6 0M57 52q3 2.5 6 0"
          fill="none"
          stroke="#1E110A"
          strokeWidth="1.8"
          strokeLinecap="round"
        />
        <Path d="M34 56c12 10 32 16 52 26a26 26 0 0 1-52 0z" fill="#4FA596" />
        <Path d="M86 56v26a26 26 0 0 1-49 12c10-18 32-25 49-38z" fill="#0A7468" />
        <Circle cx="75" cy="76" r="2.6" fill="#FBF0D6" />
        <Circle cx="60" cy="85" r="2.6" fill="#FBF0D6" />
        <Circle cx="73" cy="92" r="2.6" fill="#FBF0D6" />
        <Circle cx="54" cy="98" r="2.6" fill="#FBF0D6" />
      </G>
    </Canvas>
  );
}
