import type * as fr from '../fr/card';

export const card: typeof fr.card = {
  title: 'My card',
  name: 'Health card',
  signIn: 'With an account, you get a card to show at the health centre, even with no signal.',
  hint: 'Show it at the health centre, even with no signal. The QR holds only your code.',
  qrCode: 'QR code of your card',
  spokenCode: 'Card code: {{characters}}',
  fields: { bloodGroup: 'Blood group', dueDate: 'Due date', lastVisitAt: 'Last visit' },
  selfReported: '{{bloodGroup}} (self-reported)',
  noBloodGroup: 'Not given',
  noVisit: 'None recorded',
  bloodGroup: {
    add: 'Add my blood group',
    edit: 'Correct my blood group',
    title: 'My blood group',
    question: 'Do you know it?',
    message: 'Look in your health booklet or on a lab result.',
  },
  share: {
    inactive: {
      title: 'At a consultation?',
      message:
        'Let a verified professional read your card with its code, for {{minutes}}\u00a0min.',
      action: 'Share my card',
    },
    active: {
      title: 'Card shared',
      message: 'Give your code or your tag to the professional. They see only this card.',
      action: 'Stop sharing',
    },
    remaining: 'Sharing stops in {{minutes}}\u00a0min.',
  },
  accesses: {
    title: 'Who read my card',
    emptyTitle: 'Nobody so far',
    emptyMessage: 'Anyone who reads it will appear here.',
    deletedAccount: 'Deleted account',
    showMore: 'Show older ones',
    offline: 'This list will update when the signal is back.',
  },
  tag: {
    title: 'My NFC tag',
    message: 'Keep your code on an NFC key ring or sticker. Nothing else is written on it.',
    writtenOn: 'Your code has been on a tag since {{date}}.',
    write: 'Write to a tag',
    writeAgain: 'Write to another tag',
    unsupported: 'This phone has no NFC. Show the QR or read out your code: that is enough.',
  },
  openSettings: 'Open settings',
  scanCancelled: 'Cancelled. The tag has not changed.',
  systemSheet: { prompt: 'Hold the tag against the top of the phone.' },
  scan: {
    waiting: {
      title: 'Bring the tag close',
      message: 'Hold it still against the back of the phone.',
    },
    written: {
      title: 'Your tag is ready',
      message: 'It holds only your code. If you lose it, change your code.',
    },
    disabled: {
      title: 'NFC is off',
      message: 'Turn it on in the phone’s settings, then try again.',
    },
    missing: {
      title: 'NFC is not available',
      message: 'Use the code written on the card: that is enough.',
    },
    timeout: {
      title: 'No tag found',
      message: 'Take off the case, then slide the tag slowly over the back of the phone.',
    },
    readOnly: {
      title: 'This tag is locked',
      message: 'It can no longer be written to. Try another tag.',
    },
    unformatted: {
      title: 'This tag is not recognised',
      message: 'It is not formatted for this phone. Try again, or use another tag.',
    },
    tooSmall: {
      title: 'Not enough space on this tag',
      message: 'The code does not fit on it. Try another tag.',
    },
    connectionLost: {
      title: 'Contact was lost',
      message: 'Try again, and hold the tag still for a few seconds.',
    },
    outdatedCode: {
      title: 'Write the tag again',
      message: 'Your code has just changed, and the tag got the old one.',
    },
    noCode: {
      title: 'No code on this tag',
      message: 'Type the code shown on the person’s phone.',
    },
  },
  replacement: {
    action: 'Change my code',
    question: 'Change your code?',
    message:
      'This helps if you lost your tag. As soon as this phone has signal, the old code stops working and sharing ends. You will need to write the new code to your tag.',
    confirm: 'Yes, change it',
    done: 'Your card has a new code.',
  },
  codeChange: {
    title: 'The code has changed',
    message:
      'The card now has the code from your other phone. {{code}} no longer works: if it is on a tag, write the new one to it.',
  },
};
