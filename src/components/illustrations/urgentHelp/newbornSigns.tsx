import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import type { IllustrationProps } from '@/components/illustrations/Canvas';

import { Arm } from './parts/Arm';
import { Baby, BabyHead, SwaddledBaby } from './parts/Baby';
import { PALETTE } from './parts/palette';
import { Group, Stroke, type Placement } from './parts/primitives';
import { Scene } from './parts/Scene';
import { Breath, Drop, Lungs, QuestionBadge, Thermometer, Tremor, Waves } from './parts/symbols';
import { WaxPrint, WomanHead } from './parts/Woman';

/** It has no prohibition mark, which could be read as "do not breastfeed". */
export function NewbornNotFeeding({ size }: IllustrationProps): ReactElement {
  return (
    <Scene size={size} tint={PALETTE.mint}>
      <Path d="M31 44h12v10c7 3 6 11 15 18 6 6 0 17-12 16H28z" fill={PALETTE.skin} />
      <Path d="M29 53c3 8 8 14 9 25 1 7 5 10 11 10l3 32H4c-2-30-2-62 25-67z" fill={PALETTE.teal} />
      <WaxPrint flowers="M30 80h.1M38 96h.1" seeds="M29 66h.1" />
      <WomanHead x={40} y={34} angle={16} scale={0.72} expression="worried" />
      <SwaddledBaby x={92} y={80} angle={52} scale={0.72} headAngle={-14} expression="refusing" />
      <Arm shoulder={[17, 68]} elbow={[22, 98]} wrist={[52, 108]} wristAngle={-20} isMirrored />
      <Drop x={65} y={74} scale={0.36} color={PALETTE.white} />
      <QuestionBadge x={83} y={36} />
    </Scene>
  );
}

export function NewbornConvulsions({ size }: IllustrationProps): ReactElement {
  return (
    <Scene size={size} tint={PALETTE.plumTint}>
      <Baby x={58} y={36} angle={-4} headAngle={-16} pose="stiff" expression="convulsing" />
      <Tremor x={24} y={34} angle={-55} color={PALETTE.red} />
      <Tremor x={94} y={31} angle={50} color={PALETTE.red} />
      <Tremor x={24} y={81} angle={-105} scale={1.15} color={PALETTE.red} />
      <Tremor x={98} y={78} angle={100} scale={1.15} color={PALETTE.red} />
    </Scene>
  );
}

export function NewbornFastBreathing({ size }: IllustrationProps): ReactElement {
  return (
    <Scene size={size} tint={PALETTE.blueTint}>
      <Baby x={54} y={33} scale={1.12} pose="relaxed" expression="gasping">
        <Lungs y={32} scale={0.68} />
      </Baby>
      <Breath x={84} y={40} angle={-8} scale={0.9} />
    </Scene>
  );
}

/** The baby lies flat, with an arm and a leg hanging from the bed. */
export function NewbornNotMoving({ size }: IllustrationProps): ReactElement {
  return (
    <Scene size={size} tint={PALETTE.sandTint}>
      <Stroke d="M24 84v24M98 84v24" color={PALETTE.clay} width={6} />
      <Rect x="8" y="73" width="104" height="14" rx="7" fill={PALETTE.leaf} />
      <Stroke d="M82 64l20 6 3-4" color={PALETTE.skinShade} width={10} />
      <Stroke d="M54 65h18" color={PALETTE.skin} width={25} />
      <Stroke d="M80 70l8 8v14l3 3" color={PALETTE.skinLight} width={10.5} />
      <Path d="M70 52c20-1 20 24 4 26h-5q4-13 1-26z" fill={PALETTE.white} />
      <Stroke d="M54 66l2 14-1 14" color={PALETTE.skinLight} width={10} />
      <Stroke d="M51.5 96v5M55 97v6M58.5 96v5" color={PALETTE.skinLight} width={3.2} />
      <BabyHead x={30} y={59} angle={-62} scale={0.92} expression="unresponsive" />
      <QuestionBadge x={70} y={28} scale={1.1} />
    </Scene>
  );
}

export function NewbornFever({ size }: IllustrationProps): ReactElement {
  return (
    <Scene size={size} tint={PALETTE.roseTint}>
      <Baby x={54} y={47} scale={0.92} pose="relaxed" expression="crying" complexion="feverish">
        <Drop x={28} y={-10} scale={0.42} color={PALETTE.water} />
        <Drop x={-31} y={-2} scale={0.42} color={PALETTE.water} />
      </Baby>
      <Waves x={55} y={15} scale={0.8} color={PALETTE.red} />
      <Thermometer x={98} y={82} angle={4} />
    </Scene>
  );
}

export function NewbornColdBody({ size }: IllustrationProps): ReactElement {
  return (
    <Scene size={size} tint={PALETTE.sky}>
      <Baby x={51} y={41} scale={0.98} pose="huddled" expression="refusing" hasBonnet>
        <Stroke d="M-4 13.5q4-3.5 8 0" color={PALETTE.water} width={3} />
      </Baby>
      <Tremor x={18} y={68} angle={-90} scale={1.25} color={PALETTE.navy} />
      <Tremor x={79} y={94} angle={110} scale={0.85} color={PALETTE.navy} />
      <Tremor x={82} y={30} angle={65} scale={0.85} color={PALETTE.navy} />
      <Thermometer x={99} y={80} angle={4} scale={0.92} isCold />
    </Scene>
  );
}

export function NewbornJaundice({ size }: IllustrationProps): ReactElement {
  return (
    <Scene size={size} tint={PALETTE.plumTint}>
      <SwaddledBaby
        x={58}
        y={50}
        angle={-10}
        scale={1.42}
        expression="awake"
        complexion="jaundiced"
      />
    </Scene>
  );
}

function YellowPalmAndSole(placement: Placement): ReactElement {
  return (
    <Group {...placement}>
      <Group x={34} y={21} angle={20}>
        <Stroke
          d="M-5-6l-2-8M-1-7v-9M3-7l2-8M7-4l4-7M-7 1l-6-4"
          color={PALETTE.skinLight}
          width={4.6}
        />
        <Stroke
          d="M-7-7Q1-10 8-5C10 4 5 9-1 9c-5 0-9-4-9-9z"
          color={PALETTE.skinLight}
          fill={PALETTE.yellow}
          width={2.5}
        />
        <Stroke d="M-5-2q4 1 4 7M-2-4q4 2 7 1" color={PALETTE.jaundicedSkin} width={1} />
      </Group>
      <Group x={21} y={68} angle={15}>
        <Stroke
          d="M8-13h.1M4.5-16h.1M0-17.5h.1M-5.5-17.5v2"
          color={PALETTE.skinLight}
          width={5.2}
        />
        <Stroke
          d="M9-8c-2-8-18-9-18 0 0 5 3 7 2 12-1 10 13 10 13 1 0-5 4-8 3-13z"
          color={PALETTE.skinLight}
          fill={PALETTE.yellow}
          width={2.5}
        />
      </Group>
    </Group>
  );
}

export function NewbornYellowPalms({ size }: IllustrationProps): ReactElement {
  return (
    <Scene size={size} tint={PALETTE.blueTint}>
      <Baby x={60} y={31} pose="relaxed" expression="awake">
        <YellowPalmAndSole />
        <YellowPalmAndSole isMirrored />
      </Baby>
    </Scene>
  );
}
