import type { ReactElement } from 'react';
import { Circle, Ellipse, Path, Rect } from 'react-native-svg';

import type { IllustrationProps } from '@/components/illustrations/Canvas';
import { Arm, Hand } from '@/components/illustrations/urgentHelp/parts/Arm';
import { ADULT_EXPRESSIONS } from '@/components/illustrations/urgentHelp/parts/expressions';
import { Face } from '@/components/illustrations/urgentHelp/parts/Face';
import { PALETTE } from '@/components/illustrations/urgentHelp/parts/palette';
import { Group, Stroke } from '@/components/illustrations/urgentHelp/parts/primitives';
import { Scene } from '@/components/illustrations/urgentHelp/parts/Scene';
import { Clock, Drop, Heart } from '@/components/illustrations/urgentHelp/parts/symbols';
import { WomanBust } from '@/components/illustrations/urgentHelp/parts/Woman';

/** A medicine bottle that carries the red ribbon of HIV campaigns. */
export function HivProphylaxis({ size }: IllustrationProps): ReactElement {
  return (
    <Scene size={size} tint={PALETTE.mintTint}>
      <Rect x="26" y="32" width="54" height="70" rx="11" fill={PALETTE.ochre} />
      <Rect x="32" y="18" width="42" height="16" rx="4" fill={PALETTE.teal} />
      <Stroke d="M41 23v6M49 23v6M57 23v6M65 23v6" color={PALETTE.leaf} />
      <Path d="M26 44h54v48H26z" fill={PALETTE.white} />
      <Stroke d="M42 85l16-22c7-15-17-15-10 0l16 22" color={PALETTE.red} width={5.5} />
      <Stroke d="M86 92l12-16" color={PALETTE.white} width={14} />
      <Path d="M86.4 79.8l6-8a7 7 0 0 1 11.2 8.4l-6 8z" fill={PALETTE.terracotta} />
    </Scene>
  );
}

/** It shows no crossed-out pregnant woman, which on medicine boxes means "unsafe in pregnancy". */
export function EmergencyContraception({ size }: IllustrationProps): ReactElement {
  return (
    <Scene size={size} tint={PALETTE.roseTint}>
      <Stroke d="M76 56h28l-4 38H80z" color={PALETTE.white} fill={PALETTE.white} width={4} />
      <Path d="M78 67q6-3 12 0t12 0l-3 26H81z" fill={PALETTE.sky} />
      <Group x={40} y={92} angle={4} scale={2.5}>
        <Arm elbow={[0, 16]} wrist={[0, 0]} />
        <Stroke d="M-3-3l6-6" color={PALETTE.white} width={5.6} />
        <Path d="M-1.6-7.6l3-3a2.26 2.26 0 0 1 3.2 3.2l-3 3z" fill={PALETTE.rose} />
      </Group>
      <Clock x={72} y={29} scale={1.2} />
    </Scene>
  );
}

export function RapidTest({ size }: IllustrationProps): ReactElement {
  return (
    <Scene size={size} tint={PALETTE.blueTint}>
      <Group x={44} y={60} angle={-12}>
        <Path d="M-13-32h26v62a13 13 0 0 1-26 0z" fill={PALETTE.white} />
        <Path d="M-9-2H9v32a9 9 0 0 1-18 0z" fill={PALETTE.red} />
        <Rect x="-16" y="-42" width="32" height="14" rx="4" fill={PALETTE.teal} />
        <Stroke d="M-8-19h7M-8-11h7" color={PALETTE.leaf} />
      </Group>
      <Stroke d="M89 76l10 16" color={PALETTE.terracotta} width={9} />
      <Circle
        cx="79"
        cy="57"
        r="20"
        fill={PALETTE.white}
        stroke={PALETTE.ochre}
        strokeWidth="5.5"
      />
      <Drop x={79} y={61} scale={0.85} color={PALETTE.red} />
    </Scene>
  );
}

/** A health worker with her hand on a woman's shoulder. */
export function Support({ size }: IllustrationProps): ReactElement {
  return (
    <Scene size={size} tint={PALETTE.sandTint}>
      <Group x={82} y={52} scale={0.8} angle={-6}>
        <Path d="M-42 90c0-46 8-62 42-62s42 16 42 62z" fill={PALETTE.rose} />
        <Path d="M-8 14H8v15L0 41l-8-12z" fill={PALETTE.skinShade} />
        <Circle cy="-30" r="10" fill={PALETTE.ink} />
        <Ellipse rx="20" ry="22" fill={PALETTE.skin} />
        <Path
          d="M-21 0c-3-18 7-26 21-26S24-18 21 0C18-9 11-14 0-15-11-14-18-9-21 0z"
          fill={PALETTE.ink}
        />
        <Face features={ADULT_EXPRESSIONS.attentive} />
        <Stroke d="M13 32q9 9 6 20" color={PALETTE.ink} width={2.4} />
        <Circle cx="18" cy="55" r="4.6" fill={PALETTE.white} stroke={PALETTE.ink} strokeWidth="2" />
      </Group>
      <WomanBust x={44} y={65} scale={0.78} headAngle={14} expression="solemn">
        <Hand x={-36} y={33} angle={140} scale={1.15} />
      </WomanBust>
      <Heart x={58} y={19} />
    </Scene>
  );
}
