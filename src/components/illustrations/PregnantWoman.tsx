import type { ReactElement } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';

import { Canvas, type IllustrationProps } from '@/components/illustrations/Canvas';

import { HeadWithScarf, WaxPrintDress } from './pregnancy/womanParts';

export function PregnantWoman({ size }: IllustrationProps): ReactElement {
  return (
    <Canvas size={size} viewBoxWidth={160} viewBoxHeight={190}>
      <Circle cx="82" cy="104" r="72" fill="#FBF0D6" />
      <Path
        d="M22 182c-12-16-12-34-4-48 10 14 12 32 4 48zM26 184c0-16 6-28 18-34 0 16-6 28-18 34zM138 184c-4-16 0-30 12-38 2 16-2 28-12 38z"
        fill="#4FA596"
      />
      <Path d="M70 56h15v22H70z" fill="#6B4127" />
      <WaxPrintDress outline="M66 72c6 6 16 6 22 0 10 3 16 14 16 26 16 6 24 20 20 35-2 9-8 14-12 17l4 36H50c-2-20-2-38 2-54 4-14 0-28 0-42 0-10 6-16 14-18z" />
      <Path
        d="M61 90c-4 12-4 24 2 33 8 9 22 15 38 15"
        fill="none"
        stroke="#80502F"
        strokeWidth="11"
        strokeLinecap="round"
      />
      <Ellipse cx="104" cy="137" rx="9" ry="6" transform="rotate(-14 104 137)" fill="#80502F" />
      <Path d="M49 97c0-14 4-22 14-24 8 4 9 16 6 26z" fill="#C8632F" />
      <Path d="m90 131-3 11" stroke="#E8A93A" strokeWidth="3" strokeLinecap="round" />
      <HeadWithScarf />
    </Canvas>
  );
}
