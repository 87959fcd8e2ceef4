import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { Canvas, type IllustrationProps } from '@/components/illustrations/Canvas';

export function SupplementBottle({ size }: IllustrationProps): ReactElement {
  return (
    <Canvas size={size}>
      <Circle cx="60" cy="62" r="54" fill="#FAEBE0" />
      <Rect x="29" y="37" width="50" height="62" rx="12" fill="#C8632F" />
      <Rect x="34" y="23" width="40" height="16" rx="5" fill="#0A7468" />
      <Path d="M29 53h50v33H29z" fill="#FFFDF7" />
      <Path
        d="M53 80c-9 0-14-6-14-15 9 0 14 6 14 15zM55 80c-2-12 4-21 15-21 1 12-4 21-15 21z"
        fill="#4FA596"
      />
      <Circle cx="83" cy="93" r="10" fill="#B23F56" />
      <Circle cx="95" cy="75" r="9" fill="#E8A93A" />
      <Path d="m78 96 10-6M91 72l8 6" stroke="#FFFDF7" strokeWidth="2.2" strokeLinecap="round" />
    </Canvas>
  );
}
