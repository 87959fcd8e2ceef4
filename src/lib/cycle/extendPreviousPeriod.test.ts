import { buildCycleEntry } from '@test/factories';

import { extendPreviousPeriod } from './extendPreviousPeriod';

const PREVIOUS = buildCycleEntry('2026-10-13', { endDate: '2026-10-14', symptoms: ['cramps'] });

it('joins a start 10 days after the previous one, with the symptoms of both', () => {
  const draft = buildCycleEntry('2026-10-23', { endDate: '2026-10-24', symptoms: ['fatigue'] });

  expect(extendPreviousPeriod(draft, [PREVIOUS])).toEqual({
    ...PREVIOUS,
    endDate: '2026-10-24',
    symptoms: ['cramps', 'fatigue'],
  });
});

it('does not join a start 11 days after the previous one', () => {
  expect(extendPreviousPeriod(buildCycleEntry('2026-10-24'), [PREVIOUS])).toBeNull();
});

it('does not make a period of more than 20 days', () => {
  expect(
    extendPreviousPeriod(buildCycleEntry('2026-10-22', { endDate: '2026-11-05' }), [PREVIOUS]),
  ).toBeNull();
});
