import type { Country } from '@shared/profile';
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { Canvas } from './Canvas';

const SHAPES_BY_COUNTRY: Record<Country, { d: string; fill: string }[]> = {
  BJ: [
    { d: 'M0 0h30v10H0z', fill: '#FCD116' },
    { d: 'M0 10h30v10H0z', fill: '#E8112D' },
    { d: 'M0 0h12v20H0z', fill: '#008751' },
  ],
  BF: [
    { d: 'M0 0h30v10H0z', fill: '#EF2B2D' },
    { d: 'M0 10h30v10H0z', fill: '#009E49' },
    { d: 'm15 6 2.4 7.2-6.2-4.4h7.6l-6.2 4.4z', fill: '#FCD116' },
  ],
  CI: [
    { d: 'M0 0h10v20H0z', fill: '#F77F00' },
    { d: 'M10 0h10v20H10z', fill: '#F5F2EC' },
    { d: 'M20 0h10v20H20z', fill: '#009E60' },
  ],
  TG: [
    { d: 'M0 0h30v20H0z', fill: '#006A4E' },
    { d: 'M0 4h30v4H0zM0 12h30v4H0z', fill: '#FFCE00' },
    { d: 'M0 0h12v12H0z', fill: '#D21034' },
    { d: 'm6 2 2.4 7.2-6.2-4.4h7.6l-6.2 4.4z', fill: '#FFFFFF' },
  ],
};

export function Flag({ country }: { country: Country }): ReactElement {
  return (
    <Canvas size={22} viewBoxWidth={30} viewBoxHeight={20}>
      {SHAPES_BY_COUNTRY[country].map(({ d, fill }) => (
        <Path key={d} d={d} fill={fill} />
      ))}
    </Canvas>
  );
}
