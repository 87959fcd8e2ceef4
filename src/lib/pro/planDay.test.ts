import { buildBooking } from '@test/bookingFactories';

import { planDay } from './planDay';

const NOW = new Date('2027-03-23T10:25:00Z');

function buildTodayBooking(time: string, fields = {}) {
  return buildBooking({ start: `2027-03-23T${time}:00Z`, ...fields });
}

it('leads with every open room, soonest first', () => {
  const next = buildTodayBooking('10:30');
  const running = buildTodayBooking('10:15');

  expect(planDay([next, buildTodayBooking('11:00'), running], NOW).current).toEqual([
    running,
    next,
  ]);
});

it("leads with today's next consultation when no room is open", () => {
  const [next, later] = [buildTodayBooking('11:00'), buildTodayBooking('15:00')];

  expect(planDay([later, next], NOW)).toMatchObject({ current: [next], laterToday: [later] });
});

it('keeps a consultation that runs long past its end', () => {
  const joinedAt = '2027-03-23T08:00:00Z';
  const running = buildTodayBooking('08:00', { memberJoinedAt: joinedAt, proJoinedAt: joinedAt });

  expect(planDay([running], NOW).current).toEqual([running]);
});

it.each([
  ['confirmed', 1],
  ['done', 1],
  ['no_show', 1],
  ['requested', 0],
  ['declined', 0],
  ['cancelled', 0],
])("counts a %s booking as %i of today's consultations", (state, expectedCount) => {
  expect(planDay([buildTodayBooking('10:30', { state })], NOW).todayCount).toBe(expectedCount);
});

it('lists tomorrow apart from today', () => {
  const booking = buildBooking({ start: '2027-03-24T09:00:00Z' });

  expect(planDay([booking], NOW)).toMatchObject({ todayCount: 0, nextDays: [booking] });
});
