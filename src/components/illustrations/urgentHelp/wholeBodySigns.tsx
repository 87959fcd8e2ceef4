import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import type { IllustrationProps } from '@/components/illustrations/Canvas';

import { Arm } from './parts/Arm';
import { PALETTE } from './parts/palette';
import { Stroke } from './parts/primitives';
import { Scene } from './parts/Scene';
import { Drop, PainBolt, PainSpot, Star, Thermometer, Tremor, Waves } from './parts/symbols';
import { StandingWoman, WaxPrint, WomanHead } from './parts/Woman';

export function Convulsions({ size }: IllustrationProps): ReactElement {
  return (
    <Scene size={size} tint={PALETTE.blueTint}>
      <Path d="M0 68h120v52H0z" fill={PALETTE.straw} />
      <StandingWoman x={29} y={61} angle={-80} scale={0.53} headAngle={25} expression="pained">
        <Arm shoulder={[22, 39]} elbow={[46, 52]} wrist={[58, 34]} wristAngle={50} />
        <Arm shoulder={[-22, 39]} elbow={[-44, 52]} wrist={[-42, 76]} wristAngle={50} />
      </StandingWoman>
      <Tremor x={32} y={31} angle={-25} color={PALETTE.red} />
      <Tremor x={90} y={43} angle={15} scale={1.2} color={PALETTE.red} />
      <Tremor x={27} y={87} angle={205} color={PALETTE.red} />
      <Tremor x={86} y={100} angle={165} color={PALETTE.red} />
    </Scene>
  );
}

export function Fainting({ size }: IllustrationProps): ReactElement {
  return (
    <Scene size={size} tint={PALETTE.plumTint}>
      <Path d="M0 98h120v22H0z" fill={PALETTE.straw} />
      <StandingWoman x={35} y={46} angle={-42} scale={0.5} headAngle={-18} expression="exhausted">
        <Arm shoulder={[-22, 39]} elbow={[-36, 60]} wrist={[-44, 76]} wristAngle={15} />
        <Arm shoulder={[22, 39]} elbow={[46, 50]} wrist={[66, 46]} wristAngle={50} />
      </StandingWoman>
      <Star x={29} y={22} angle={-15} scale={0.8} />
      <Star x={45} y={15} angle={15} scale={1.1} />
      <Star x={61} y={21} scale={0.8} />
      <Stroke d="M84 52q9 5 13 15M93 46q9 6 13 16" color={PALETTE.plum} width={2.4} />
      <Stroke d="M24 66q-5 10-2 22m-6-6 6 7 5-8" color={PALETTE.red} width={3.4} />
    </Scene>
  );
}

export function FeverWithWeakness({ size }: IllustrationProps): ReactElement {
  return (
    <Scene size={size} tint={PALETTE.roseTint}>
      <Path d="M0 94h120v26H0z" fill={PALETTE.straw} />
      <Rect x="6" y="76" width="52" height="21" rx="10" fill={PALETTE.white} />
      <WomanHead x={37} y={67} angle={-42} scale={0.85} expression="weak" complexion="feverish" />
      <Path d="M48 98c-2-12 4-26 16-28 14-2 20 5 32 3s22 2 28 8v17z" fill={PALETTE.teal} />
      <WaxPrint flowers="M66 79h.1M88 82h.1M108 82h.1" seeds="M56 91h.1M77 78h.1M99 89h.1" />
      <Stroke d="M48 96c-1-11 4-22 14-25" color={PALETTE.leaf} width={6} />
      <Drop x={56} y={58} scale={0.4} color={PALETTE.water} />
      <Waves x={44} y={29} scale={1.1} color={PALETTE.red} />
      <Thermometer x={82} y={57} angle={14} scale={0.92} />
    </Scene>
  );
}

export function CalfPain({ size }: IllustrationProps): ReactElement {
  return (
    <Scene size={size} tint={PALETTE.mintTint}>
      <Path
        d="M32 24h20c3 14 4 24 1 38-2 10-5 18-4 30 1 6-2 8-6 8H20c-5 0-5-5 0-7l15-7c2-18-3-36-3-62z"
        fill={PALETTE.skinShade}
      />
      <Path
        d="M50 24h25c0 10 9 18 9 32 0 16-12 26-12 42 2 8-1 11-7 11H37c-6 0-6-6-1-8l19-9c3-20-6-44-5-68z"
        fill={PALETTE.skinLight}
      />
      <Stroke d="M37 105v3M41.5 104v4" color={PALETTE.skinShade} width={1.2} />
      <Stroke d="M56 90q8 3 16 1" color={PALETTE.ochre} width={3} />
      <Path d="M26 0h58l2 28q-30 7-62 0z" fill={PALETTE.teal} />
      <WaxPrint flowers="M37 19h.1M56 11h.1M74 19h.1" seeds="M55 24h.1M42 8h.1M70 7h.1" />
      <PainSpot x={71} y={57} />
      <PainBolt x={88} y={48} angle={48} />
      <PainBolt x={88} y={64} angle={98} />
    </Scene>
  );
}
