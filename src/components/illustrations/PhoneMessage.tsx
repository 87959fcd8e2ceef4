import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { Canvas, type IllustrationProps } from '@/components/illustrations/Canvas';

export function PhoneMessage({ size }: IllustrationProps): ReactElement {
  return (
    <Canvas size={size}>
      <Circle cx="60" cy="62" r="54" fill="#FBF0D6" />
      <Rect x="29" y="20" width="48" height="84" rx="11" fill="#0A7468" />
      <Rect x="34" y="29" width="38" height="63" rx="5" fill="#FFFDF7" />
      <Path d="M48 98h10" stroke="#BFE0DA" strokeWidth="3" strokeLinecap="round" />
      <Path
        d="M52 87c-8 0-13-6-13-13 8 0 13 6 13 13zM54 87c0-7 5-13 13-13 0 7-5 13-13 13z"
        fill="#4FA596"
      />
      <Path
        d="M60 34h36a11 11 0 0 1 11 11v5a11 11 0 0 1-11 11H68l-11 9v-10a11 11 0 0 1-8-10v-5a11 11 0 0 1 11-11z"
        fill="#C8632F"
      />
      <Path
        d="M63 47.5h.1M73 47.5h.1M83 47.5h.1M93 47.5h.1"
        stroke="#FFFDF7"
        strokeWidth="6"
        strokeLinecap="round"
      />
    </Canvas>
  );
}
