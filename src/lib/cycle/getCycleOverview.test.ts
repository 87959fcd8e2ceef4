import { buildCycleEntry, buildSnapshot } from '@test/factories';

import { getCycleOverview } from './getCycleOverview';

it('pauses predictions after the birth of a child that has no pregnancy record', () => {
  const records = buildSnapshot({
    cycleEntry: [buildCycleEntry('2026-05-20')],
    child: [{ birthDate: '2027-03-01' }],
  });

  expect(getCycleOverview(records, '2027-03-22').noPredictionReason).toBe('afterPregnancy');
});
