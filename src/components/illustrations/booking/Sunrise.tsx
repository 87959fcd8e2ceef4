import { useId, type ReactElement } from 'react';
import { Circle, ClipPath, Defs, G, Path } from 'react-native-svg';

import { Canvas, type IllustrationProps } from '@/components/illustrations/Canvas';

export function Sunrise({ size }: IllustrationProps): ReactElement {
  const discClipId = useId();
  return (
    <Canvas size={size}>
      <Defs>
        <ClipPath id={discClipId}>
          <Circle cx="60" cy="62" r="54" />
        </ClipPath>
      </Defs>
      <Circle cx="60" cy="62" r="54" fill="#FBF0D6" />
      <G clipPath={`url(#${discClipId})`}>
        <Circle cx="60" cy="66" r="22" fill="#E8A93A" />
        <Path
          d="M60 25v10M31 37l7 7M89 37l-7 7M20 64h9M91 64h9"
          stroke="#C8622F"
          strokeWidth="4.5"
          strokeLinecap="round"
        />
        <Path d="M0 84c20-14 42-10 66 4v34H0z" fill="#4FA596" />
        <Path d="M14 110c26-28 66-40 106-26v38H14z" fill="#0A7468" />
      </G>
    </Canvas>
  );
}
