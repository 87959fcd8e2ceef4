import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { Canvas, type IllustrationProps } from '@/components/illustrations/Canvas';

export function LetterTray({ size }: IllustrationProps): ReactElement {
  return (
    <Canvas size={size}>
      <Circle cx="60" cy="62" r="54" fill="#E4EEF4" />
      <Path d="M35 52h50l13 22H22z" fill="#8DBFE3" />
      <Rect x="37" y="26" width="46" height="58" rx="7" fill="#FFFFFF" />
      <Circle cx="60" cy="50" r="14" fill="#4FA596" />
      <Path
        d="M53 50l5 5 9-10"
        fill="none"
        stroke="#FFFFFF"
        strokeWidth="4"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d="M22 74h21l5 8h24l5-8h21v13a9 9 0 0 1-9 9H31a9 9 0 0 1-9-9z" fill="#2A6590" />
      <Path
        d="M95 30l2.5 6.5L104 39l-6.5 2.5L95 48l-2.5-6.5L86 39l6.5-2.5zM24 42l2 4 4 2-4 2-2 4-2-4-4-2 4-2z"
        fill="#E8A93A"
      />
    </Canvas>
  );
}
