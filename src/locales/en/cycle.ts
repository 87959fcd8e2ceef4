import type * as fr from '../fr/cycle';

export const cycle: typeof fr.cycle = {
  logPeriod: 'Log my period',
  editPeriod: 'Update this period',
  estimate: 'estimate',
  notContraception: 'This tracker is not contraception.',
  ring: {
    periodIn: 'Period in',
    around: 'around {{date}}',
    period: 'Period',
    day: 'Day {{day}}',
    nextAround: 'next one around {{date}}',
    expected: 'Period expected',
    today: 'today',
    expectedOn: 'Expected {{date}}',
    daysLate_one: '{{count}} day late',
    daysLate_other: '{{count}} days late',
    fertileToday: 'Probably a fertile day',
  },
  noPrediction: {
    noEntries: {
      title: 'Start tracking your cycle or pregnancy',
      message: 'One date is enough, even without signal.',
    },
    noEntriesUnder15: {
      title: 'Start tracking your cycle',
      message: 'Log the first day of your period to know when it will come back.',
    },
    pregnant: {
      title: 'Predictions are paused',
      message:
        'There are no periods during pregnancy. If you bleed, go to the health centre right away.',
    },
    afterPregnancy: {
      title: 'Predictions are paused',
      message: 'They will start again when you log your next period.',
    },
    lastPeriodTooOld: {
      title: 'No prediction for now',
      message:
        'Your last logged period is more than 90 days old. Log the latest one. If it has not come back, talk to a health worker.',
    },
  },
  advice: {
    book: 'Talk to a health worker',
    late: {
      title: 'A week late or more',
      message: 'It happens. If you have had sex, take a pregnancy test or ask for advice.',
    },
    lateUnder15: {
      title: 'A week late or more',
      message:
        'In the first years, periods are often irregular. A health worker can answer you without judging.',
    },
    long: {
      title: 'Your cycles are long',
      message:
        'They last more than 45 days. Predictions allow for it, but a consultation is a good idea.',
    },
    short: {
      title: 'Your cycles are short',
      message:
        'They last less than 21 days. Predictions allow for it, but a consultation is a good idea.',
    },
  },
  missedEntry: {
    title: 'A period not logged?',
    message:
      'A long time passed between your periods of {{start}} and {{end}}. This gap does not count in predictions.',
    add: 'Add that period',
    dismiss: 'No, nothing is missing',
  },
  calendar: {
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    notContraception:
      'Pregnancy is possible on other days too. This calendar is not contraception.',
  },
  marks: {
    logged: { legend: 'Period', description: 'period' },
    predicted: { legend: 'Expected', description: 'expected period' },
    fertile: { legend: 'Fertile', description: 'fertile day' },
    ovulation: { legend: 'Ovulation', description: 'fertile day, ovulation' },
  },
  hygiene: { title: 'Period hygiene', subtitle: 'Read it even without signal' },
  flows: { light: 'Light', medium: 'Medium', heavy: 'Heavy' },
  symptoms: {
    cramps: 'Cramps',
    headache: 'Headache',
    backPain: 'Back pain',
    fatigue: 'Tiredness',
    nausea: 'Nausea',
    tenderBreasts: 'Tender breasts',
    moodChanges: 'Mood changes',
    acne: 'Pimples',
  },
  form: {
    title: 'My period',
    startDate: 'First day',
    endDate: 'Last day',
    noEndHint: 'Not over yet? You can add this later.',
    longPeriodHint: '{{count}} days. Beyond 8 days, talk to a health worker.',
    clearEndDate: 'It is not over yet',
    flow: 'Bleeding',
    heavyFlowHint: 'If your pad or cloth is soaked within a few hours, talk to a health worker.',
    symptoms: 'How you feel',
    delete: 'Delete this period',
    deleted: 'Period deleted.',
    errors: {
      futureStart: 'The first day cannot be in the future.',
      endBeforeStart: 'The last day cannot be before the first day.',
      tooLong:
        'That is more than 20 days. Check the dates. If you bleed for this long, go to the health centre.',
      overlap: 'A period is already logged on these dates. Tap it in the calendar to edit it.',
    },
  },
  extension: {
    title: 'The same period?',
    message:
      'Your last period started on {{date}}, only a few days earlier. Bleeding sometimes stops, then starts again.',
    extend: 'Yes, it is the same one',
    keepSeparate: 'No, it is a new period',
  },
  history: {
    title: 'My history',
    subtitle: 'Your cycles, month by month',
    nextPeriod: 'Next period',
    expectedPeriod: 'Expected period',
    likelyRange: 'Between {{start}} and {{end}}',
    cycleLength: 'Cycle of about {{count}} days',
    chartTitle: 'Length of your cycles, in days',
    chartEmpty: 'The chart will appear once you have logged two periods.',
    excludedHint: 'Dashed: an unusual gap, which does not count in predictions.',
    loggedPeriods: 'Logged periods',
    noEndDate: 'End not logged',
    empty: {
      title: 'Nothing logged yet',
      message: 'Your periods and the length of your cycles will show here.',
    },
  },
  settings: {
    title: 'Cycle settings',
    cycleLength: 'Usual cycle length',
    cycleLengthHint: 'From the first day of one period to the first day of the next.',
    periodLength: 'Usual period length',
    explanation:
      'These lengths apply at first. After that, Karité works from your last three cycles.',
    remindPeriod: 'Period reminder',
    remindPeriodHint: '2 days before, at 8:00',
    remindFertile: 'Fertile days reminder',
    remindFertileHint: 'On the first day, at 8:00',
  },
};
