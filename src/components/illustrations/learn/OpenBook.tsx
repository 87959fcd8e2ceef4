import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { Canvas, type IllustrationProps } from '@/components/illustrations/Canvas';

export function OpenBook({ size }: IllustrationProps): ReactElement {
  return (
    <Canvas size={size}>
      <Circle cx="60" cy="62" r="54" fill="#FBF0D6" />
      <Path d="M16 42h88v48a4 4 0 0 1-4 4H68q-8 6-16 0H20a4 4 0 0 1-4-4z" fill="#0A7468" />
      <Path d="M60 41c-10-8-24-9-38-6v50c14-3 28-2 38 5z" fill="#FFF" />
      <Path d="M60 41c10-8 24-9 38-6v50c-14-3-28-2-38 5z" fill="#FAF4EA" />
      <Path d="M60 41v49" stroke="#DFD1B8" strokeWidth="2" />
      <Path
        d="M30 48q12-2 22 3M30 59q12-2 22 3M30 70q8-1 14 1"
        fill="none"
        stroke="#C8632F"
        strokeWidth="3"
        strokeLinecap="round"
      />
      <Path d="M71 71c-3-14 5-23 19-24 2 14-5 23-19 24z" fill="#4FA596" />
      <Path d="m68 76 15-20" stroke="#0A7468" strokeWidth="2.4" strokeLinecap="round" />
    </Canvas>
  );
}
