import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { Canvas, type IllustrationProps } from '@/components/illustrations/Canvas';

export function Yam({ size }: IllustrationProps): ReactElement {
  return (
    <Canvas size={size}>
      <Circle cx="60" cy="60" r="58" fill="#FBF0D6" />
      <G transform="rotate(-32 60 56)">
        <Path
          d="M12 58c2-10 16-16 32-17 18-1 34-5 52-3v37c-18 2-32-2-50-2-16 0-32-4-34-15z"
          fill="#80502F"
        />
        <Ellipse cx="96" cy="56.5" rx="9" ry="18.6" fill="#5C3720" />
        <Ellipse cx="97" cy="56.5" rx="7" ry="16" fill="#FFFDF7" />
        <Path
          d="M30 50q-2 5 0 9M46 58q-2 5 0 10M58 46q-2 5 0 9M72 58q-2 5 0 11M82 44q-2 4-1 8"
          fill="none"
          stroke="#B5805A"
          strokeWidth="2"
          strokeLinecap="round"
        />
        <Path
          d="M13 58l-5 2M38 42l-2-5M56 73l-2 5"
          fill="none"
          stroke="#5C3720"
          strokeWidth="1.6"
          strokeLinecap="round"
        />
      </G>
      <Ellipse cx="80" cy="92" rx="17" ry="10" fill="#5C3720" />
      <Ellipse cx="80" cy="88" rx="17" ry="9" fill="#80502F" />
      <Ellipse cx="80" cy="88" rx="14.6" ry="7" fill="#FFFDF7" />
    </Canvas>
  );
}
