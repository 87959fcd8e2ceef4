import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { Canvas, type IllustrationProps } from '@/components/illustrations/Canvas';

export function Coconut({ size }: IllustrationProps): ReactElement {
  return (
    <Canvas size={size}>
      <Circle cx="60" cy="60" r="58" fill="#E1F1ED" />
      <Circle cx="52" cy="54" r="32" fill="#80502F" />
      <Path
        d="M28 52q0 12 7 20M36 58q1 8 5 14M70 34q6 6 8 14"
        fill="none"
        stroke="#A8744A"
        strokeWidth="2"
        strokeLinecap="round"
      />
      <Circle cx="46" cy="38" r="3.2" fill="#2E1B10" />
      <Circle cx="57" cy="37" r="3.2" fill="#2E1B10" />
      <Circle cx="52" cy="47" r="3.2" fill="#2E1B10" />
      <G transform="rotate(-16 76 76)">
        <Path d="M49 74a27 27 0 0 0 54 0z" fill="#5C3720" />
        <Ellipse cx="76" cy="74" rx="27" ry="12" fill="#5C3720" />
        <Ellipse cx="76" cy="74" rx="24" ry="9.6" fill="#FFFDF7" />
        <Ellipse cx="76" cy="75" rx="17" ry="5.6" fill="#EFE4D0" />
      </G>
    </Canvas>
  );
}
