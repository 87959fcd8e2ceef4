import type { ReactElement } from 'react';

import { PALETTE } from './palette';
import { Group, Stroke, type Placement } from './primitives';

type Point = readonly [x: number, y: number];

const HAND_PATH = 'M-3 0l-2-9h10L3 0zM-5-9l-1.6-7M-1.7-9l-.7-10M1.7-9l.3-11M5-9l1.3-9M3-2l7-6';

interface HandProps extends Placement {
  fingerWidth?: number;
}

/** The origin is the wrist. The fingers point up, with the thumb on the right. */
export function Hand({ fingerWidth = 3.3, ...placement }: HandProps): ReactElement {
  return (
    <Group {...placement}>
      <Stroke d={HAND_PATH} color={PALETTE.skinShade} width={fingerWidth + 0.6} />
      <Stroke
        d={HAND_PATH}
        color={PALETTE.skinLight}
        fill={PALETTE.skinLight}
        width={fingerWidth}
      />
    </Group>
  );
}

interface ArmProps {
  /** Omitted when only the forearm is in view. */
  shoulder?: Point;
  elbow: Point;
  wrist: Point;
  /** Degrees, clockwise from the line of the forearm. */
  wristAngle?: number;
  /** Puts the thumb on the other side. */
  isMirrored?: boolean;
}

/** Returns the clockwise rotation, in degrees, that turns "up" into the direction from `start` to `end`. */
function getHeading([startX, startY]: Point, [endX, endY]: Point): number {
  return Math.round((Math.atan2(endX - startX, startY - endY) * 180) / Math.PI);
}

export function Arm({
  shoulder,
  elbow,
  wrist,
  wristAngle = 0,
  isMirrored,
}: ArmProps): ReactElement {
  return (
    <>
      <Stroke
        d={`M${[shoulder ?? elbow, elbow, wrist].join(' ')}`}
        color={PALETTE.skinLight}
        width={10}
      />
      {shoulder && (
        <Group x={shoulder[0]} y={shoulder[1]} angle={getHeading(shoulder, elbow)}>
          <Stroke
            d="M-8-13H8V0A8 8 0 0 1-8 0z"
            color={PALETTE.terracotta}
            fill={PALETTE.terracotta}
          />
        </Group>
      )}
      <Group x={wrist[0]} y={wrist[1]} angle={getHeading(elbow, wrist)}>
        <Hand angle={wristAngle} isMirrored={isMirrored} />
        <Stroke d="M-4.7 2h9.4" color={PALETTE.ochre} width={3} />
      </Group>
    </>
  );
}
