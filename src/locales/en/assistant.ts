import type * as fr from '../fr/assistant';

export const assistant: typeof fr.assistant = {
  title: 'Assistant',
  disclaimer: 'The assistant does not replace a health worker or emergency care.',
  intro: {
    title: 'Ask your question',
    message: 'An automatic assistant answers at any hour. There is no need to give your name.',
  },
  signIn: 'With an account, you can ask questions at any hour and come back to the answers.',
  input: 'Your question',
  waiting: 'The assistant is looking for an answer',
  offline: 'You are offline. Emergency guidance works without a network.',
  queued: 'Your question will wait here until the network is back.',
  doNotWait: 'If you feel unwell, go to the health centre without waiting.',
  historyFailed: 'The conversation could not be updated.',
  refresh: 'Refresh',
  replyKinds: {
    library: 'From the library',
    model: 'Written by an AI',
    doseReferral: 'Ask a health worker',
    noAnswer: 'I do not know',
    greeting: 'Here to help',
    emergency: 'Emergency',
  },
  readArticle: 'Read the article: {{title}}',
  book: 'Book a consultation',
  afterEmergency:
    'Your message alerts nobody. Once the danger has passed, a health worker can follow up.',
  clear: {
    action: 'Clear the conversation',
    title: 'Clear the conversation?',
    message:
      'Your questions and the answers will be deleted from this phone and your account, for good.',
    confirm: 'Yes, clear it all',
    done: 'Conversation cleared.',
    doneOnPhone:
      'Cleared from this phone. It will be cleared from your account when the network is back.',
  },
  suggestions: {
    firstPeriod: 'When does the first period come?',
    puberty: 'What changes for girls at puberty?',
    periodPain: 'How can I ease period pain?',
    consent: 'Do I have the right to say no?',
    latePeriod: 'What if my period is late?',
    condom: 'How do I put on a condom?',
    contraception: 'Which contraception should I choose?',
    emergencyContraception: 'What is emergency contraception?',
    infection: 'What are the signs of an STI?',
    fertileDays: 'When are my fertile days?',
    cervicalCancer: 'How can I prevent cervical cancer?',
    pregnancyFood: 'What should I eat in pregnancy?',
    prenatalVisits: 'When are the prenatal visits?',
    nausea: 'How can I ease nausea?',
    malaria: 'How can I avoid malaria?',
    breastfeeding: 'How can I make enough milk?',
    cordCare: 'How do I care for the cord?',
    vaccines: 'When are my baby’s vaccines?',
    lowMood: 'Why do I feel sad after the birth?',
    grief: 'How do I live with this grief?',
    help: 'Where can I find help?',
  },
};

export const assistantErrors: typeof fr.assistantErrors = {};
