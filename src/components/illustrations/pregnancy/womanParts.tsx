import { useId, type ReactElement } from 'react';
import { Circle, Defs, Ellipse, Path, Pattern, Rect } from 'react-native-svg';

/** Fills `outline`, which is SVG path data, with a wax print. */
export function WaxPrintDress({ outline }: { outline: string }): ReactElement {
  const patternId = useId();
  return (
    <>
      <Defs>
        <Pattern
          id={patternId}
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
      <Path d={outline} fill={`url(#${patternId})`} />
    </>
  );
}

/** Positioned for a 160 × 190 view box. */
export function HeadWithScarf(): ReactElement {
  return (
    <>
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
    </>
  );
}
