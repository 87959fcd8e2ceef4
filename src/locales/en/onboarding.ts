import type * as fr from '../fr/onboarding';

export const onboarding: typeof fr.onboarding = {
  step: 'Step {{stepNumber}} of {{stepCount}}',
  welcome: {
    title: 'Your health, kept private',
    message: 'Track your cycle or pregnancy and talk to a midwife.',
    country: 'Where do you live?',
    countryRequired: 'Choose your country to continue.',
  },
  age: {
    header: 'Your age',
    title: 'Advice that fits you',
    message: 'We do not ask for your name or your date of birth.',
    question: 'How old are you?',
    required: 'Choose your age to continue.',
    under15: 'Welcome! If you can, talk to an adult you trust as well.',
  },
  consent: {
    header: 'Your consent',
    accept: 'I understand and agree',
    readNotice: 'All about my data',
    protected: {
      title: 'Your data is protected',
      text: 'Your health data is encrypted on this phone. With an account, our server keeps a copy.',
    },
    discreet: { title: 'Discreet reminders', text: 'They only say “You have a reminder”.' },
    yours: {
      title: 'You decide',
      text: 'Nothing is sold. You can erase everything whenever you want.',
    },
  },
  notice: {
    title: 'Your data',
    phone: {
      title: 'On this phone',
      text: 'Your tracking and messages are encrypted. Without an account, your tracking never leaves this phone. If other people use it, add a PIN.',
    },
    server: {
      title: 'With an account',
      text: 'Our server keeps your number or email, country, language, age group, tracking, appointments and messages. This lets you find them on another phone. The technical team that runs the server can access them. There is no advertising, and no data is sold.',
    },
    professionals: {
      title: 'What health workers see',
      text: 'For an appointment: your nickname, age group, country, language, the topic and what you tell them. Never your number or email. They see your card’s summary only if you share it.',
    },
    assistant: {
      title: 'The assistant',
      text: 'It receives your questions, country, language and age group. Your nickname, phone numbers and email addresses are removed first.',
    },
    notifications: {
      title: 'Reminders and SMS',
      text: 'They never mention your health. The details show only inside the app.',
    },
    rights: {
      title: 'Your rights',
      text: 'In “Me”, you can correct your profile, get a copy of your data or delete everything, which withdraws your consent. Your data is then erased from the phone at once, and from the server within 30 days.',
    },
    authority:
      'In your country, law {{law}} protects your data. You can complain to the data protection authority ({{authority}}).',
  },
  signIn: {
    header: 'Sign in',
    action: 'Sign in',
    required: 'You need an account',
    message:
      'With an account, you can consult a health worker and find your tracking on another phone.',
    expired: 'Your session has ended. Sign in again: your data is still on this phone.',
    phone: {
      tab: 'Phone',
      label: 'Phone number',
      hint: 'Example: {{examplePhoneNumber}}, with\u00a0or\u00a0without\u00a0{{callingCode}}',
    },
    email: { tab: 'Email', label: 'Email address', hint: 'The message does not mention health.' },
    requestCode: 'Get my code',
    guest: 'Continue without an account',
    guestHint: 'Your tracking stays on this phone.',
    guestExists:
      'This phone already has a space without an account. To add another, you need a phone number or an email address.',
  },
  code: {
    header: 'Your code',
    title: 'Check your messages',
    message: 'A code is on its way to {{identifier}}. It is valid for 10 minutes.',
    label: '6-digit code',
    submit: 'Confirm',
    resend: 'Send a new code',
    resendIn: 'You can ask for a new code in {{seconds}} s',
    resent: 'A new code is on its way.',
  },
  existingAccount: {
    title: 'This account dates from {{date}}',
    text: 'If it belongs to someone you know, they will see what you record. In that case, go back and use another number or email.',
  },
  accountPin: {
    message: 'A 4-digit PIN protects this account. It is not the code from the message.',
    unknown: 'I do not have this PIN',
  },
  reset: {
    header: 'Start again',
    title: 'Without the PIN, this account stays locked',
    message: 'Forgot the PIN, or did the number belong to someone else? You can start afresh.',
    facts: {
      loss: {
        title: 'Everything is deleted in 30 days',
        text: 'The account and its data will be gone for good. You can then create a new one.',
      },
      cancellation: {
        title: 'The right PIN cancels this',
        text: 'So does a phone that is still signed in to this account.',
      },
      meanwhile: {
        title: 'In the meantime',
        text: 'Continue without an account, or with another number or email.',
      },
    },
    confirm: 'Delete in 30 days',
    scheduled: {
      title: 'Come back after {{date}}',
      message: 'The old account will be deleted that day, and you can create your own.',
    },
  },
  accounts: {
    title: 'Who is using Karité?',
    message: 'On this phone, each person has a separate space.',
    name: 'Space {{number}}',
    add: 'Add my space',
    open: 'Find my space',
    openHint: 'If it is already on this phone.',
  },
  guestRecords: {
    title: 'Is this space yours?',
    message:
      'This phone already has a space without an account. If it is yours, add it to your account. If not, it stays separate.',
    pinMessage: 'The one you chose when you had no account.',
    adopt: 'Yes, add it to my account',
    decline: 'No, keep it separate',
  },
};

export const onboardingErrors: typeof fr.onboardingErrors = {
  email_invalid: 'Check the address. It should look like name@example.com.',
  phone_invalid: 'Check the number: we need every digit of your mobile number.',
  phone_needs_ten_digits: 'Ivorian numbers now have 10 digits. Add 01, 05 or 07 at the start.',
  phone_country_unsupported:
    'SMS goes only to Benin, Burkina Faso, Côte d’Ivoire and Togo. Use an email address.',
  code_incorrect: 'That is not the right code. Check your latest message.',
  code_expired: 'This code no longer works. Ask for a new one.',
  sms_unavailable: 'Codes cannot be sent by SMS. Use an email address.',
  account_not_found: 'No account found. Answer these questions to create yours.',
  delivery_failed: 'The code could not be sent. Try again in a moment.',
};
