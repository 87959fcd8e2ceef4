import type * as fr from '../fr/settings';

export const settings: typeof fr.settings = {
  title: 'Settings',
  sections: { privacy: 'My privacy', preferences: 'My preferences', data: 'My data' },
  language: 'Language',
  notice: 'Who sees my data?',
  version: 'Karité, version {{appVersion}}',
  profile: {
    title: 'My profile',
    nickname: 'Nickname (optional)',
    nicknameHint: 'Health workers see it. There is no need to use your real name.',
    name: 'Name',
    nameHint: 'This name is verified. To change it, contact the Karité team.',
    country: 'Country',
    countryHint: 'To give you the right emergency numbers.',
    ageBand: 'Age',
  },
  tracking: {
    title: 'Show tracking',
    enabled: 'On Home and in its own tab.',
    disabled: 'It is hidden. Nothing is erased.',
  },
  notifications: {
    title: 'Notifications',
    hint: 'Reminders and tips',
    granted: 'Notifications allowed',
    visits: 'Visits and vaccines',
    visitsHint: '24 h and 2 h before',
    bookings: 'Consultations',
    bookingsHint: '24 h and 10 min before',
    contraception: 'Contraception',
    contraceptionHint: 'Set my reminder',
  },
  identifier: {
    title: 'Number or email',
    message: 'Enter the new one. The old one will no longer open your account.',
    changed: 'Changed. Use it to sign in from now on.',
  },
  pin: {
    enabled: 'On',
    disabled: 'Not set yet',
    lockNow: 'Lock now',
    activeTitle: 'Your PIN protects you',
    change: 'Change the PIN',
    changeHint: 'Signs out your other devices.',
    offline:
      'You need a connection to set, change or remove the PIN, because it protects your account too.',
    saved: 'Your PIN is saved.',
    removed: 'The PIN is removed.',
    remove: {
      header: 'Remove the PIN',
      message: 'After that, anyone who has this phone can see your data.',
    },
    enableBiometrics: {
      header: 'Fingerprint or face',
      message: 'After that, any fingerprint or face saved on this phone will unlock Karité.',
    },
    biometrics: {
      title: 'Fingerprint or face',
      warning:
        'Careful: anyone whose fingerprint or face is saved on this phone can unlock Karité too.',
    },
    serverPin: {
      title: 'Enter the last PIN you chose',
      message: 'The connection dropped that time, but your account did receive it.',
    },
  },
  switchPerson: { title: 'Switch person', hint: 'To come back, choose “Space\u00a0{{number}}”.' },
  devices: {
    title: 'Signed-in devices',
    message: 'These devices can open your account. Sign out any that are not yours.',
    current: 'This phone',
    unnamed: 'Phone',
    signedIn: 'Signed in on {{date}}',
    lastUsed: 'Used {{day}}',
    revoke: 'Sign it out',
    confirmTitle: 'Sign out “{{name}}”?',
    confirmMessage: 'That device will be signed out as soon as it has a connection.',
    confirm: 'Yes, sign it out',
  },
  export: {
    action: 'Export my data',
    header: 'Export',
    title: 'A copy of all your data',
    message: 'One file, to send wherever you like.',
    warning:
      'This file has no PIN: anyone who finds it can read it. Avoid keeping it on a shared phone.',
    facts: {
      device: {
        title: 'From this phone',
        text: 'Your profile, your settings and everything you have recorded.',
      },
      server: {
        title: 'From your account',
        text: 'Your appointments, your messages and all that our server keeps.',
      },
    },
    share: 'Create and share the file',
    offline: {
      message:
        'The file will hold only what is on this phone. For a full copy, try again with a connection.',
      confirm: 'Export this part',
    },
  },
  deletion: {
    header: 'Delete everything',
    title: 'This is final',
    account: {
      action: 'Delete my account',
      message: 'Nobody will be able to bring your data back.',
      confirmTitle: 'Delete your account?',
    },
    guest: {
      action: 'Erase my data',
      message: 'Without an account, your data exists only on this phone.',
      confirmTitle: 'Erase your data?',
    },
    facts: {
      device: {
        title: 'On this phone, at once',
        text: 'Your data, reminders and downloads are erased.',
      },
      proServerText:
        'Your profile is erased there. Members keep your messages and notes, without your name.',
      bookings: {
        title: 'Your appointments',
        text: 'They are cancelled, and your account closes on all your devices.',
      },
      server: {
        title: 'Our server, within 30 days',
        text: 'Everything there is erased. Your number or email is free again.',
      },
    },
    offline:
      'You are offline. Your data will be erased here at once, and the request will be sent when you are back online.',
    exportFirst: 'Keep a copy first',
    confirmMessage: 'You cannot undo this.',
    confirm: 'Yes, delete everything',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      'Your data will be erased from this phone. What is backed up in your account stays there.',
    confirm: 'Yes, sign out',
    noPin: 'Without a PIN, anyone who gets your SMS or email can open your account.',
    unsynced_one: '{{count}} change is not backed up online yet. It will be lost.',
    unsynced_other: '{{count}} changes are not backed up online yet. They will be lost.',
  },
};
