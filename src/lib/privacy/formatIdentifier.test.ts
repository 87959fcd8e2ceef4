import { formatIdentifier } from './formatIdentifier';

it.each([
  ['+22890123456', '+228 90 12 34 56'],
  ['+2290190123456', '+229 01 90 12 34 56'],
  ['afi2011@example.org', 'afi2011@example.org'],
])('formats %s as %s', (identifier, expected) => {
  expect(formatIdentifier(identifier)).toBe(expected.replaceAll(' ', '\u00a0'));
});
