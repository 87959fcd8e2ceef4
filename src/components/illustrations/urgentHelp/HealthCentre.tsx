import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { IllustrationProps } from '@/components/illustrations/Canvas';

import { PALETTE } from './parts/palette';
import { Stroke } from './parts/primitives';
import { Scene } from './parts/Scene';
import { CrossBadge } from './parts/symbols';

export function HealthCentre({ size }: IllustrationProps): ReactElement {
  return (
    <Scene size={size} tint={PALETTE.mint}>
      <Path
        d="M14 90C4 80 4 70 8 62c7 8 9 18 6 28zM106 90c-3-10-1-20 6-28 4 8 4 18-6 28z"
        fill={PALETTE.leaf}
      />
      <Path d="M0 88h120v32H0z" fill={PALETTE.straw} />
      <Path d="M21 50h78v40H21zM50 90h20l14 30H36z" fill={PALETTE.white} />
      <Path d="M21 82h78v8H21z" fill={PALETTE.ochre} />
      <Stroke
        d="M27 36h66l12 18H15z"
        color={PALETTE.terracotta}
        fill={PALETTE.terracotta}
        width={3}
      />
      <Stroke d="M32 39l-7 13M40 39l-4 13M88 39l7 13M80 39l4 13" color={PALETTE.clay} />
      <Path
        d="M50 90V72a10 10 0 0 1 20 0v18zM28 63h15v13H28zM77 63h15v13H77z"
        fill={PALETTE.teal}
      />
      <Stroke d="M35.5 63v13M84.5 63v13" color={PALETTE.white} width={1.5} />
      <CrossBadge x={60} y={34} scale={1.55} />
      <Stroke d="M60 114V97m-7 7 7-7 7 7" color={PALETTE.red} width={4} />
    </Scene>
  );
}
