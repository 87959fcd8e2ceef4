import {
  addMonths,
  getLocalDate,
  getLocalInstant,
  getLocalTime,
  type CalendarDate,
} from '../dates';
import type { RecordData } from '../sync/records';
import type { CarePlan } from './carePlan';
import type { TimelineEntry } from './timeline';
import { createVisitData, type VisitScope } from './visit';

const DEFAULT_VISIT_TIME = '09:00';
const MAX_PLANNING_MONTHS = 24;

/** A visit as the form edits it, in the device's time zone. */
export interface VisitDraft {
  contactNumber: number | null;
  date: CalendarDate;
  /** `HH:mm`. */
  time: string;
  place: string;
  note: string;
  done: boolean;
}

type VisitDateError = 'beforeStart' | 'doneInFuture' | 'tooFar';

/** Without `entry`, the draft is an additional visit. A new visit takes the previous one's place. */
export function createVisitDraft(
  plan: CarePlan,
  entry: TimelineEntry | undefined,
  today: CalendarDate,
): VisitDraft {
  if (entry?.visit) {
    const { contactNumber, dateTime, place, note, done } = entry.visit;
    const date = getLocalDate(dateTime);
    return { contactNumber, date, time: getLocalTime(dateTime), place, note: note ?? '', done };
  }
  return {
    contactNumber: entry?.contact?.number ?? null,
    date: entry && entry.status !== 'due' ? entry.date : today,
    time: DEFAULT_VISIT_TIME,
    place: plan.visits.findLast(({ place }) => place !== '')?.place ?? '',
    note: '',
    done: entry?.status === 'elapsed',
  };
}

export function validateVisitDraft(
  { date, done }: VisitDraft,
  plan: CarePlan,
  today: CalendarDate,
): VisitDateError | null {
  if (date < plan.startDate) {
    return 'beforeStart';
  }
  if (done && date > today) {
    return 'doneInFuture';
  }
  // Only a pregnancy has a latest possible date: a child can catch up after the schedule's end.
  const isBoundedByTerm = plan.scope.kind === 'prenatal' && today <= plan.endDate;
  const latestDate = isBoundedByTerm ? plan.endDate : addMonths(today, MAX_PLANNING_MONTHS);
  return date > latestDate ? 'tooFar' : null;
}

export function convertVisitDraft(draft: VisitDraft, scope: VisitScope): RecordData<'visit'> {
  return createVisitData(scope, {
    contactNumber: draft.contactNumber,
    dateTime: getLocalInstant(draft.date, draft.time).toISOString(),
    place: draft.place.trim(),
    done: draft.done,
    note: draft.note.trim() || null,
  });
}
