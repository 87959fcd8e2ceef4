import type { ReactElement, ReactNode } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';

import { ADULT_EXPRESSIONS } from './expressions';
import { Face } from './Face';
import { PALETTE } from './palette';
import { Group, Stroke, type Placement } from './primitives';

// The origin of every part in this file is the centre of the face.

interface HeadProps extends Placement {
  expression: keyof typeof ADULT_EXPRESSIONS;
  complexion?: 'feverish' | 'swollen';
}

export function WomanHead({ expression, complexion, ...placement }: HeadProps): ReactElement {
  return (
    <Group {...placement}>
      <Stroke d="M-19.5 3h39" color={PALETTE.skinShade} width={7} />
      <Circle cx="-21" cy="10" r="4" fill="none" stroke={PALETTE.ochre} strokeWidth="2" />
      <Circle cx="21" cy="10" r="4" fill="none" stroke={PALETTE.ochre} strokeWidth="2" />
      <Ellipse rx="20" ry="22" fill={PALETTE.skin} />
      {complexion === 'swollen' && (
        <>
          <Path d="M-20-8C-31 6-28 26 0 26S31 6 20-8z" fill={PALETTE.skin} />
          <Stroke d="M-16 12h.1M16 12h.1" color={PALETTE.blush} width={13} />
          <Stroke d="M-13 6q4 2.5 8-.5M13 6q-4 2.5-8-.5" color={PALETTE.skinShade} width={1.2} />
        </>
      )}
      <Path
        d="M-21 0C-28-12-25-33-4-36 16-38 28-22 21 0 19-8 13-13 3-15-8-14-18-9-21 0z"
        fill={PALETTE.ochre}
      />
      <Path
        d="M-14-32c-6-8-14-10-22-6 2 8 8 12 16 13-6-1-13 2-16 8 6 3 13 2 18-3z"
        fill={PALETTE.terracotta}
      />
      <Stroke
        d="M-22-12C-13-22 3-26 19-23M-18-24c7-6 16-8 26-8M4-17c6-1 12 0 17 4"
        color={PALETTE.terracotta}
      />
      <Face
        features={ADULT_EXPRESSIONS[expression]}
        cheekColor={complexion === 'feverish' ? PALETTE.flush : undefined}
      />
    </Group>
  );
}

/** `flowers` and `seeds` are paths of dots. */
export function WaxPrint({ flowers, seeds }: { flowers: string; seeds: string }): ReactElement {
  return (
    <>
      <Stroke d={flowers} color={PALETTE.ochre} width={8} />
      <Stroke d={flowers} color={PALETTE.terracotta} width={3.2} />
      <Stroke d={seeds} color={PALETTE.mint} width={3} />
    </>
  );
}

interface FigureProps extends HeadProps {
  headAngle?: number;
  /** Drawn over the figure, in its coordinates. */
  children?: ReactNode;
}

function Figure({
  clothes,
  expression,
  complexion,
  headAngle = 0,
  children,
  ...placement
}: FigureProps & { clothes: ReactNode }): ReactElement {
  return (
    <Group {...placement}>
      <Path d="M-7 14H7v10q1 4 7 5L8 42H-8l-6-13q6-1 7-5z" fill={PALETTE.skinShade} />
      {clothes}
      <Group y={18} angle={headAngle}>
        <WomanHead y={-18} expression={expression} complexion={complexion} />
      </Group>
      {children}
    </Group>
  );
}

const BUST_CLOTHES = (
  <>
    <Path d="M-40 90c-1-34-1-51 17-58v58zM40 90c1-34 1-51-17-58v58z" fill={PALETTE.terracotta} />
    <Path
      d="M-12 28c4 11 20 11 24 0l12 4c2 16 5 36 4 58h-56c-1-22 2-42 4-58z"
      fill={PALETTE.teal}
    />
    <WaxPrint
      flowers="M-17 43h.1M17 43h.1M0 53h.1M-18 65h.1M18 65h.1M0 75h.1"
      seeds="M0 43h.1M-13 54h.1M13 54h.1M0 64h.1"
    />
  </>
);

/** Head and shoulders, from the front. It does not show whether she is pregnant. */
export function WomanBust(props: FigureProps): ReactElement {
  return <Figure {...props} clothes={BUST_CLOTHES} />;
}

const PREGNANT_BLOUSE = (
  <>
    <Path
      d="M-12 27c5 9 16 9 21 0 10 3 17 12 16 24 18 4 27 17 24 30-3 14-18 21-34 20l-43-5c-1-8 0-14 2-21 2-10-1-20-1-30 0-10 6-16 15-18z"
      fill={PALETTE.teal}
    />
    <WaxPrint
      flowers="M13 44h.1M-6 54h.1M34 66h.1M13 69h.1M-16 84h.1M27 89h.1M3 91h.1"
      seeds="M0 42h.1M14 57h.1M-4 71h.1M24 77h.1M41 79h.1M-19 68h.1"
    />
  </>
);

const BLOUSE = (
  <>
    <Path
      d="M-11 27c5 10 17 10 22 0 10 2 15 8 15 18 0 10-5 17-4 25l6 18q-28 7-56 0l6-18c1-8-4-15-4-25 0-10 5-16 15-18z"
      fill={PALETTE.teal}
    />
    <WaxPrint
      flowers="M-11 46h.1M11 46h.1M0 62h.1M-14 79h.1M14 79h.1"
      seeds="M0 44h.1M-14 62h.1M14 62h.1M0 80h.1"
    />
  </>
);

/** The wrapper is pale so that a stain on it is visible without color vision. */
const WRAPPER_AND_LEGS = (
  <>
    <Stroke d="M-15 130v21l-8 3M15 130v21l8 3" color={PALETTE.skin} width={10} />
    <Path d="M-26 84h52q6 24 4 54h-60q-2-30 4-54z" fill={PALETTE.white} />
    <Stroke d="M-29 136h58" color={PALETTE.ochre} width={5} />
  </>
);

/** From head to feet (y = 159), without arms: each scene poses them as children. */
export function StandingWoman({
  isPregnant,
  ...figure
}: FigureProps & { isPregnant?: boolean }): ReactElement {
  return (
    <Figure
      {...figure}
      clothes={
        <>
          {WRAPPER_AND_LEGS}
          {isPregnant ? PREGNANT_BLOUSE : BLOUSE}
        </>
      }
    />
  );
}
