import { buildAnnouncement } from '@test/learnFactories';
import { buildEndedPregnancy } from '@test/pregnancyFactories';

import { listAnnouncements, planDeliveries } from './announcements';

const NOW = '2027-03-22T09:00:00.000Z';

function planAt(time, announcements, previousDeliveries = [], pendingIds = []) {
  return planDeliveries(announcements, {
    previousDeliveries,
    pendingIds,
    now: new Date(time),
    generateUuid: () => crypto.randomUUID(),
  });
}

function buildAnnouncements(count) {
  return Array.from({ length: count }, (_, index) => buildAnnouncement({ id: `item-${index}` }));
}

describe('listAnnouncements', () => {
  it.each([
    ['a subscribed topic', {}, {}, 1],
    ['another topic', { topic: 'rights' }, {}, 0],
    ['another age band', { ageBands: ['25+'] }, {}, 0],
    ['14 days of age', { publishedAt: '2027-03-08T09:00:00.000Z' }, {}, 0],
    ['a baby topic under 15', { topic: 'baby' }, { ageBand: '<15' }, 0],
    [
      'a baby topic after a loss',
      { topic: 'baby' },
      { pregnancies: [buildEndedPregnancy('loss')] },
      0,
    ],
    [
      'a baby topic after a birth',
      { topic: 'baby' },
      { pregnancies: [buildEndedPregnancy('birth')] },
      1,
    ],
  ])('filters an announcement with %s', (_name, fields, audience, expectedCount) => {
    const announcements = listAnnouncements([buildAnnouncement(fields)], {
      audience: { ageBand: '20-24', pregnancies: [], ...audience },
      topics: ['sti', 'baby'],
      now: new Date(NOW),
    });

    expect(announcements).toHaveLength(expectedCount);
  });
});

describe('planDeliveries', () => {
  it.each([
    ['2027-03-22T03:00:00Z', '2027-03-22T08:00:00.000Z'],
    ['2027-03-22T12:00:00Z', '2027-03-22T12:01:00.000Z'],
    ['2027-03-22T18:59:00Z', '2027-03-23T08:00:00.000Z'],
    ['2027-03-10T12:00:00Z', '2027-03-22T08:00:00.000Z'],
  ])('plans an announcement of 22 March, fetched at %s, for %s', (time, fireAt) => {
    expect(planAt(time, [buildAnnouncement()]).pending).toMatchObject([{ fireAt }]);
  });

  it('leaves an hour between two notifications', () => {
    expect(planAt(NOW, buildAnnouncements(2)).pending).toMatchObject([
      { fireAt: '2027-03-22T09:01:00.000Z' },
      { fireAt: '2027-03-22T10:01:00.000Z' },
    ]);
  });

  it('keeps at most 8 pending', () => {
    expect(planAt(NOW, buildAnnouncements(12)).pending).toHaveLength(8);
  });

  it.each(['2027-03-23T09:00:00Z', '2027-03-21T09:00:00Z'])(
    'does not repeat a shown announcement when the clock reads %s',
    (time) => {
      const { pending } = planAt(NOW, [buildAnnouncement()]);

      expect(planAt(time, [buildAnnouncement()], pending).pending).toEqual([]);
    },
  );

  it('moves a pending notification when its announcement is postponed', () => {
    const [delivery] = planAt(NOW, [buildAnnouncement()]).pending;
    const postponed = buildAnnouncement({ publishedAt: '2027-04-01T00:00:00.000Z' });

    const { pending } = planAt(NOW, [postponed], [delivery], [delivery.notificationId]);

    expect(pending).toMatchObject([{ fireAt: '2027-04-01T08:00:00.000Z' }]);
  });

  it('skips an announcement that expires before the next morning', () => {
    expect(planAt('2027-04-04T22:00:00Z', [buildAnnouncement()]).pending).toEqual([]);
  });
});
