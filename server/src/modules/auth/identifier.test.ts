import { expect, it } from 'vitest';

import { parseIdentifier } from './identifier.ts';

it.each([
  ['90123456', 'TG', '+22890123456'],
  [' 90 12 34 56 ', 'TG', '+22890123456'],
  ['90.12.34.56', 'TG', '+22890123456'],
  ['90-12-34-56', 'TG', '+22890123456'],
  ['+228 90 12 34 56', 'BJ', '+22890123456'],
  ['(+228) 90 12 34 56', 'TG', '+22890123456'],
  ['00228 90123456', 'BF', '+22890123456'],
  ['22890123456', 'TG', '+22890123456'],
  ['\u202a+228\u202f90\u00a012 34 56\u202c', 'TG', '+22890123456'],
  ['07 12 34 56', 'BF', '+22607123456'],
  ['07 01 23 45 67', 'CI', '+2250701234567'],
  ['01 97 12 34 56', 'BJ', '+2290197123456'],
  ['97 12 34 56', 'BJ', '+2290197123456'],
  ['+229 97123456', 'TG', '+2290197123456'],
  ['  Afi.K@Example.ORG ', 'TG', 'afi.k@example.org'],
])('normalizes %j in %s to %s', (input, country, expected) => {
  expect(parseIdentifier(input, country).value).toBe(expected);
});

it.each([
  ['01 23 45 67', 'CI', 'phone_needs_ten_digits'],
  ['27 21 23 45 67', 'CI', 'phone_invalid'],
  ['901234', 'TG', 'phone_invalid'],
  ['', 'TG', 'phone_invalid'],
  ['+33 6 12 34 56 78', 'TG', 'phone_country_unsupported'],
  ['afi@example', 'TG', 'email_invalid'],
  ['afi@example.org\r\nBcc: other@example.org', 'TG', 'email_invalid'],
])('rejects %j in %s with %s', (input, country, code) => {
  expect(() => parseIdentifier(input, country)).toThrow(expect.objectContaining({ code }));
});
