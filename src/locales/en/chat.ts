import type * as fr from '../fr/chat';

export const chat: typeof fr.chat = {
  messages: 'Messages',
  input: 'Your message',
  send: 'Send',
  ownAuthor: 'You',
  showLatest: 'Go to the latest message',
  remaining_one: '{{count}} character left',
  remaining_other: '{{count}} characters left',
  excess_one: '{{count}} character too many',
  excess_other: '{{count}} characters too many',
  delivery: { pending: 'Pending', sent: 'Sent', failed: 'Not delivered' },
};
