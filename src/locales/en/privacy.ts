import type * as fr from '../fr/privacy';

export const privacy: typeof fr.privacy = {
  pin: {
    header: 'PIN',
    enter: 'Enter your PIN',
    reason: 'To check that it is really you.',
    choose: {
      title: 'Choose 4 digits',
      message: 'Avoid your year of birth and the phone’s own code.',
    },
    repeat: { title: 'Once more', message: 'Type the same PIN to confirm it.' },
    guessable: 'That PIN is too easy to guess. Choose another one.',
    mismatch: 'The two PINs are different. Start again.',
    progress_one: '{{count}} of {{total}} digits',
    progress_other: '{{count}} of {{total}} digits',
    deleteDigit: 'Delete the last digit',
    waitSeconds: 'Too many tries. Try again in {{seconds}} s.',
    waitMinutes: 'Too many tries. Try again in {{minutes}} min.',
    waitHours: 'Too many tries. Try again in {{hours}} h.',
  },
  offer: {
    title: 'Do you share this phone?',
    message: 'A 4-digit PIN keeps your data private.',
    facts: {
      lock: {
        title: 'Karité locks itself',
        text: 'You enter the PIN when the app starts, and after 5 minutes away.',
      },
      sim: {
        title: 'The SIM card is not enough',
        text: 'The PIN is also needed to open your account anywhere else.',
      },
      memory: {
        title: 'Remember it well',
        text: 'Nobody can recover it. Without it, your data stays locked.',
      },
    },
    accept: 'Choose my PIN',
    decline: 'Later',
  },
  lock: {
    otherPerson: 'Someone else',
    biometricKey: 'Unlock with fingerprint or face',
    biometricPrompt: 'Unlock Karité',
    biometricFailure: 'That did not work. Use your PIN.',
  },
  forgotten: {
    action: 'Forgot your PIN?',
    header: 'Forgotten PIN',
    title: 'Nobody can recover it',
    lossTitle: 'What you lose',
    retry: 'Try again',
    confirm: 'Yes, continue',
    guest: {
      message:
        'That is what protects this space. Without the PIN, you can only erase it and start again.',
      loss: 'Everything recorded in this space. There is no copy of it.',
      action: 'Erase all and start again',
      warning:
        'This whole space will be lost for good. If it is not yours, choose “Someone else” instead.',
    },
    member: {
      message: 'To start afresh, sign in again, then choose “I do not have this PIN”.',
      loss: 'The account and all its data are deleted 30 days later. Until then, the right PIN brings everything back.',
      action: 'End the session',
      warning:
        'Nothing is erased yet. To come back, you will need a connection, a code by SMS or email, and the PIN.',
    },
    pro: {
      message: 'Ask the Karité team to remove your PIN, then sign in again.',
      loss: 'Only your access, until the team answers. Your data is kept.',
      action: 'End the session',
      warning: 'You can sign in again once the team has removed your PIN.',
    },
  },
  deletion: {
    pending: {
      title: 'Request not sent yet',
      text: 'Your data is erased here. To delete the account too, keep the app and open it when you have a connection.',
    },
    sent: {
      title: 'The account is deleted',
      text: 'Your data is erased here. Our server erases the rest within 30 days.',
    },
    refused: {
      title: 'The account is not deleted',
      text: 'The session had ended when the request was sent. Sign in again, then ask once more.',
    },
  },
};

export const privacyErrors: typeof fr.privacyErrors = {
  account_deleted: 'This account has been deleted.',
  identifier_taken: 'Another account already uses this number or email.',
  pin_incorrect: 'That is not the right PIN.',
  pin_required: 'Your account has a PIN. Confirm it in “Me”, then “PIN”.',
  pin_reset_needs_operator: 'This account cannot be reset. Ask the Karité team to remove the PIN.',
  pin_throttled: 'Too many PIN tries. Try again in {{minutes}} min.',
};
