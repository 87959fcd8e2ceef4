import { planSlots, type SlotDraft } from './planSlots';

/** A Monday. */
const NOW = new Date('2027-03-22T09:00:00Z');

function planDraft(fields: Partial<SlotDraft>) {
  const draft: SlotDraft = {
    kind: 'repeated',
    firstDate: '2027-03-23',
    lastDate: '2027-03-23',
    startTime: '09:00',
    endTime: '09:30',
    weekdays: [0, 1, 2, 3, 4, 5, 6],
    durationMin: 30,
    mode: 'chat',
    ...fields,
  };
  return planSlots(draft, NOW);
}

it.each([
  [
    'one slot, whatever the range fields hold',
    { kind: 'single', weekdays: [], endTime: '08:00' },
    ['03-23T09:00'],
  ],
  [
    'only the chosen weekdays, the last date included',
    { weekdays: [0, 6], lastDate: '2027-03-29' },
    ['03-28T09:00', '03-29T09:00'],
  ],
  ['only slots that fit whole', { endTime: '10:20' }, ['03-23T09:00', '03-23T09:30']],
  ['15-minute slots', { durationMin: 15 }, ['03-23T09:00', '03-23T09:15']],
  [
    "none of today's past slots",
    { firstDate: '2027-03-22', lastDate: '2027-03-22', endTime: '10:00' },
    ['03-22T09:30'],
  ],
  [
    'a slot on the last allowed day',
    { kind: 'single', firstDate: '2027-06-19', startTime: '23:30' },
    ['06-19T23:30'],
  ],
])('plans %s', (_description, fields, expectedStarts) => {
  expect(planDraft(fields).starts).toEqual(
    expectedStarts.map((start) => new Date(`2027-${start}Z`)),
  );
});

it.each([
  [{ firstDate: '2027-03-21' }, 'firstDate', 'pastDate'],
  [{ kind: 'single', firstDate: '2027-03-22' }, 'startTime', 'pastTime'],
  [{ kind: 'single', firstDate: '2027-06-20' }, 'firstDate', 'tooFarAhead'],
  [{ lastDate: '2027-06-20' }, 'lastDate', 'tooFarAhead'],
  [{ weekdays: [] }, 'weekdays', 'noWeekday'],
  [{ endTime: '09:29' }, 'endTime', 'rangeTooShort'],
  [{ endTime: '08:00' }, 'endTime', 'rangeTooShort'],
  [{ lastDate: '2027-03-22' }, 'lastDate', 'lastBeforeFirst'],
  [{ weekdays: [5] }, 'lastDate', 'noSlot'],
  [{ lastDate: '2027-06-01', endTime: '18:00' }, 'lastDate', 'tooManySlots'],
])('rejects %o on %s with %s', (fields, field, code) => {
  expect(planDraft(fields).error).toEqual({ field, code });
});
