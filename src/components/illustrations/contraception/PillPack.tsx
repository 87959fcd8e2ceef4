import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { Canvas, type IllustrationProps } from '@/components/illustrations/Canvas';

export function PillPack({ size }: IllustrationProps): ReactElement {
  return (
    <Canvas size={size}>
      <Circle cx="60" cy="62" r="54" fill="#F2E8F3" />
      <G transform="rotate(-12 60 62)">
        <Rect x="18" y="33" width="84" height="58" rx="12" fill="#5B2A5E" />
        <Path
          d="M31 47h.1M45.5 47h.1M60 47h.1"
          stroke="#8A5C8D"
          strokeWidth="10"
          strokeLinecap="round"
        />
        <Path
          d="M89 47h.1M31 62h.1M45.5 62h.1M60 62h.1M74.5 62h.1M89 62h.1M31 77h.1M45.5 77h.1M60 77h.1M74.5 77h.1M89 77h.1"
          stroke="#FFFDF7"
          strokeWidth="10"
          strokeLinecap="round"
        />
        <Circle cx="74.5" cy="47" r="6" fill="#E8A93A" />
      </G>
    </Canvas>
  );
}
