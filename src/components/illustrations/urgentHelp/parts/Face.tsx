import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { Features } from './expressions';
import { PALETTE } from './palette';
import { Stroke } from './primitives';

interface FaceProps {
  features: Features;
  eyeColor?: string;
  cheekColor?: string;
  lineWidth?: number;
}

export function Face({
  features: { lines, openMouth, teeth, eyeWhites, pupils },
  eyeColor = PALETTE.white,
  cheekColor,
  lineWidth = 1.7,
}: FaceProps): ReactElement {
  return (
    <>
      {cheekColor ? <Stroke d="M-13 10h2M13 10h-2" color={cheekColor} width={6.5} /> : null}
      <Stroke d="M-2.5 7q2.5 2 5 0" color={PALETTE.skinShade} width={lineWidth} />
      {openMouth ? <Path d={openMouth} fill={PALETTE.mouth} /> : null}
      {teeth ? <Path d={teeth} fill={PALETTE.white} /> : null}
      {eyeWhites ? <Path d={eyeWhites} fill={eyeColor} /> : null}
      {pupils ? <Stroke d={pupils} color={PALETTE.ink} width={4.4} /> : null}
      <Stroke d={lines} color={PALETTE.ink} width={lineWidth} />
    </>
  );
}
