import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback } from 'react';

import type { TrackingSection } from '@/lib/tracking/trackingSections';

/** Selects `section` as soon as the tracking tab has the focus. */
export function SectionRedirect({ section }: { section: TrackingSection }): null {
  const router = useRouter();
  useFocusEffect(useCallback(() => router.setParams({ section }), [router, section]));
  return null;
}
