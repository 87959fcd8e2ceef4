import type { ReactElement } from 'react';

import type { IllustrationProps } from '@/components/illustrations/Canvas';

import { Arm } from './parts/Arm';
import { Baby, SwaddledBaby } from './parts/Baby';
import { PALETTE } from './parts/palette';
import { Scene } from './parts/Scene';
import { Heart } from './parts/symbols';
import { StandingWoman, WomanBust } from './parts/Woman';

export function PregnancyPortrait({ size }: IllustrationProps): ReactElement {
  return (
    <Scene size={size} tint={PALETTE.sandTint}>
      <StandingWoman x={55} y={35} scale={0.76} headAngle={8} expression="calm" isPregnant>
        <Arm shoulder={[-19, 39]} elbow={[-20, 72]} wrist={[12, 82]} wristAngle={-15} isMirrored />
      </StandingWoman>
    </Scene>
  );
}

export function MotherPortrait({ size }: IllustrationProps): ReactElement {
  return (
    <Scene size={size} tint={PALETTE.roseTint}>
      <WomanBust x={56} y={43} scale={0.92} headAngle={8} expression="calm">
        <SwaddledBaby x={28} y={44} angle={68} scale={0.62} headAngle={-35} expression="calm" />
        <Arm elbow={[-36, 62]} wrist={[-4, 68]} wristAngle={-25} isMirrored />
      </WomanBust>
    </Scene>
  );
}

export function NewbornPortrait({ size }: IllustrationProps): ReactElement {
  return (
    <Scene size={size} tint={PALETTE.mintTint}>
      <Baby x={60} y={40} headAngle={8} pose="relaxed" expression="calm" hasBonnet />
    </Scene>
  );
}

export function LossPortrait({ size }: IllustrationProps): ReactElement {
  return (
    <Scene size={size} tint={PALETTE.plumTint}>
      <WomanBust x={60} y={46} scale={0.95} headAngle={8} expression="solemn">
        <Heart x={9} y={52} scale={1.4} />
        <Arm elbow={[-40, 72]} wrist={[-16, 62]} isMirrored />
      </WomanBust>
    </Scene>
  );
}
