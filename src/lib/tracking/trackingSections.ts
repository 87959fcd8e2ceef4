import type { AgeBand } from '@shared/profile';

import { findFeaturedBirth, listBirths } from '../baby/births';
import type { CalendarDate } from '../dates';
import { findActivePregnancy, hasRecentLoss } from '../pregnancy/pregnancyState';
import { listEntities, type RecordSnapshot } from '../sync/records';

const TRACKING_SECTIONS = ['cycle', 'pregnancy', 'baby'] as const;

export type TrackingSection = (typeof TRACKING_SECTIONS)[number];

interface TrackingContext {
  records: RecordSnapshot;
  ageBand: AgeBand;
  today: CalendarDate;
  /** The route's `section` parameter. */
  requestedSection?: string;
}

interface TrackingSections {
  sections: TrackingSection[];
  selectedSection: TrackingSection;
}

/** A link opens `requestedSection` even when the tab would not offer it, as under 15. */
export function getTrackingSections({
  records,
  ageBand,
  today,
  requestedSection,
}: TrackingContext): TrackingSections {
  const isPregnant = findActivePregnancy(listEntities(records, 'pregnancy')) !== undefined;
  const isOffered = {
    cycle: true,
    pregnancy: isPregnant || ageBand !== '<15',
    baby: listBirths(records).length > 0,
  };

  function getDefaultSection(): TrackingSection {
    if (isPregnant) {
      return 'pregnancy';
    }
    return findFeaturedBirth(records, today) ? 'baby' : 'cycle';
  }

  const selectedSection =
    TRACKING_SECTIONS.find((section) => section === requestedSection) ?? getDefaultSection();
  return {
    sections: TRACKING_SECTIONS.filter(
      (section) => isOffered[section] || section === selectedSection,
    ),
    selectedSection,
  };
}

/** Under 15 and after a loss, a link to the baby tracker shows only when she has a child. */
export function isBabyLinkOffered(records: RecordSnapshot, ageBand: AgeBand): boolean {
  if (listBirths(records).length > 0) {
    return true;
  }
  return ageBand !== '<15' && !hasRecentLoss(listEntities(records, 'pregnancy'));
}
