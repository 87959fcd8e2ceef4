import type * as fr from '../fr/home';

export const home: typeof fr.home = {
  greeting: 'Hello {{name}}',
  shortcuts: {
    assistant: { title: 'Assistant', subtitle: 'Ask your question at any hour.' },
    booking: { title: 'Book', subtitle: 'Talk to a health worker by chat or video.' },
    learn: { title: 'Learn', subtitle: 'Simple answers to read or listen to.' },
  },
  me: {
    card: 'My health card',
    cardHint: 'To show at the health centre',
    pregnancy: 'Pregnancy tracker',
    baby: 'Baby tracker',
  },
  trackingOptOut: {
    action: 'I have nothing to track',
    done: 'Tracking is hidden. You can find it again under “Me”.',
  },
  trackingTitle: 'My tracking',
};
