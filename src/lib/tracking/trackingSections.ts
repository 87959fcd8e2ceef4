import type { AgeBand } from '@shared/profile';

import { findActivePregnancy } from '../pregnancy/pregnancyState';
import { listEntities, type RecordSnapshot } from '../sync/records';

const TRACKING_SECTIONS = ['cycle', 'pregnancy'] as const;

export type TrackingSection = (typeof TRACKING_SECTIONS)[number];

interface TrackingSections {
  sections: TrackingSection[];
  selectedSection: TrackingSection;
}

/** A link opens `requestedSection` even when the tab would not offer it, as under 15. */
export function getTrackingSections(
  records: RecordSnapshot,
  ageBand: AgeBand | null,
  requestedSection: string | undefined,
): TrackingSections {
  const isPregnant = findActivePregnancy(listEntities(records, 'pregnancy')) !== undefined;
  const isOffered = { cycle: true, pregnancy: isPregnant || ageBand !== '<15' };
  const selectedSection =
    TRACKING_SECTIONS.find((section) => section === requestedSection) ??
    (isPregnant ? 'pregnancy' : 'cycle');
  return {
    sections: TRACKING_SECTIONS.filter(
      (section) => isOffered[section] || section === selectedSection,
    ),
    selectedSection,
  };
}
