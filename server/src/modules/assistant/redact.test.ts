import { expect, it } from 'vitest';

import { redactIdentifiers } from './redact.ts';

const IDENTIFIERS = { displayName: 'Ama (Aïcha)', cardCodes: ['ACDE3467FGHJ'] };

it.each([
  '+228 90 12 34 56',
  '0022890123456',
  '90.12.34.56',
  '(+225) 07-01-02-03-04',
  '90\u00a012\u00a034\u00a056',
  'Afi.K+1@example.org',
  'afi @ example.org',
  'AMA',
  'Aïcha',
  'aicha',
  'ama228',
  'ACDE 3467 FGHJ',
  'acde3467fghj',
])('removes "%s"', (identifier) => {
  expect(redactIdentifiers(`Voilà ${identifier} merci`, IDENTIFIERS)).toBe('Voilà [removed] merci');
});

it.each(['ma maman mange des amandes', 'règles le 12/03/2027', 'cycles de 28, 30, 27, 29 jours'])(
  'keeps "%s"',
  (text) => {
    expect(redactIdentifiers(text, IDENTIFIERS)).toBe(text);
  },
);

it('changes nothing for a member without a nickname or a card', () => {
  expect(redactIdentifiers('Bébé tète', { displayName: '', cardCodes: [] })).toBe('Bébé tète');
});
