import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { Canvas, type IllustrationProps } from '@/components/illustrations/Canvas';

export function RaisedHand({ size }: IllustrationProps): ReactElement {
  return (
    <Canvas size={size}>
      <Circle cx="60" cy="62" r="54" fill="#FBE8E9" />
      <Path
        d="M49 62 46 30M60 60V23M71 62l3-33M80 68l6-26M47 80 30 60"
        fill="none"
        stroke="#7E4F2F"
        strokeWidth="10.5"
        strokeLinecap="round"
      />
      <Path d="M43 55h43l-2 21c-1 9-5 14-9 17v6H50v-7c-5-4-7-9-7-16z" fill="#7E4F2F" />
      <Path
        d="M63 84c-8-5-12-9-12-14a6.3 6.3 0 0 1 12-2.5A6.3 6.3 0 0 1 75 70c0 5-4 9-12 14z"
        fill="#F29AAA"
      />
      <Rect x="45" y="95" width="35" height="12" rx="5" fill="#0A7468" />
      <Circle cx="53" cy="101" r="2.4" fill="#E8A93A" />
      <Circle cx="62.5" cy="101" r="2.4" fill="#E8A93A" />
      <Circle cx="72" cy="101" r="2.4" fill="#E8A93A" />
    </Canvas>
  );
}
