import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { Canvas, type IllustrationProps } from '@/components/illustrations/Canvas';

export function Headphones({ size }: IllustrationProps): ReactElement {
  return (
    <Canvas size={size}>
      <Circle cx="60" cy="62" r="54" fill="#FBF0D6" />
      <Path
        d="M27 70V60a33 33 0 0 1 66 0v10"
        fill="none"
        stroke="#0A7468"
        strokeWidth="8"
        strokeLinecap="round"
      />
      <Rect x="18" y="63" width="18" height="28" rx="8" fill="#C8632F" />
      <Rect x="84" y="63" width="18" height="28" rx="8" fill="#C8632F" />
      <Rect x="30" y="58" width="11" height="38" rx="5.5" fill="#33302A" />
      <Rect x="79" y="58" width="11" height="38" rx="5.5" fill="#33302A" />
      <Path
        d="M49 72v10M56.5 63v28M64 68v18M71.5 74v6"
        stroke="#E8A93A"
        strokeWidth="4.4"
        strokeLinecap="round"
      />
    </Canvas>
  );
}
