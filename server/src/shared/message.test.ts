import { expect, it } from 'vitest';

import { normalizeMessageText } from './message.ts';

it.each([
  ['  Bonjour\n', 'Bonjour'],
  ['a\0b', 'ab'],
  ['mal \ud83d', 'mal'],
  ['mal 😟', 'mal 😟'],
])('normalizes %j to %j', (text, expected) => {
  expect(normalizeMessageText(text)).toBe(expected);
});
