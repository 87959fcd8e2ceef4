import type * as fr from '../fr/settings';

export const settings: typeof fr.settings = {
  title: 'Settings',
  signOut: {
    member: {
      action: 'Sign out',
      title: 'Sign out?',
      message:
        'Your data will be erased from this phone. What is backed up in your account stays there.',
      confirm: 'Yes, sign out',
    },
    guest: {
      action: 'Erase my data',
      title: 'Erase everything?',
      message:
        'Without an account, your tracking exists only on this phone. It will be lost for good.',
      confirm: 'Yes, erase everything',
    },
    unsynced_one: '{{count}} change is not backed up online yet. It will be lost.',
    unsynced_other: '{{count}} changes are not backed up online yet. They will be lost.',
  },
};
