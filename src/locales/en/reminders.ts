import type * as fr from '../fr/reminders';

export const reminders: typeof fr.reminders = {
  title: 'My reminders',
  notification: 'You have a reminder',
  next: 'Next reminder',
  due: 'Right now',
  upcoming: 'Coming up',
  firesAt: 'Reminder: {{time}}',
  everyDay: 'Every day at {{time}}',
  neutralHint: 'Outside the app, a reminder only says\n“You have a reminder”.',
  titles: {
    period: 'Your period is coming',
    fertile: 'Fertile days begin',
    booking: 'Your appointment',
  },
  empty: {
    title: 'No reminders for now',
    message: 'Log your period or book an appointment, and your reminders will show here.',
  },
  permission: {
    title: 'Notifications are off',
    message: 'Your reminders show only inside the app.',
    undetermined: 'Turn on notifications',
    denied: 'Open the phone’s settings',
  },
};
