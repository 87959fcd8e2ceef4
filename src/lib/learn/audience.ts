import type { ContentTopic } from '@shared/content';
import type { AgeBand } from '@shared/profile';

import { hasRecentLoss, type Pregnancy } from '../pregnancy/pregnancyState';

/** What decides which content is suggested to a member. It never leaves the phone. */
export interface Audience {
  ageBand: AgeBand;
  pregnancies: readonly Pregnancy[];
}

/** Topics that she can open herself, but that the app never suggests or announces to her. */
export function listSuppressedTopics({ ageBand, pregnancies }: Audience): ContentTopic[] {
  if (ageBand === '<15') {
    return ['pregnancy', 'baby', 'loss'];
  }
  return hasRecentLoss(pregnancies) ? ['pregnancy', 'baby'] : [];
}
