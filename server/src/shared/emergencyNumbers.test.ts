import { describe, expect, it } from 'vitest';

import { EMERGENCY_PURPOSES, listEmergencyNumbers } from './emergencyNumbers.ts';

describe('listEmergencyNumbers', () => {
  it.each([
    ['BJ', { rescue: '118', police: '117', violence: '114', child: '138' }],
    ['BF', { rescue: '18', samu: '15', police: '17', violence: '80 00 12 87', child: '116' }],
    ['CI', { rescue: '180', samu: '185', police: '170', violence: '1308', child: '116' }],
    ['TG', { rescue: '118', police: '117', violence: '1014', child: '1011' }],
  ] as const)('returns the numbers of %s', (country, expectedNumbers) => {
    const numbers = listEmergencyNumbers(country, EMERGENCY_PURPOSES);

    expect(
      Object.fromEntries(numbers.map(({ service, phoneNumber }) => [service, phoneNumber])),
    ).toEqual(expectedNumbers);
  });

  it('returns only the requested purposes, in their order', () => {
    const numbers = listEmergencyNumbers('CI', ['child', 'medical']);

    expect(numbers.map(({ service }) => service)).toEqual(['child', 'rescue', 'samu']);
  });
});
