import { createDateFormatter } from './dateFormatter';

const NOW = new Date('2027-03-22T09:00:00Z');

it.each([
  ['fr', '2027-03-22T20:00:00Z', 'aujourd’hui à 20 h'],
  ['fr', '2027-03-23T10:30:00Z', 'demain à 10 h 30'],
  ['fr', '2027-04-01T08:00:00Z', 'jeudi 1er avril à 8 h'],
  ['fr', '2028-01-05T08:05:00Z', '5 janvier 2028 à 8 h 05'],
  ['en', '2027-03-21T23:59:00Z', 'yesterday at 23:59'],
  ['en', '2027-03-20T08:00:00Z', 'Saturday 20 March at 8:00'],
])('in %s formats %s as "%s"', (language, instant, expectedText) => {
  expect(
    createDateFormatter(language).formatRelativeDateTime(instant, NOW).replaceAll('\u00a0', ' '),
  ).toBe(expectedText);
});
