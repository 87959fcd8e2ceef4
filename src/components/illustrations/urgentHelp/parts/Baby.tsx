import type { ReactElement, ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';

import { BABY_EXPRESSIONS } from './expressions';
import { Face } from './Face';
import { PALETTE } from './palette';
import { Group, Stroke, type Placement } from './primitives';

// The origin of every part in this file is the centre of the head.

const COLORS_BY_COMPLEXION = {
  healthy: { skin: PALETTE.skinLight, cheek: PALETTE.blush, eye: PALETTE.white },
  feverish: { skin: PALETTE.skinLight, cheek: PALETTE.flush, eye: PALETTE.white },
  jaundiced: { skin: PALETTE.jaundicedSkin, cheek: PALETTE.ochre, eye: PALETTE.yellow },
};

interface BabyHeadProps extends Placement {
  expression: keyof typeof BABY_EXPRESSIONS;
  complexion?: keyof typeof COLORS_BY_COMPLEXION;
  hasBonnet?: boolean;
}

export function BabyHead({
  expression,
  complexion = 'healthy',
  hasBonnet,
  ...placement
}: BabyHeadProps): ReactElement {
  const colors = COLORS_BY_COMPLEXION[complexion];
  return (
    <Group {...placement}>
      <Stroke d="M-21 4h42" color={colors.skin} width={7} />
      <Path d="M-21 0c0-29 42-29 42 0 2 14-8 21-21 21S-23 14-21 0z" fill={colors.skin} />
      {hasBonnet ? (
        <>
          <Circle cy="-28" r="4.5" fill={PALETTE.ochre} />
          <Path d="M-21-8c0-24 42-24 42 0Q0-17-21-8z" fill={PALETTE.leaf} />
          <Stroke d="M-20-8Q0-19 20-8" color={PALETTE.teal} width={6} />
        </>
      ) : (
        <Stroke
          d="M3-21c-8 0-8 8-3 8 3 0 3-4 0-4M-6-20q-4 1-5 5M7-20q4 2 3 5"
          color={PALETTE.ink}
          width={1.8}
        />
      )}
      <Face
        features={BABY_EXPRESSIONS[expression]}
        eyeColor={colors.eye}
        cheekColor={colors.cheek}
        lineWidth={1.4}
      />
    </Group>
  );
}

/** Path data for the right half of the body, which is mirrored for the left. */
const LIMBS_BY_POSE = {
  relaxed: { limbs: 'M11 26l11 6 7-7M9 50l12 3-3 10', extremities: 'M30 23h.1M18 64l4 1' },
  stiff: { limbs: 'M11 26l12 0 8-5M8 51l9 7 4 6', extremities: 'M33 20h.1M22 66l4-2' },
  huddled: { limbs: 'M12 26l9 8-5-9M8 50l8 5-8 8', extremities: 'M14 22h.1M7 64l2 2' },
};

interface BabyProps extends BabyHeadProps {
  pose: keyof typeof LIMBS_BY_POSE;
  headAngle?: number;
  /** Drawn over the baby, in its coordinates. */
  children?: ReactNode;
}

export function Baby({
  pose,
  expression,
  complexion,
  hasBonnet,
  headAngle,
  children,
  ...placement
}: BabyProps): ReactElement {
  const { limbs, extremities } = LIMBS_BY_POSE[pose];
  const side = (
    <>
      <Stroke d={limbs} color={PALETTE.skin} width={10.5} />
      <Stroke d={extremities} color={PALETTE.skinLight} width={10.5} />
    </>
  );
  return (
    <Group {...placement}>
      <Path d="M-12 18h24q9 14 5 28h-34q-4-14 5-28z" fill={PALETTE.skin} />
      {side}
      <Group isMirrored>{side}</Group>
      <Stroke
        d="M-17 43q17 5 34 0 0 6-5 7-3 2-4 9H-8q-1-7-4-9-5-1-5-7z"
        color={PALETTE.white}
        fill={PALETTE.white}
      />
      <BabyHead
        angle={headAngle}
        expression={expression}
        complexion={complexion}
        hasBonnet={hasBonnet}
      />
      {children}
    </Group>
  );
}

export function SwaddledBaby({
  expression,
  complexion,
  headAngle,
  ...placement
}: Placement & Pick<BabyProps, 'expression' | 'complexion' | 'headAngle'>): ReactElement {
  return (
    <Group {...placement}>
      <Path d="M-28 0c0-38 56-38 56 0 2 32-6 70-28 70S-30 32-28 0z" fill={PALETTE.white} />
      <Stroke d="M26 16C14 32-4 40-21 44M-26 16Q-14 28 0 35" color={PALETTE.straw} />
      <BabyHead angle={headAngle} expression={expression} complexion={complexion} />
    </Group>
  );
}
