import type * as fr from '../fr/unprotectedSex';

export const unprotectedSex: typeof fr.unprotectedSex = {
  title: 'After sex',
  planTitle: 'What to do',
  link: {
    title: 'After unprotected or forced sex',
    detail: 'There is help. Every hour counts.',
  },
  question: 'When was it?',
  reassurance: 'Whatever happened, you deserve help, without judgment.',
  nothingStored: 'Your answer is not saved or sent.',
  answers: {
    within24Hours: { title: 'Less than a day ago', detail: 'Under 24 hours' },
    within72Hours: { title: '1 to 3 days ago', detail: 'Between 24 and 72 hours' },
    within120Hours: { title: '4 or 5 days ago', detail: 'Between 72 and 120 hours' },
    over120Hours: { title: 'More than 5 days ago', detail: 'Even long ago' },
    unknown: { title: 'I don’t know', detail: 'Or it happened more than once' },
  },
  destinations: {
    hivProphylaxis: {
      title: 'Go to a health centre or hospital now',
      message:
        'Do not wait for an appointment, even at night. If it is hard to say, show this screen.',
    },
    emergencyContraception: {
      title: 'Go to a pharmacy or health centre now',
      message:
        'Do not wait for an appointment. Say which day it was: it matters for choosing the method.',
    },
    testing: {
      title: 'Go to a health centre today',
      message: 'It is never too late to get tested, get care and talk about it.',
    },
  },
  availability: {
    available: 'Still possible',
    expiring: 'Possible, but hurry',
    unknown: 'May still be possible',
    expired: 'The time limit has passed',
  },
  treatments: {
    hivProphylaxis: {
      title: 'Prevent HIV',
      message:
        'At the health centre, ask for emergency HIV medicine (PEP). The sooner it starts, the better it protects: within 24 hours is best.',
      expiredMessage:
        'After this time, the emergency medicine is no longer offered. This does not mean that you have HIV: only a test can tell, and HIV can be treated.',
      timeLimit: 'No later than 72 hours (3 days) after sex',
    },
    emergencyContraception: {
      title: 'Prevent pregnancy',
      message:
        'Ask for emergency contraception (the “morning-after pill”) at a pharmacy or health centre. The sooner it is taken, the better it works. It is not an abortion.',
      expiredMessage:
        'This does not mean that you are pregnant. A midwife can go over it with you and answer your questions.',
      timeLimit: 'No later than 120 hours (5 days) after sex',
    },
  },
  testing: {
    title: 'Get tested',
    message:
      'Ask for a test for HIV and other infections, even with no signs. You will be told when to repeat it. If your period is late, take a pregnancy test.',
  },
  support: {
    title: 'If it was forced, it is not your fault',
    message:
      'You can ask for care without going to the police. Talk to someone you trust, or call one of these numbers. If you are hurt or in danger, call right away.',
  },
};
