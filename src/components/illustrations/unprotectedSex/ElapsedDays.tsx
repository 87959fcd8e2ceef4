import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';

import type { IllustrationProps } from '@/components/illustrations/Canvas';
import { PALETTE } from '@/components/illustrations/urgentHelp/parts/palette';
import {
  Group,
  Stroke,
  type Placement,
} from '@/components/illustrations/urgentHelp/parts/primitives';
import { Scene } from '@/components/illustrations/urgentHelp/parts/Scene';
import { QuestionBadge } from '@/components/illustrations/urgentHelp/parts/symbols';

const SUN_RADIUS = 20;
const LAYOUT_RADIUS = 52;

function Sun(placement: Placement): ReactElement {
  return (
    <Group {...placement}>
      <Circle r="10" fill={PALETTE.ochre} />
      <Stroke
        d="M0-14v-3M0 14v3M-14 0h-3M14 0h3M10-10l2-2M-10-10l-2-2M10 10l2 2M-10 10l-2 2"
        color={PALETTE.terracotta}
        width={2.8}
      />
    </Group>
  );
}

/** Lays `sunCount` suns on a ring, each as large as it can be without overlapping its neighbours. */
function SunRing({ sunCount }: { sunCount: number }): ReactElement {
  if (sunCount === 1) {
    return <Sun scale={2.2} />;
  }
  const ringRadius = LAYOUT_RADIUS / (1 + Math.sin(Math.PI / sunCount));
  const scale = (LAYOUT_RADIUS - ringRadius) / SUN_RADIUS;
  return (
    <>
      {Array.from({ length: sunCount }, (_, index) => (
        <Group key={index} angle={(360 * index) / sunCount}>
          <Sun y={-ringRadius} scale={scale} />
        </Group>
      ))}
    </>
  );
}

/** One sun per day, or a question mark when `dayCount` is null. */
export function ElapsedDays({
  size,
  dayCount,
}: IllustrationProps & { dayCount: number | null }): ReactElement {
  return (
    <Scene size={size} tint={PALETTE.blueTint}>
      <Group x={60} y={60}>
        {dayCount === null ? <QuestionBadge scale={2.6} /> : <SunRing sunCount={dayCount} />}
      </Group>
    </Scene>
  );
}
