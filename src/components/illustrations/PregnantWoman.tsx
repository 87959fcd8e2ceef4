import { useId, type ReactElement } from 'react';
import { Circle, Defs, Ellipse, Path, Pattern, Rect } from 'react-native-svg';

import { Canvas, type IllustrationProps } from '@/components/illustrations/Canvas';

export function PregnantWoman({ size }: IllustrationProps): ReactElement {
  const waxPrintId = useId();
  return (
    <Canvas size={size} viewBoxWidth={160} viewBoxHeight={190}>
      <Defs>
        <Pattern
          id={waxPrintId}
          width="22"
          height="22"
          patternUnits="userSpaceOnUse"
          patternTransform="rotate(18)"
        >
          <Rect width="22" height="22" fill="#0A7468" />
          <Circle cx="6" cy="6" r="4.4" fill="#E8A93A" />
          <Circle cx="6" cy="6" r="1.8" fill="#C8632F" />
          <Path d="m17 13 2.6 4-2.6 4-2.6-4z" fill="#BFE0DA" />
        </Pattern>
      </Defs>
      <Circle cx="82" cy="104" r="72" fill="#FBF0D6" />
      <Path
        d="M22 182c-12-16-12-34-4-48 10 14 12 32 4 48zM26 184c0-16 6-28 18-34 0 16-6 28-18 34zM138 184c-4-16 0-30 12-38 2 16-2 28-12 38z"
        fill="#4FA596"
      />
      <Path d="M70 56h15v22H70z" fill="#6B4127" />
      <Path
        d="M66 72c6 6 16 6 22 0 10 3 16 14 16 26 16 6 24 20 20 35-2 9-8 14-12 17l4 36H50c-2-20-2-38 2-54 4-14 0-28 0-42 0-10 6-16 14-18z"
        fill={`url(#${waxPrintId})`}
      />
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
      <Ellipse cx="80" cy="46" rx="17" ry="19" fill="#80502F" />
      <Path d="M61 47c-8-12-6-28 8-34 14-5 28 2 29 20-12-3-26 2-37 14z" fill="#E8A93A" />
      <Path d="M66 16C60 8 52 6 44 10c2 8 8 12 16 13-6-1-13 2-16 8 6 3 13 2 18-3z" fill="#C8632F" />
      <Path
        d="M60 36c8-10 20-14 34-12M61 26c6-7 14-10 23-10"
        fill="none"
        stroke="#C8632F"
        strokeWidth="2"
        strokeLinecap="round"
      />
      <Path
        d="M75 46q3 3 6 0M87 45q3 3 6 0"
        fill="none"
        stroke="#2E1B10"
        strokeWidth="1.7"
        strokeLinecap="round"
      />
      <Path d="M80 55q5 5 10-1z" fill="#FFFDF7" />
      <Circle cx="64" cy="56" r="4.4" fill="none" stroke="#E8A93A" strokeWidth="2" />
    </Canvas>
  );
}
