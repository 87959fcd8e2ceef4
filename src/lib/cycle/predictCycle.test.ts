import { buildCycleEntry, buildCycleHistory } from '@test/factories';

import { getNoPredictionReason, predictCycle } from './predictCycle';

function buildInput(fields = {}) {
  return {
    entries: [buildCycleEntry('2027-03-01')],
    settings: { avgCycleLength: 28, avgPeriodLength: 5 },
    today: '2027-03-10',
    ...fields,
  };
}

function predictFromCycles(cycleLengths) {
  return predictCycle(buildInput({ entries: buildCycleHistory(cycleLengths) }));
}

describe('with one entry', () => {
  it('estimates the next period and the fertile window from the defaults', () => {
    expect(predictCycle(buildInput())).toMatchObject({
      nextPeriodStart: '2027-03-29',
      ovulationDate: '2027-03-15',
      fertileWindowStart: '2027-03-10',
      fertileWindowEnd: '2027-03-16',
      isEstimate: true,
    });
  });

  it('uses an avgCycleLength of 35 as an estimate', () => {
    const settings = { avgCycleLength: 35, avgPeriodLength: 5 };

    expect(predictCycle(buildInput({ settings }))).toMatchObject({
      cycleLength: 35,
      isEstimate: true,
    });
  });
});

describe('cycle length', () => {
  it.each([
    [[30], 30],
    [[21, 45], 33],
    [[40, 27, 28, 28], 28],
    [[28, 56, 28], 28],
    [[28, 28, 28, 330], 28],
    [[30, 12, 30], 30],
    [[50, 52, 51], 51],
    [[46, 90], 68],
    [[28, 15, 20, 19], 18],
  ])('for cycles of %j days is %i', (cycleLengths, cycleLength) => {
    expect(predictFromCycles(cycleLengths)).toMatchObject({ cycleLength, isEstimate: false });
  });

  it.each([[[50]], [[20]], [[50, 91]], [[18, 50]]])(
    'falls back to the settings for gaps of %j days',
    (cycleLengths) => {
      expect(predictFromCycles(cycleLengths)).toMatchObject({ cycleLength: 28, isEstimate: true });
    },
  );

  it('ignores the order of the entries and a start logged twice', () => {
    const entries = buildCycleHistory([50, 52]);

    expect(
      predictCycle(buildInput({ entries: [...entries, entries[2]].reverse() })).cycleLength,
    ).toBe(51);
  });
});

it('counts overlapping entries from two devices as one period', () => {
  const entries = [...buildCycleHistory([50, 52]), buildCycleEntry('2027-03-02')];

  expect(predictCycle(buildInput({ entries }))).toMatchObject({
    lastPeriodStart: '2027-03-01',
    cycleLength: 51,
  });
});

describe('unusual gaps', () => {
  it('reports a possible missed entry for cycles of 28, 56 and 28 days', () => {
    expect(predictFromCycles([28, 56, 28]).missedEntryGap).toMatchObject({ dayCount: 56 });
  });

  it('reports a pattern, not a missed entry, for cycles of 50, 52 and 51 days', () => {
    expect(predictFromCycles([50, 52, 51])).toMatchObject({
      pattern: 'long',
      missedEntryGap: null,
    });
  });
});

describe('likely range', () => {
  it.each([
    [[28, 28], '2027-03-27', '2027-03-31'],
    [[25, 33, 29], '2027-03-25', '2027-04-04'],
    [[22, 28, 28, 28, 28, 28, 28], '2027-03-27', '2027-03-31'],
  ])('for cycles of %j days is %s to %s', (cycleLengths, earliestStart, latestStart) => {
    expect(predictFromCycles(cycleLengths)).toMatchObject({ earliestStart, latestStart });
  });
});

describe('a late period', () => {
  it('keeps its predicted date and projects no later fertile window', () => {
    expect(predictCycle(buildInput({ today: '2027-04-20' }))).toMatchObject({
      nextPeriodStart: '2027-03-29',
      fertileWindowEnd: '2027-03-16',
      daysLate: 22,
    });
  });

  it.each([
    ['2027-05-30', null],
    ['2027-05-31', 'lastPeriodTooOld'],
  ])('on %s gives the no-prediction reason %s', (today, expectedReason) => {
    expect(getNoPredictionReason(buildInput({ today }))).toBe(expectedReason);
  });

  it('is not predicted in July from an entry in February', () => {
    expect(
      predictCycle(buildInput({ entries: [buildCycleEntry('2027-02-03')], today: '2027-07-10' })),
    ).toBeNull();
  });
});

describe('pregnancy', () => {
  const endedPregnancy = { status: 'ended', lmpDate: '2027-03-01', endedDate: '2027-05-01' };

  it('stops predictions while active', () => {
    expect(
      predictCycle(
        buildInput({ pregnancies: [{ status: 'active', lmpDate: '2027-01-01', endedDate: null }] }),
      ),
    ).toBeNull();
  });

  it('pauses predictions until a new period', () => {
    expect(
      getNoPredictionReason(buildInput({ pregnancies: [endedPregnancy], today: '2027-05-10' })),
    ).toBe('afterPregnancy');
  });

  it('makes later predictions ignore earlier cycles', () => {
    const entries = [...buildCycleHistory([35, 35]), buildCycleEntry('2027-06-01')];

    const prediction = predictCycle(
      buildInput({ entries, pregnancies: [endedPregnancy], today: '2027-06-02' }),
    );

    expect(prediction).toMatchObject({ cycleLength: 28, isEstimate: true, missedEntryGap: null });
  });
});

it('returns null without entries', () => {
  expect(predictCycle(buildInput({ entries: [] }))).toBeNull();
});
