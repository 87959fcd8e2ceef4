import { describe, expect, it } from 'vitest';

import { getPinDelayMs, isGuessablePin } from './pin.ts';
import { DAY_MS, HOUR_MS, SECOND_MS } from './time.ts';

describe('getPinDelayMs', () => {
  it.each([
    [4, 0],
    [5, 30 * SECOND_MS],
    [9, HOUR_MS],
    [11, DAY_MS],
    [500, DAY_MS],
  ])('after %i failures returns %i ms', (failureCount, expectedDelayMs) => {
    expect(getPinDelayMs(failureCount)).toBe(expectedDelayMs);
  });
});

describe('isGuessablePin', () => {
  it.each([
    ['0000', true],
    ['1234', true],
    ['9876', true],
    ['0012', false],
    ['7391', false],
  ])('for %s returns %s', (pin, expected) => {
    expect(isGuessablePin(pin)).toBe(expected);
  });
});
