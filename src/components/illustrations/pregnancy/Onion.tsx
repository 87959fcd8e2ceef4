import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { Canvas, type IllustrationProps } from '@/components/illustrations/Canvas';

export function Onion({ size }: IllustrationProps): ReactElement {
  return (
    <Canvas size={size}>
      <Circle cx="60" cy="60" r="58" fill="#E1F1ED" />
      <Path
        d="M60 34 56 14M61 34l9-18"
        fill="none"
        stroke="#4FA596"
        strokeWidth="4"
        strokeLinecap="round"
      />
      <Path
        d="M60 95v9M54 95l-4 7M66 95l4 7"
        fill="none"
        stroke="#B9853F"
        strokeWidth="2"
        strokeLinecap="round"
      />
      <Path
        d="M55 28h10c1 16 27 18 27 41 0 17-14 27-32 27S28 86 28 69c0-23 26-25 27-41z"
        fill="#A8456B"
      />
      <Path
        d="M57 40C44 54 32 72 48 91M63 40c13 14 25 32 9 51M60 44v48"
        fill="none"
        stroke="#D98BA6"
        strokeWidth="2"
        strokeLinecap="round"
      />
    </Canvas>
  );
}
