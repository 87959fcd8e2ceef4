import { CARD_CODE_PATTERN } from '@shared/cardCode';
import { randomBytes } from 'node:crypto';

import { findCardCodeError, formatCardCode, generateCardCode } from './cardCode';

it('generates valid codes', () => {
  const codes = Array.from({ length: 200 }, () => generateCardCode({ generateBytes: randomBytes }));

  expect(codes.filter((code) => !CARD_CODE_PATTERN.test(code))).toEqual([]);
});

it('discards the bytes that would bias a code', () => {
  const generateBytes = jest
    .fn()
    .mockReturnValueOnce(new Uint8Array(12).fill(242))
    .mockReturnValueOnce(new Uint8Array(12).fill(241));

  expect(generateCardCode({ generateBytes })).toBe('YYYYYYYYYYYY');
});

it('formats a code in groups of four', () => {
  expect(formatCardCode('K7MP4XTA9HRW')).toBe('K7MP 4XTA 9HRW');
});

it.each(['k7mp4xta9hrw', ' K7MP 4XTA\u00a09HRW\n', 'K7MP-4XTA–9HRW', 'K7M.P4X/TA9,HRW'])(
  'accepts the input %j',
  (input) => {
    expect(findCardCodeError(input)).toBeUndefined();
  },
);

it.each([
  [' - ', { reason: 'empty' }],
  ['K7MP 4XTA', { reason: 'wrongLength', length: 8 }],
  ['K7MP 4XTA 9HRWW', { reason: 'wrongLength', length: 13 }],
  ['K7MP 4XTA 9HRo', { reason: 'invalidCharacter', character: 'O' }],
  ['K7MP🙂', { reason: 'invalidCharacter', character: '🙂' }],
])('rejects the input %j with %j', (input, expectedError) => {
  expect(findCardCodeError(input)).toEqual(expectedError);
});
