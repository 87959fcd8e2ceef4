import { DAY_MS } from './time.ts';

export const CONTENT_KINDS = ['article', 'audio', 'radio', 'tv', 'announcement'] as const;
export const CONTENT_TOPICS = [
  'periods',
  'puberty',
  'contraception',
  'sti',
  'rights',
  'pregnancy',
  'baby',
  'loss',
  'help',
] as const;

export type ContentKind = (typeof CONTENT_KINDS)[number];
export type ContentTopic = (typeof CONTENT_TOPICS)[number];

/** An announcement is delivered and listed for this long after its `publishedAt`. */
export const ANNOUNCEMENT_LIFETIME_MS = 14 * DAY_MS;
