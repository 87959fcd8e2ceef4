import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { Canvas, type IllustrationProps } from '@/components/illustrations/Canvas';

interface MarkedTagProps extends IllustrationProps {
  discColor: string;
  markColor: string;
  markPath: string;
}

function MarkedTag({ size, discColor, markColor, markPath }: MarkedTagProps): ReactElement {
  return (
    <Canvas size={size}>
      <Circle cx="60" cy="62" r="54" fill={discColor} />
      <Circle cx="56" cy="26" r="11" fill="none" stroke="#5C3720" strokeWidth="4" />
      <Path d="M56 27c13 0 28 28 28 47a28 28 0 0 1-56 0c0-19 15-47 28-47z" fill="#C8632F" />
      <Circle cx="56" cy="39" r="4" fill={discColor} />
      <Circle cx="56" cy="74" r="18" fill="#E8A93A" />
      <Path
        d="M48 70a7 7 0 0 1 0 8M54 67a13 13 0 0 1 0 14M60 64a18 18 0 0 1 0 20"
        fill="none"
        stroke="#5C3720"
        strokeWidth="2.8"
        strokeLinecap="round"
      />
      <Circle cx="92" cy="90" r="19" fill={markColor} stroke="#FFFDF7" strokeWidth="3" />
      <Path
        d={markPath}
        fill="none"
        stroke="#FFFDF7"
        strokeWidth="4.5"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Canvas>
  );
}

export function TagSuccess({ size }: IllustrationProps): ReactElement {
  return (
    <MarkedTag size={size} discColor="#E1F1ED" markColor="#0A7468" markPath="m84 90 6 6 11-12" />
  );
}

export function TagFailure({ size }: IllustrationProps): ReactElement {
  return (
    <MarkedTag size={size} discColor="#FBF0D6" markColor="#85590A" markPath="M92 81v10M92 99v.1" />
  );
}
