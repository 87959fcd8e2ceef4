import { useRouter } from 'expo-router';

import type { TimelineEntry } from '@/lib/visits/timeline';
import type { VisitScope } from '@/lib/visits/visit';

/** The returned function opens the form of `entry`, or of a new additional visit. */
export function useOpenVisitForm(scope: VisitScope): (entry?: TimelineEntry) => void {
  const router = useRouter();
  return (entry) =>
    router.push({ pathname: '/visits/form', params: { ...scope, entryKey: entry?.key } });
}
