import type { ReactElement } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';

import type { IllustrationProps } from '@/components/illustrations/Canvas';

import { Arm } from './parts/Arm';
import { BabyHead } from './parts/Baby';
import { PALETTE } from './parts/palette';
import { Stroke } from './parts/primitives';
import { Scene } from './parts/Scene';
import { Clock, Drop, PainBolt, PainSpot, QuestionBadge } from './parts/symbols';
import { StandingWoman } from './parts/Woman';

interface FluidLossProps {
  color: string;
  puddleRadius: number;
  isPregnant?: boolean;
}

function WomanLosingFluid({ color, puddleRadius, isPregnant }: FluidLossProps): ReactElement {
  return (
    <>
      <Ellipse cx="52" cy="111" rx={puddleRadius} ry={puddleRadius / 5} fill={color} />
      <StandingWoman
        x={52}
        y={26}
        scale={0.52}
        headAngle={8}
        expression="worried"
        isPregnant={isPregnant}
      >
        <Path d="M-2 104c8-3 19 1 17 9 3 7-5 12-12 11-8 3-19-1-17-8-4-7 4-13 12-12z" fill={color} />
        <Stroke d="M-7 120v9M1 120v21M8 120v5M1 151v2" color={color} width={5.5} />
        {!isPregnant && <Arm shoulder={[22, 39]} elbow={[33, 62]} wrist={[36, 82]} />}
        <Arm shoulder={[-21, 39]} elbow={[-29, 70]} wrist={[-2, 78]} isMirrored />
      </StandingWoman>
    </>
  );
}

export function Bleeding({ size }: IllustrationProps): ReactElement {
  return (
    <Scene size={size} tint={PALETTE.roseTint}>
      <WomanLosingFluid color={PALETTE.red} puddleRadius={10} isPregnant />
      <Drop x={94} y={79} scale={1.45} color={PALETTE.red} />
    </Scene>
  );
}

function ThreeDrops({ color }: { color: string }): ReactElement {
  return (
    <>
      <Drop x={83} y={40} scale={0.75} color={color} />
      <Drop x={103} y={56} scale={0.95} color={color} />
      <Drop x={89} y={85} scale={1.25} color={color} />
    </>
  );
}

export function HeavyBleeding({ size }: IllustrationProps): ReactElement {
  return (
    <Scene size={size} tint={PALETTE.roseTint}>
      <WomanLosingFluid color={PALETTE.red} puddleRadius={21} />
      <ThreeDrops color={PALETTE.red} />
    </Scene>
  );
}

export function WatersBreaking({ size }: IllustrationProps): ReactElement {
  return (
    <Scene size={size} tint={PALETTE.sandTint}>
      <WomanLosingFluid color={PALETTE.water} puddleRadius={21} isPregnant />
      <ThreeDrops color={PALETTE.water} />
    </Scene>
  );
}

export function ReducedMovement({ size }: IllustrationProps): ReactElement {
  return (
    <Scene size={size} tint={PALETTE.sandTint}>
      <StandingWoman x={50} y={34} scale={0.78} headAngle={12} expression="worried" isPregnant>
        <Circle cx="22" cy="74" r="30" fill={PALETTE.teal} />
        <Circle cx="22" cy="74" r="26" fill={PALETTE.roseTint} />
        <Stroke d="M15 74q-4 13 7 15" color={PALETTE.skinLight} width={16} />
        <Stroke d="M23 90l9-7 4 8 4-1M15 76l7 5 6-4" color={PALETTE.skin} width={5.5} />
        <BabyHead x={24} y={64} angle={25} scale={0.54} expression="unresponsive" />
        <Arm shoulder={[-20, 39]} elbow={[-34, 68]} wrist={[-16, 80]} wristAngle={-25} isMirrored />
      </StandingWoman>
      <QuestionBadge x={93} y={46} scale={1.1} />
    </Scene>
  );
}

export function AbdominalPain({ size }: IllustrationProps): ReactElement {
  return (
    <Scene size={size} tint={PALETTE.sandTint}>
      <StandingWoman
        x={52}
        y={35}
        angle={4}
        scale={0.76}
        headAngle={8}
        expression="pained"
        isPregnant
      >
        <PainSpot x={27} y={73} scale={1.1} />
        <Arm shoulder={[-19, 39]} elbow={[-22, 74]} wrist={[4, 88]} wristAngle={-15} isMirrored />
      </StandingWoman>
      <PainBolt x={79} y={74} angle={25} scale={1.15} />
      <PainBolt x={88} y={86} angle={52} scale={1.15} />
    </Scene>
  );
}

export function PelvicPain({ size }: IllustrationProps): ReactElement {
  return (
    <Scene size={size} tint={PALETTE.sandTint}>
      <StandingWoman x={60} y={35} scale={0.76} headAngle={10} expression="pained">
        <PainSpot y={78} scale={1.35} />
        <Arm shoulder={[-22, 39]} elbow={[-35, 66]} wrist={[-26, 84]} wristAngle={-25} isMirrored />
        <Arm shoulder={[22, 39]} elbow={[35, 66]} wrist={[26, 84]} wristAngle={25} />
      </StandingWoman>
      <PainBolt x={91} y={90} angle={35} />
      <PainBolt x={29} y={90} angle={-35} isMirrored />
    </Scene>
  );
}

export function EarlyContractions({ size }: IllustrationProps): ReactElement {
  return (
    <Scene size={size} tint={PALETTE.plumTint}>
      <StandingWoman x={50} y={35} scale={0.76} headAngle={4} expression="pained" isPregnant>
        <Circle cx="24" cy="76" r="22" fill={PALETTE.teal} />
        <Stroke
          d="M8 64q7 13 0 26M19 59q11 18 0 36M31 59q14 17 0 34"
          color={PALETTE.coral}
          width={5}
        />
        <Stroke d="M52 57q12 18 2 37M62 53q13 19 4 38" color={PALETTE.red} width={4} />
        <Arm shoulder={[-21, 39]} elbow={[-46, 60]} wrist={[-30, 76]} />
      </StandingWoman>
      <Clock x={90} y={46} scale={1.2} />
    </Scene>
  );
}
