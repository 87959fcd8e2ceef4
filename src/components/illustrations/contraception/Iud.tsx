import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { Canvas, type IllustrationProps } from '@/components/illustrations/Canvas';

function IudFrame({
  discColor,
  frameColor,
}: {
  discColor: string;
  frameColor: string;
}): ReactElement {
  return (
    <>
      <Circle cx="60" cy="62" r="54" fill={discColor} />
      <Path
        d="M60 88c-2 8-9 8-8 18M60 88c2 8 8 9 6 19"
        fill="none"
        stroke="#6A6152"
        strokeWidth="2"
        strokeLinecap="round"
      />
      <Path
        d="M28 40c10-10 26-10 32-2 6-8 22-8 32 2M60 38v48"
        fill="none"
        stroke={frameColor}
        strokeWidth="7"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx="60" cy="87" r="5.5" fill={frameColor} />
    </>
  );
}

export function CopperIud({ size }: IllustrationProps): ReactElement {
  return (
    <Canvas size={size}>
      <IudFrame discColor="#E1F1ED" frameColor="#4FA596" />
      <Path
        d="m54 51 12-3m-12 9 12-3m-12 9 12-3m-12 9 12-3m-12 9 12-3"
        stroke="#C8632F"
        strokeWidth="4"
        strokeLinecap="round"
      />
    </Canvas>
  );
}

export function HormonalIud({ size }: IllustrationProps): ReactElement {
  return (
    <Canvas size={size}>
      <IudFrame discColor="#F2E8F3" frameColor="#5B2A5E" />
      <Rect x="52.5" y="46" width="15" height="31" rx="6" fill="#D9778A" />
    </Canvas>
  );
}
