import { useNow } from '@/hooks/useNow';
import { useSettings } from '@/hooks/useRecords';
import { getLocalDate } from '@/lib/dates';
import { listAnnouncements } from '@/lib/learn/announcements';
import type { ContentItem } from '@/lib/learn/library';

import { useAudience } from './useAudience';
import { useLibrary } from './useLibrary';

/** Her announcements up to today, newest first. */
export function useAnnouncements(): ContentItem[] {
  const { items } = useLibrary().library;
  const audience = useAudience();
  const { notificationTopics } = useSettings('preferences');
  const now = useNow();
  return listAnnouncements(items, { audience, topics: notificationTopics, now })
    .filter(({ publishedAt }) => getLocalDate(publishedAt) <= getLocalDate(now))
    .reverse();
}
