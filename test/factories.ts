import { addDays } from '@/lib/dates';
import { putRecords } from '@/lib/sync/records';

export function buildCycleEntry(startDate = '2027-03-01', fields = {}) {
  return {
    id: crypto.randomUUID(),
    startDate,
    endDate: addDays(startDate, 4),
    flow: 'medium',
    symptoms: [],
    ...fields,
  };
}

/** Returns entries separated by `cycleLengths`, the last of which starts on `lastStartDate`. */
export function buildCycleHistory(cycleLengths, lastStartDate = '2027-03-01') {
  const startDates = [lastStartDate];
  for (const cycleLength of [...cycleLengths].reverse()) {
    startDates.unshift(addDays(startDates[0], -cycleLength));
  }
  return startDates.map((startDate) => buildCycleEntry(startDate));
}

/** Builds a RecordSnapshot from `{ type: [entity, ...] }`. */
export function buildSnapshot(entitiesByType = {}) {
  const records = Object.entries(entitiesByType).flatMap(([type, entities]) =>
    entities.map(({ id = crypto.randomUUID(), ...data }) => ({
      type,
      id,
      data,
      updatedAt: '2027-03-01T00:00:00.000Z',
      mutationId: '',
      syncState: 'synced',
    })),
  );
  return putRecords(new Map(), records);
}
