import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { Canvas, type IllustrationProps } from '@/components/illustrations/Canvas';

export function ChatBubbles({ size }: IllustrationProps): ReactElement {
  return (
    <Canvas size={size}>
      <Circle cx="60" cy="62" r="54" fill="#F2E8F3" />
      <Path
        d="M66 58h26a14 14 0 0 1 14 14v8a14 14 0 0 1-8 13v11l-13-10H66a14 14 0 0 1-14-14v-8a14 14 0 0 1 14-14z"
        fill="#E8A93A"
      />
      <Path
        d="M32 24h36a17 17 0 0 1 17 17v14a17 17 0 0 1-17 17H42L26 86V71a17 17 0 0 1-11-16V41a17 17 0 0 1 17-17z"
        fill="#5B2A5E"
      />
      <Path d="M50 33q2 13 15 15-13 2-15 15-2-13-15-15 13-2 15-15z" fill="#FAF4EA" />
      <Path
        d="M70 82h.1M80 82h.1M90 82h.1"
        stroke="#FFFDF7"
        strokeWidth="5.5"
        strokeLinecap="round"
      />
    </Canvas>
  );
}
