import { planCare } from './planCare';

describe('planCare', () => {
  it.each([
    ['within24Hours', 'available', 'available'],
    ['within72Hours', 'expiring', 'available'],
    ['within120Hours', 'expired', 'expiring'],
    ['over120Hours', 'expired', 'expired'],
    ['unknown', 'unknown', 'unknown'],
  ] as const)(
    'for %s rates HIV prophylaxis %s and emergency contraception %s',
    (elapsedTime, prophylaxis, contraception) => {
      const { possibleOptions, expiredOptions } = planCare(elapsedTime);

      expect([...possibleOptions, ...expiredOptions]).toEqual(
        expect.arrayContaining([
          { treatment: 'hivProphylaxis', availability: prophylaxis },
          { treatment: 'emergencyContraception', availability: contraception },
        ]),
      );
    },
  );

  it.each([
    ['within24Hours', 'hivProphylaxis'],
    ['within72Hours', 'hivProphylaxis'],
    ['within120Hours', 'emergencyContraception'],
    ['over120Hours', 'testing'],
    ['unknown', 'hivProphylaxis'],
  ] as const)('for %s gives priority to %s', (elapsedTime, expectedPriority) => {
    expect(planCare(elapsedTime).priority).toBe(expectedPriority);
  });

  it('rules nothing out when the time is unknown', () => {
    expect(planCare('unknown').expiredOptions).toEqual([]);
  });
});
