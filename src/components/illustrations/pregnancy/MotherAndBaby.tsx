import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { Canvas, type IllustrationProps } from '@/components/illustrations/Canvas';

import { HeadWithScarf, WaxPrintDress } from './womanParts';

export function MotherAndBaby({ size }: IllustrationProps): ReactElement {
  return (
    <Canvas size={size} viewBoxWidth={160} viewBoxHeight={190}>
      <Circle cx="82" cy="104" r="72" fill="#FBF0D6" />
      <Path
        d="M20 182c-12-16-12-34-4-48 10 14 12 32 4 48zM24 184c0-16 5-28 16-34 0 16-5 28-16 34zM138 184c-4-16 0-30 12-38 2 16-2 28-12 38z"
        fill="#4FA596"
      />
      <Path d="M70 56h15v24H70z" fill="#6B4127" />
      <WaxPrintDress outline="M66 72c6 7 17 7 23 0 14 2 22 10 22 26 0 14-3 26-2 38 2 16 5 32 5 50H46c-1-18 2-34 4-50 1-12-4-26-4-40 0-14 8-22 20-24z" />
      <Path
        d="M108 92c8 10 14 22 11 32-2 7-12 10-24 10"
        fill="none"
        stroke="#6B4127"
        strokeWidth="11"
        strokeLinecap="round"
      />
      <Path d="M94 73c12 1 20 9 23 21l-15 6c-6-8-9-18-8-27z" fill="#C8632F" />
      <Path
        d="M104 87c13-1 21 9 19 20-2 12-16 18-30 23-14 5-32 6-35-4-2-9 10-15 20-22 8-6 14-16 26-17z"
        fill="#FFFDF7"
      />
      <Path
        d="M86 99c4 12 14 19 28 21-6 4-13 7-21 10-14 5-32 6-35-4-2-9 10-15 20-22z"
        fill="#D9778A"
      />
      <Path
        d="M78 108q5 12 18 17M69 115q3 9 12 14"
        fill="none"
        stroke="#FBE8E9"
        strokeWidth="2"
        strokeLinecap="round"
      />
      <Circle cx="105" cy="103" r="12.5" fill="#94603A" />
      <Path d="M98 92.6c8-5 19 0 19.5 10-4-6-11-10-19.5-10z" fill="#2E1B10" />
      <Path
        d="M97.5 100q1 2.6 4 2M106 105q1.4 2.6 4 1.8"
        fill="none"
        stroke="#2E1B10"
        strokeWidth="1.4"
        strokeLinecap="round"
      />
      <Path
        d="M98.5 108q1.4 2.4 4 2.2"
        fill="none"
        stroke="#2E1B10"
        strokeWidth="1.3"
        strokeLinecap="round"
      />
      <Circle cx="88" cy="103" r="3.8" fill="#94603A" />
      <Path
        d="M53 92c-5 12-7 26-1 35 7 10 24 11 40 6"
        fill="none"
        stroke="#80502F"
        strokeWidth="11"
        strokeLinecap="round"
      />
      <Ellipse cx="96" cy="131" rx="9" ry="6" fill="#80502F" transform="rotate(-24 96 131)" />
      <Path d="M42 97c1-14 8-23 19-24 6 6 5 18 1 28z" fill="#C8632F" />
      <Path d="m81 130 2 11" fill="none" stroke="#E8A93A" strokeWidth="3" strokeLinecap="round" />
      <G transform="rotate(11 78 62) translate(-1 1)">
        <HeadWithScarf />
      </G>
    </Canvas>
  );
}
