import { createI18n } from '../i18n';
import { formatPosition, formatSize } from './formatMedia';

it.each([
  ['fr', 60_084, '61\u00a0Ko'],
  ['fr', 999_999, '1\u00a0Mo'],
  ['fr', 2_410_000, '2,5\u00a0Mo'],
  ['en', 2_410_000, '2.5\u00a0MB'],
])('formats in %s a size of %d bytes as %s', (language, sizeBytes, expected) => {
  expect(formatSize(createI18n(language).t, sizeBytes)).toBe(expected);
});

it.each([
  [0, '0:00'],
  [59.9, '0:59'],
  [3725, '62:05'],
])('formats position %d as %s', (positionSec, expected) => {
  expect(formatPosition(positionSec)).toBe(expected);
});
