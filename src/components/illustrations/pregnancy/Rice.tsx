import type { ReactElement } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';

import { Canvas, type IllustrationProps } from '@/components/illustrations/Canvas';

export function Rice({ size }: IllustrationProps): ReactElement {
  return (
    <Canvas size={size}>
      <Circle cx="60" cy="60" r="58" fill="#E1F1ED" />
      <Path
        d="M34 100C34 60 46 28 68 26c10 0 17 8 20 18"
        fill="none"
        stroke="#4FA596"
        strokeWidth="2.5"
        strokeLinecap="round"
      />
      <Path d="M35 96C22 82 18 64 22 50c9 12 14 28 13 46z" fill="#0A7468" />
      <Path d="M35 98c2-16 10-28 22-34-2 14-10 26-22 34z" fill="#4FA596" />
      <Ellipse cx="43" cy="39" rx="3.4" ry="7" fill="#E8A93A" transform="rotate(-10 43 39)" />
      <Ellipse cx="55" cy="43" rx="3.4" ry="7" fill="#E8A93A" transform="rotate(70 55 43)" />
      <Ellipse cx="53" cy="26" rx="3.4" ry="7" fill="#E8A93A" transform="rotate(20 53 26)" />
      <Ellipse cx="66" cy="34" rx="3.4" ry="7" fill="#E8A93A" transform="rotate(100 66 34)" />
      <Ellipse cx="68" cy="20" rx="3.4" ry="7" fill="#E8A93A" transform="rotate(70 68 20)" />
      <Ellipse cx="77" cy="39" rx="3.4" ry="7" fill="#E8A93A" transform="rotate(160 77 39)" />
      <Ellipse cx="83" cy="25" rx="3.4" ry="7" fill="#E8A93A" transform="rotate(115 83 25)" />
      <Ellipse cx="93" cy="39" rx="3.4" ry="7" fill="#E8A93A" transform="rotate(145 93 39)" />
      <Ellipse cx="87" cy="52" rx="3.4" ry="7" fill="#E8A93A" transform="rotate(175 87 52)" />
      <Path d="M56 82c2-22 38-22 40 0z" fill="#FFFFFF" />
      <Path
        d="M65 77l3-2M73 71l3 1M76 78l3-1M83 73l3 2M88 79h2"
        fill="none"
        stroke="#DFD1B8"
        strokeWidth="2"
        strokeLinecap="round"
      />
      <Path d="M53 82h46c-1 12-10 19-23 19s-22-7-23-19z" fill="#C8632F" />
    </Canvas>
  );
}
