import type * as fr from '../fr/visits';

export const visits: typeof fr.visits = {
  kinds: {
    prenatal: {
      name: 'Prenatal visit',
      title: 'My visits',
      next: 'Next visit',
      upcoming: 'to plan',
      showAll: 'See all visits',
      lateStart:
        'It is never too late to start. At your first visit, the early tests will be done too.',
      footnote: 'Eight visits are advised. If your midwife gives other dates, follow those.',
    },
    postnatal: {
      name: 'Visit after the birth',
      title: 'After the birth',
      next: 'Next visit',
      upcoming: 'coming up',
      showAll: 'See all visits',
      lateStart: 'Have you and your baby not seen a health worker yet? Go as soon as you can.',
      footnote: 'Four visits are advised, for you and your baby, even if all is well.',
    },
    vaccination: {
      name: 'Vaccination',
      title: 'Vaccinations',
      next: 'Next vaccination',
      upcoming: 'coming up',
      showAll: 'See all vaccinations',
      lateStart:
        'Is a vaccine missing? Most can still be given. Show the booklet at the health centre.',
      footnote:
        'These dates are suggestions: follow those in the child’s health booklet. In some districts, the malaria vaccine adds visits.',
    },
  },
  additional: 'Other visit',
  add: 'Add another visit',
  progress: '{{doneCount}} of {{totalCount}}',
  markDone: 'Mark as done',
  markedDone: 'Visit marked as done',
  catchUpReminder: 'Missed a vaccination?',
  bookletDecides: 'Follow the health booklet’s dates.',
  checkBooklet: 'Some past vaccinations are not recorded. Check the health booklet.',
  elapsed: { title: 'Any earlier visits?', subtitle: 'Add them from your booklet.' },
  status: {
    done: 'done',
    today: 'today',
    planned_one: 'tomorrow',
    planned_other: 'in {{count}} days',
    unconfirmed: 'to confirm',
    due: 'to do',
  },
  dates: {
    planned: '{{day}} at {{time}}',
    target: 'Around {{day}}',
    deadline: 'Before {{day}}',
    due: 'As soon as you can',
  },
  form: {
    description: 'At this visit',
    date: 'Date',
    time: 'Time',
    remindersOn: 'A reminder 24 hours before, then 2 hours before.',
    remindersOff: 'Visit reminders are off in your settings.',
    done: 'This visit is done',
    place: 'Place (optional)',
    placePlaceholder: 'Name of the health centre',
    note: 'Note (optional)',
    notePlaceholder: 'A question to ask, advice you were given…',
    delete: 'Delete this visit',
    deleted: 'Visit deleted',
    errors: {
      beforeStart: 'Choose a date from {{date}} onwards.',
      doneInFuture: 'This date has not come yet, so the visit cannot be marked as done.',
      tooFar: 'This date is too far away. Check the month and the year.',
    },
  },
  contacts: {
    prenatalWeek12: {
      title: 'Visit 1',
      description:
        'By 12 weeks. Blood group, anaemia, urine, and tests for HIV, syphilis and hepatitis B. Iron, folic acid, a bed net and the tetanus vaccine.',
    },
    prenatalWeek20: {
      title: 'Visit 2',
      description: 'At 20 weeks. An ultrasound scan, due before 24 weeks, and malaria prevention.',
    },
    prenatalWeek26: {
      title: 'Visit 3',
      description: 'At 26 weeks. Anaemia and urine checks, and malaria prevention.',
    },
    prenatalWeek30: {
      title: 'Visit 4',
      description: 'At 30 weeks. Blood pressure, the baby’s growth and malaria prevention.',
    },
    prenatalWeek34: {
      title: 'Visit 5',
      description: 'At 34 weeks. Blood pressure and urine. You plan the birth with the midwife.',
    },
    prenatalWeek36: {
      title: 'Visit 6',
      description: 'At 36 weeks. Checks for anaemia and of the baby’s position.',
    },
    prenatalWeek38: {
      title: 'Visit 7',
      description:
        'At 38 weeks. Blood pressure and the baby’s heart. You learn the signs of labour.',
    },
    prenatalWeek40: {
      title: 'Visit 8',
      description:
        'At 40 weeks. A last check. If the baby is not born, come back at 41\u00a0weeks.',
    },
    postnatalDay1: {
      title: 'Visit 1',
      description:
        'Within 24 hours. Your bleeding and blood pressure. Your baby’s breathing, warmth and feeding.',
    },
    postnatalDay3: {
      title: 'Visit 2',
      description:
        '2 to 3 days after the birth. Your baby’s cord, skin colour and feeding. Your bleeding and temperature.',
    },
    postnatalWeek1: {
      title: 'Visit 3',
      description:
        '7 to 14 days after the birth. Your baby’s weight, breastfeeding, your healing and your mood.',
    },
    postnatalWeek6: {
      title: 'Visit 4',
      description: 'At 6 weeks. A check for you and your baby. You can talk about contraception.',
    },
    vaccinationBirth: {
      title: 'At birth',
      description: 'The first vaccines, at the maternity ward or in the days after.',
    },
    vaccinationWeek6: {
      title: 'At 6 weeks',
      description: 'The first of three visits. Bring your baby’s booklet.',
    },
    vaccinationWeek10: {
      title: 'At 10 weeks',
      description: 'The second of the three visits. Ask for the date of the next one.',
    },
    vaccinationWeek14: {
      title: 'At 14 weeks',
      description: 'The last of the three visits. Ask whether any dose is missing.',
    },
    vaccinationMonth2: {
      title: 'At 2 months',
      description: 'The first of three visits. Bring your baby’s booklet.',
    },
    vaccinationMonth3: {
      title: 'At 3 months',
      description: 'The second of the three visits. Ask for the date of the next one.',
    },
    vaccinationMonth4: {
      title: 'At 4 months',
      description: 'The last of the three visits. Ask whether any dose is missing.',
    },
    vaccinationMonth9: {
      title: 'At 9 months',
      description: 'New vaccines. Have your baby weighed too.',
    },
    vaccinationMonth15: {
      title: 'At 15 months',
      description: 'The vaccines of the second year. Ask whether any are missing.',
    },
  },
};
