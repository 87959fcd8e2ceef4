import type { Language } from './profile.ts';

/** The app shows this many of a thread's latest turns. An export holds all of them. */
export const MAX_LISTED_TURN_COUNT = 50;

export const REPLY_DISCLAIMERS: Record<Language, string> = {
  fr: 'Ceci ne remplace pas un avis médical.',
  en: 'This does not replace medical advice.',
};
