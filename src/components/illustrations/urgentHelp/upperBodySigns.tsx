import type { ReactElement } from 'react';
import { Ellipse, G, Path } from 'react-native-svg';

import type { IllustrationProps } from '@/components/illustrations/Canvas';

import { Arm, Hand } from './parts/Arm';
import { PALETTE } from './parts/palette';
import { Group, Stroke, type Placement } from './parts/primitives';
import { Scene } from './parts/Scene';
import {
  BlurredEye,
  Breath,
  Drop,
  Lungs,
  PainBolt,
  PainSpot,
  Thermometer,
  Waves,
} from './parts/symbols';
import { WomanBust, WomanHead } from './parts/Woman';

function WomanHoldingHead(placement: Placement): ReactElement {
  return (
    <WomanBust {...placement} expression="pained">
      <Arm elbow={[-39, 50]} wrist={[-26, 12]} isMirrored />
      <Arm elbow={[39, 50]} wrist={[26, 12]} />
      <PainBolt x={-31} y={-8} angle={-85} />
      <PainBolt x={-6} y={-38} angle={-15} />
      <PainBolt x={16} y={-33} angle={25} />
    </WomanBust>
  );
}

export function Headache({ size }: IllustrationProps): ReactElement {
  return (
    <Scene size={size} tint={PALETTE.mintTint}>
      <WomanHoldingHead x={60} y={63} />
      <PainBolt x={89} y={48} angle={58} />
    </Scene>
  );
}

export function HeadacheWithBlurredVision({ size }: IllustrationProps): ReactElement {
  return (
    <Scene size={size} tint={PALETTE.plumTint}>
      <WomanHoldingHead x={50} y={62} scale={0.88} />
      <BlurredEye x={97} y={55} scale={0.85} />
    </Scene>
  );
}

export function BlurredVision({ size }: IllustrationProps): ReactElement {
  return (
    <Scene size={size} tint={PALETTE.plumTint}>
      <G opacity={0.25}>
        <WomanHead x={36} y={62} expression="weak" />
        <WomanHead x={54} y={62} expression="weak" />
      </G>
      <WomanBust x={45} y={62} expression="weak">
        <Arm elbow={[-30, 54]} wrist={[-16, 18]} isMirrored />
      </WomanBust>
      <BlurredEye x={91} y={46} />
    </Scene>
  );
}

export function Fever({ size }: IllustrationProps): ReactElement {
  return (
    <Scene size={size} tint={PALETTE.roseTint}>
      <WomanBust x={52} y={62} expression="weak" complexion="feverish">
        <Arm shoulder={[-30, 42]} elbow={[-45, 14]} wrist={[-19, -11]} wristAngle={35} isMirrored />
        <Drop x={16} y={-5} scale={0.36} color={PALETTE.sky} />
        <Drop x={28} y={23} scale={0.4} color={PALETTE.water} />
      </WomanBust>
      <Waves x={62} y={15} scale={0.85} color={PALETTE.red} />
      <Thermometer x={96} y={76} angle={6} scale={1.08} />
    </Scene>
  );
}

export function Vomiting({ size }: IllustrationProps): ReactElement {
  return (
    <Scene size={size} tint={PALETTE.blueTint}>
      <WomanBust x={52} y={46} angle={20} headAngle={-26} scale={0.88} expression="exhausted">
        <Arm elbow={[-34, 66]} wrist={[-8, 58]} isMirrored />
      </WomanBust>
      <Ellipse cx="80" cy="90" rx="22" ry="5" fill={PALETTE.clay} />
      <Path d="M44 60q3-2.5 7-1c18 3 31 14 35 33H72c-3-16-13-26-27-30z" fill={PALETTE.olive} />
      <Stroke d="M60 65q12 6 18 20" color={PALETTE.lime} />
      <Stroke d="M92 80h.1M86 70h.1" color={PALETTE.olive} width={4} />
      <Path d="M58 92h44c0 12-9 18-22 18s-22-6-22-18z" fill={PALETTE.white} />
      <Stroke d="M58 92h44" color={PALETTE.ochre} width={5} />
    </Scene>
  );
}

function SwollenHand(placement: Placement): ReactElement {
  return (
    <Group {...placement}>
      <Stroke d="M0 0v30" color={PALETTE.skinLight} width={11} />
      <Hand scale={1.45} fingerWidth={4.8} />
      <Ellipse cy="-8" rx="13.5" ry="11.5" fill={PALETTE.skinLight} />
      <Ellipse cy="-8" rx="9" ry="7.5" fill={PALETTE.blush} />
      <Stroke d="M-5.5-19l-1-7M0-20v-9M5.5-19l.7-9" color={PALETTE.skinShade} width={1.2} />
      <Stroke d="M-5 4h10" color={PALETTE.ochre} width={3} />
      <Stroke d="M-6-9q1-3 4-4" color={PALETTE.roseTint} width={1.6} />
      <Stroke d="M-16-25q-5 8-2 17" color={PALETTE.red} width={2.6} />
    </Group>
  );
}

export function Swelling({ size }: IllustrationProps): ReactElement {
  return (
    <Scene size={size} tint={PALETTE.mintTint}>
      <WomanBust x={60} y={46} expression="weak" complexion="swollen">
        <Stroke
          d="M-29-4q-5 10-1 20M29-4q5 10 1 20M-36-1q-2.5 7-.5 13M36-1q2.5 7 .5 13"
          color={PALETTE.red}
          width={2.6}
        />
      </WomanBust>
      <SwollenHand x={35} y={100} angle={-14} />
      <SwollenHand x={85} y={100} angle={14} isMirrored />
    </Scene>
  );
}

export function BreathingDifficulty({ size }: IllustrationProps): ReactElement {
  return (
    <Scene size={size} tint={PALETTE.blueTint}>
      <WomanBust x={54} y={45} expression="gasping">
        <Lungs x={5} y={53} />
        <Arm elbow={[-42, 58]} wrist={[-18, 38]} wristAngle={10} isMirrored />
        <Drop x={-28} y={2} scale={0.36} color={PALETTE.water} />
      </WomanBust>
      <Breath x={83} y={60} scale={1.1} />
    </Scene>
  );
}

export function ChestPain({ size }: IllustrationProps): ReactElement {
  return (
    <Scene size={size} tint={PALETTE.sandTint}>
      <WomanBust x={52} y={44} headAngle={8} scale={0.92} expression="pained">
        <PainSpot x={10} y={53} scale={1.25} />
        <Arm elbow={[-40, 72]} wrist={[-14, 62]} isMirrored />
      </WomanBust>
      <PainBolt x={80} y={72} angle={25} scale={1.15} />
      <PainBolt x={91} y={83} angle={55} scale={1.15} />
    </Scene>
  );
}

export function FoulDischarge({ size }: IllustrationProps): ReactElement {
  return (
    <Scene size={size} tint={PALETTE.plumTint}>
      <WomanBust x={36} y={54} scale={0.8} headAngle={-10} expression="disgusted">
        <Arm elbow={[-34, 56]} wrist={[-14, 22]} wristAngle={25} isMirrored />
      </WomanBust>
      <Stroke
        d="M62 66h48v9q-14 4-18 21H80q-4-17-18-21z"
        color={PALETTE.rose}
        fill={PALETTE.white}
      />
      <Ellipse cx="86" cy="84" rx="6" ry="8.5" fill={PALETTE.olive} />
      <Waves x={86} y={44} scale={1.35} color={PALETTE.olive} />
    </Scene>
  );
}
