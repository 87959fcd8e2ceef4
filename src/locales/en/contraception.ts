import type * as fr from '../fr/contraception';

export const contraception: typeof fr.contraception = {
  title: 'My contraception',
  choose: 'Choose my method',
  change: 'Change method',
  stop: 'I no longer use it',
  stopped: 'Method removed, reminders stopped.',
  book: 'Ask a health worker',
  missedPill: 'Missed one?',
  stiNote: 'Only condoms also protect against STIs\u00a0and\u00a0HIV.',
  fertileWindowHidden:
    'Your contraception contains hormones, which change your cycle, so fertile days cannot be predicted.',
  empty: {
    title: 'A reminder at the right time',
    message: 'Tell us your method. Karité discreetly reminds you when to take it or renew it.',
  },
  pregnant: {
    title: 'Paused during pregnancy',
    message: 'You can already choose a method for afterwards, with a health worker.',
  },
  methods: {
    pill: {
      name: 'Pill',
      advice: 'Read the leaflet, ask for advice and use a condom in the meantime.',
    },
    injection: {
      name: 'Injection',
      advice: 'It protects you as long as each injection is given on time.',
    },
    implant: {
      name: 'Implant',
      advice: 'It protects you for several years. A health worker can remove it whenever you want.',
    },
    copperIud: {
      name: 'Copper IUD',
      advice:
        'It protects you for several years, without hormones. A health worker can remove it whenever you want.',
    },
    hormonalIud: {
      name: 'Hormonal IUD',
      advice: 'It protects you for several years. Periods often become lighter.',
    },
    condom: {
      name: 'Condom',
      advice: 'Use a new one each time you have sex. There is no reminder to set.',
    },
  },
  form: {
    title: 'My method',
    renewalDate: 'Renewal date',
    renewalHint: 'This is the date your health worker gave you, often written in your booklet.',
    errors: {
      required: 'Enter the date your health worker gave you.',
      tooFar: 'That date is too far ahead for this method. Check your booklet.',
    },
  },
  daily: {
    reminder: 'Daily reminder',
    enable: 'Remind me every day',
    off: 'Off',
    offer: 'Turn on a daily reminder',
    time: 'Reminder time',
    timeHint: 'Choose a time when you have the phone with you.',
    pill: { title: 'My pill', question: 'Taken today?', taken: 'Taken today, well done!' },
    supplement: {
      title: 'Iron and folic acid',
      question: 'Taken today?',
      taken: 'Taken today, well done!',
    },
  },
  renewal: {
    reminder: 'Contraception to renew',
    dueOn: 'Renew on {{date}}',
    reminderHint: 'A reminder 7 days before, then the day before',
    done: 'Enter the next date',
    soon: {
      title: 'Contraception to renew',
      message: 'Go to the health centre by {{date}} at the latest.',
    },
    overdue: {
      title: 'The renewal date has passed',
      message:
        'It was {{date}}. You may no longer be protected: use a condom and go to the health centre as soon as you can.',
    },
  },
};
