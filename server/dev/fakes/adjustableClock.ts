import { addMilliseconds, systemClock, type Clock } from '../../src/shared/time.ts';

export interface AdjustableClock extends Clock {
  setTime(time: Date | string): void;
  advanceBy(durationMs: number): void;
}

/** A clock at an adjustable offset from `baseClock`. */
export function createAdjustableClock(baseClock: Clock = systemClock): AdjustableClock {
  let offsetMs = 0;
  return {
    now: () => addMilliseconds(baseClock.now(), offsetMs),
    setTime(time) {
      offsetMs = new Date(time).getTime() - baseClock.now().getTime();
    },
    advanceBy(durationMs) {
      offsetMs += durationMs;
    },
  };
}

/** A clock that moves only through `setTime` and `advanceBy`. */
export function createFrozenClock(time: string): AdjustableClock {
  return createAdjustableClock({ now: () => new Date(time) });
}
