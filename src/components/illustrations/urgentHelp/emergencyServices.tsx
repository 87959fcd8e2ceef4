import type { ReactElement } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';

import type { IllustrationProps } from '@/components/illustrations/Canvas';

import { Arm } from './parts/Arm';
import { ADULT_EXPRESSIONS } from './parts/expressions';
import { Face } from './parts/Face';
import { PALETTE } from './parts/palette';
import { Group, Stroke } from './parts/primitives';
import { Scene } from './parts/Scene';
import { CrossBadge, Heart } from './parts/symbols';
import { WomanBust } from './parts/Woman';

function Van({ color, stripeColor }: { color: string; stripeColor: string }): ReactElement {
  const wheels = 'M36 87h.1M86 87h.1';
  return (
    <>
      <Stroke d="M66 40v-6" color={PALETTE.water} width={11} />
      <Stroke d="M66 22v-6M55 26l-4-4M77 26l4-4" color={PALETTE.water} width={3} />
      <Stroke d="M18 42h64l12 19 10 4v19H18z" color={color} fill={color} width={7} />
      <Path d="M14.5 72h93v6h-93z" fill={stripeColor} />
      <Stroke d="M70 47h10l9 14H70z" color={PALETTE.sky} fill={PALETTE.sky} />
      <CrossBadge x={41} y={56} />
      <Stroke d={wheels} color={PALETTE.ink} width={20} />
      <Stroke d={wheels} color={PALETTE.white} width={8} />
    </>
  );
}

export function RescueVan({ size }: IllustrationProps): ReactElement {
  return (
    <Scene size={size} tint={PALETTE.sandTint}>
      <Van color={PALETTE.red} stripeColor={PALETTE.yellow} />
    </Scene>
  );
}

export function Ambulance({ size }: IllustrationProps): ReactElement {
  return (
    <Scene size={size} tint={PALETTE.mint}>
      <Van color={PALETTE.white} stripeColor={PALETTE.red} />
    </Scene>
  );
}

export function PoliceOfficer({ size }: IllustrationProps): ReactElement {
  return (
    <Scene size={size} tint={PALETTE.blueTint}>
      <Group x={60} y={58} scale={1.1}>
        <Path d="M-40 60c0-24 12-32 40-32s40 8 40 32z" fill={PALETTE.navy} />
        <Path d="M-8 14H8v15L0 39l-8-10z" fill={PALETTE.skinShade} />
        <Stroke d="M-30 36l12-4M30 36l-12-4M17 45v2" color={PALETTE.ochre} width={5} />
        <Ellipse rx="20" ry="22" fill={PALETTE.skin} />
        <Face features={ADULT_EXPRESSIONS.attentive} />
        <Path d="M-21-16l-8-13Q0-50 29-29l-8 13z" fill={PALETTE.navy} />
        <Path d="M-21-20h42l2 8Q0-4-23-12z" fill={PALETTE.ink} />
        <Circle cy="-28" r="5.5" fill={PALETTE.ochre} />
      </Group>
    </Scene>
  );
}

export function StopGesture({ size }: IllustrationProps): ReactElement {
  return (
    <Scene size={size} tint={PALETTE.plumTint}>
      <WomanBust x={42} y={56} scale={0.92} expression="worried" />
      <Circle cx="89" cy="68" r="26" fill={PALETTE.white} stroke={PALETTE.red} strokeWidth="4" />
      <Group x={90} y={86} scale={1.7}>
        <Arm elbow={[-2, 24]} wrist={[0, 0]} isMirrored />
      </Group>
    </Scene>
  );
}

export function Child({ size }: IllustrationProps): ReactElement {
  return (
    <Scene size={size} tint={PALETTE.mintTint}>
      <Path d="M26 124c0-30 10-42 34-42s34 12 34 42z" fill={PALETTE.ochre} />
      <Stroke d="M33 30h.1M87 30h.1" color={PALETTE.ink} width={25} />
      <Stroke d="M36 40l8-8M84 40l-8-8" color={PALETTE.rose} width={6} />
      <Group x={60} y={59} scale={1.3}>
        <Stroke d="M-20 4h40" color={PALETTE.skinLight} width={8} />
        <Circle r="21" fill={PALETTE.skinLight} />
        <Path d="M-21-2c-2-29 44-29 42 0Q14-14 0-15-14-14-21-2z" fill={PALETTE.ink} />
        <Face features={ADULT_EXPRESSIONS.attentive} cheekColor={PALETTE.blush} lineWidth={1.4} />
      </Group>
      <Heart x={60} y={104} />
    </Scene>
  );
}
