import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { Canvas, type IllustrationProps } from '@/components/illustrations/Canvas';

export function SharedPhone({ size }: IllustrationProps): ReactElement {
  return (
    <Canvas size={size}>
      <Circle cx="60" cy="62" r="54" fill="#E1F1ED" />
      <Path d="M10 92c0-16 8-26 21-26s21 10 21 26a5 5 0 0 1-5 5H15a5 5 0 0 1-5-5z" fill="#C8632F" />
      <Path d="M68 92c0-16 8-26 21-26s21 10 21 26a5 5 0 0 1-5 5H73a5 5 0 0 1-5-5z" fill="#5B2A5E" />
      <Path d="M26 58h10v9a5 5 0 0 1-10 0zM84 58h10v9a5 5 0 0 1-10 0z" fill="#5C3720" />
      <Circle cx="31" cy="48" r="14" fill="#7A4A2B" />
      <Path d="M16 46c-3-13 5-21 15-21s18 8 15 21c-8-8-22-8-30 0z" fill="#E8A93A" />
      <Path d="M22 29c-6 0-9-4-9-9 6 0 10 3 11 7 0-5 2-8 6-9 1 5-1 9-8 11z" fill="#C8632F" />
      <Circle cx="89" cy="27" r="7" fill="#2B2118" />
      <Circle cx="89" cy="45" r="15" fill="#2B2118" />
      <Path d="M75 48c4-2 10-4 14-10 4 6 10 8 14 10a14 14 0 0 1-28 0z" fill="#8A5634" />
      <Path
        d="M26 49h.1M36 49h.1M84 50h.1M94 50h.1"
        stroke="#2B2118"
        strokeWidth="3"
        strokeLinecap="round"
      />
      <Path
        d="M27.5 55q3.5 3 7 0M85.5 55.5q3.5 3 7 0"
        fill="none"
        stroke="#FFFDF7"
        strokeWidth="1.8"
        strokeLinecap="round"
      />
      <Rect x="44" y="54" width="32" height="54" rx="8" fill="#0A7468" />
      <Rect x="48" y="60" width="24" height="39" rx="4" fill="#FFFDF7" />
      <Path d="M56 78v-4a4 4 0 0 1 8 0v4" fill="none" stroke="#0A7468" strokeWidth="2.6" />
      <Rect x="52.5" y="77" width="15" height="12" rx="3" fill="#E8A93A" />
      <Path d="M57 103.5h6" stroke="#BFE0DA" strokeWidth="2" strokeLinecap="round" />
    </Canvas>
  );
}
