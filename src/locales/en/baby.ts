import type * as fr from '../fr/baby';

export const baby: typeof fr.baby = {
  unnamed: 'Baby',
  numbered: 'Baby {{birthOrder}}',
  nameList: '{{first}} and {{last}}',
  children: 'My children',
  firstDay: 'Welcome!',
  birthDate: 'Born on\n{{date}}',
  open: 'Open the baby tracker',
  postnatalHistory: 'My visits after the birth',
  learn: 'Advice for you and your baby',
  edit: 'Change name or date',
  addAnother: 'Add another child',
  prompt: { title: 'Is your baby already born?', subtitle: 'Follow visits and vaccines.' },
  empty: {
    title: 'You and your baby',
    message: 'Visits, vaccines and the signs to watch for, even without signal.',
    action: 'Add my baby',
  },
  dangerSigns: { newborn: 'For baby', mother: 'For me' },
  fertility: {
    title: 'Spacing births',
    message:
      'You can get pregnant again before your period comes back, even while breastfeeding. Some contraceptives do not affect breastfeeding.',
    book: 'Talk to a health worker',
  },
  form: {
    addTitle: 'Add a child',
    editTitle: 'The birth',
    count: 'How many babies?',
    babies_one: '{{count}} baby',
    babies_other: '{{count}} babies',
    name: 'First name (optional)',
    numberedName: 'Name of baby {{birthOrder}} (optional)',
    namePlaceholder: 'Now or later',
    country: 'Country for vaccinations',
    countryHint: 'The suggested dates differ from one country to another.',
    endsPregnancy: 'Saving this birth will end the tracking of your pregnancy.',
    errors: {
      missing: 'Choose the day of the birth.',
      future: 'This date has not come yet.',
      beforePregnancy: 'This date is before the start of the pregnancy.',
      tooOld: 'This is for children up to 5 years old. Check the year.',
    },
  },
  deletion: {
    action: 'Stop tracking {{name}}',
    question: 'Stop tracking {{name}}?',
    message: 'The reminders will stop. The visits and their notes will be erased for good.',
    confirm: 'Yes, stop',
  },
};
