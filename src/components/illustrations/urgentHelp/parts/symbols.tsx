import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { PALETTE } from './palette';
import { Group, Stroke, type Placement } from './primitives';

// Each symbol keeps one meaning across all pictures.

type ColoredPlacement = Placement & { color: string };

/** The tip, at the origin, points down at what hurts. */
export function PainBolt(placement: Placement): ReactElement {
  return (
    <Group {...placement}>
      <Stroke d="M0 0l1-9h-5l4-12h8l-4 8h5z" color={PALETTE.red} fill={PALETTE.red} width={1} />
    </Group>
  );
}

export function PainSpot(placement: Placement): ReactElement {
  return (
    <Group {...placement}>
      <Circle r="14" fill={PALETTE.white} />
      <Circle r="12" fill={PALETTE.coral} />
      <Circle r="7.5" fill={PALETTE.red} />
    </Group>
  );
}

export function Drop({ color, ...placement }: ColoredPlacement): ReactElement {
  return (
    <Group {...placement}>
      <Path d="M0-18C7-9 10-4 10 0a10 10 0 0 1-20 0c0-4 3-9 10-18z" fill={color} />
      <Stroke d="M-6 0q0 4 3.5 5.5" color={PALETTE.white} width={1.8} />
    </Group>
  );
}

export function Thermometer({
  isCold,
  ...placement
}: Placement & { isCold?: boolean }): ReactElement {
  const color = isCold ? PALETTE.navy : PALETTE.red;
  return (
    <Group {...placement}>
      <Stroke
        d="M-6-7v-33a6 6 0 0 1 12 0v33A9.5 9.5 0 1 1-6-7z"
        color={color}
        fill={PALETTE.white}
      />
      <Circle r="6" fill={color} />
      <Stroke d={isCold ? 'M0 0v-11' : 'M0 0v-39'} color={color} width={5} />
      <Stroke d="M6-18H3M6-26H3M6-34H3" color={color} width={1.5} />
    </Group>
  );
}

/** Rising heat or smell. */
export function Waves({ color, ...placement }: ColoredPlacement): ReactElement {
  return (
    <Group {...placement}>
      <Stroke
        d="M-8 12q-4-5 0-10t0-10M0 10q-4-6 0-12t0-12M8 12q-4-5 0-10t0-10"
        color={color}
        width={2.8}
      />
    </Group>
  );
}

export function Tremor({ color, ...placement }: ColoredPlacement): ReactElement {
  return (
    <Group {...placement}>
      <Stroke d="M-12 3l4-4 4 4 4-4 4 4 4-4 4 4M-8-7l4 4 4-4 4 4 4-4" color={color} width={2.2} />
    </Group>
  );
}

export function Star(placement: Placement): ReactElement {
  return (
    <Group {...placement}>
      <Stroke
        d="M0-6l1.8 3.8 4.2.5-3 2.9.8 4.2L0 3.3l-3.8 2.1.8-4.2-3-2.9 4.2-.5z"
        color={PALETTE.plum}
        fill={PALETTE.plum}
        width={1.4}
      />
    </Group>
  );
}

/** Air that leaves a mouth at the origin, towards the right. */
export function Breath(placement: Placement): ReactElement {
  return (
    <Group {...placement}>
      <Stroke
        d="M0-5h15a4.5 4.5 0 1 0-4-6.5M2 0h23a4 4 0 1 0-3-6.5M0 5h14a4.5 4.5 0 1 1-4 6.5"
        color={PALETTE.navy}
        width={2.6}
      />
    </Group>
  );
}

export function Lungs(placement: Placement): ReactElement {
  return (
    <Group {...placement}>
      <Stroke
        d="M-4-8c-6-6-15 8-15 19 0 6 15 2 15-4zM4-8c6-6 15 8 15 19 0 6-15 2-15-4z"
        color={PALETTE.white}
        fill={PALETTE.coral}
      />
      <Stroke d="M0-15V-3l-10 7M0-3l10 7" color={PALETTE.red} width={3} />
    </Group>
  );
}

const EYE_PATH = 'M-17 0Q0-19 17 0 0 19-17 0z';

export function BlurredEye(placement: Placement): ReactElement {
  return (
    <Group {...placement}>
      <Circle r="24" fill={PALETTE.white} />
      <G opacity={0.25}>
        <Group x={-4} y={-4}>
          <Stroke d={EYE_PATH} color={PALETTE.plum} width={3} />
        </Group>
        <Group x={4} y={4}>
          <Stroke d={EYE_PATH} color={PALETTE.plum} width={3} />
        </Group>
      </G>
      <Stroke
        d={`${EYE_PATH}M0-10v-5M-9-7l-3-4.5M9-7l3-4.5`}
        color={PALETTE.plum}
        fill={PALETTE.white}
        width={2.4}
      />
      <Stroke
        d="M0 0a1.5 1.5 0 0 1 3 0 3.2 3.2 0 0 1-6.4 0 5 5 0 0 1 10 0 6.5 6.5 0 0 1-11 4.7"
        color={PALETTE.plum}
        width={1.9}
      />
    </Group>
  );
}

export function Clock(placement: Placement): ReactElement {
  return (
    <Group {...placement}>
      <Circle r="12" fill={PALETTE.white} stroke={PALETTE.red} strokeWidth="3" />
      <Stroke d="M0-7v7l5 3" color={PALETTE.ink} width={2.4} />
    </Group>
  );
}

export function QuestionBadge(placement: Placement): ReactElement {
  return (
    <Group {...placement}>
      <Circle r="15" fill={PALETTE.white} />
      <Stroke d="M-5.5-4.5c0-7 11-7 11 0C5.5-1 0-1 0 3M0 9h.1" color={PALETTE.red} width={3.8} />
    </Group>
  );
}

export function CrossBadge(placement: Placement): ReactElement {
  return (
    <Group {...placement}>
      <Circle r="12" fill={PALETTE.red} stroke={PALETTE.white} strokeWidth="2" />
      <Path d="M-2.5-7.5h5v5h5v5h-5v5h-5v-5h-5v-5h5z" fill={PALETTE.white} />
    </Group>
  );
}

export function Heart(placement: Placement): ReactElement {
  return (
    <Group {...placement}>
      <Path d="M0 10C-18-2-8-15 0-6 8-15 18-2 0 10z" fill={PALETTE.rose} />
    </Group>
  );
}
