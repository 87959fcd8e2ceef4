import type * as fr from '../fr/sync';

export const sync: typeof fr.sync = {
  offline: 'You are offline.',
  failed: 'The online backup did not work.',
  pending_one: '{{count}} change is waiting on this phone.',
  pending_other: '{{count}} changes are waiting on this phone.',
  rejected_one: '{{count}} change could not be backed up online. It stays on this phone.',
  rejected_other: '{{count}} changes could not be backed up online. They stay on this phone.',
  rejectedTag: 'Not backed up',
  clock: {
    title: 'Check the phone’s date',
    message: 'The date or time looks wrong. Correct it to get accurate predictions and reminders.',
  },
  damaged: {
    title: 'Something saved on this phone is damaged',
    member:
      'What was backed up in your account comes back when you are online. Check your latest entries.',
    guest: 'Everything else is intact. Check your tracking and log again what is missing.',
  },
  unreadable: {
    title: 'Your data cannot be opened',
    message: 'The phone cannot unlock it. Nothing was erased. Restart the phone, then try again.',
    erase: 'Erase and start again',
    eraseWarning:
      'What is backed up in an account comes back when you sign in. What was only on this phone will be lost.',
    confirmErase: 'Erase',
  },
};
