import { getLocalDate, type CalendarDate } from '../dates';
import type { CarePlan, Contact } from './carePlan';
import type { Visit } from './visit';

/**
 * A recorded visit is `done`, `planned`, or `unconfirmed` once its day has passed. A contact without
 * a visit is `upcoming`, then `due`, then `elapsed`.
 */
export type EntryStatus = 'done' | 'planned' | 'unconfirmed' | 'upcoming' | 'due' | 'elapsed';

/** A contact, a visit, or both. An additional visit has no `contact`. */
export interface TimelineEntry {
  key: string;
  status: EntryStatus;
  /** The visit's day, or else the contact's target. */
  date: CalendarDate;
  contact?: Contact;
  visit?: Visit;
}

const SUMMARY_ENTRY_COUNT = 3;

function createVisitEntry(visit: Visit, today: CalendarDate): TimelineEntry {
  const date = getLocalDate(visit.dateTime);
  const pendingStatus = date < today ? 'unconfirmed' : 'planned';
  return { key: visit.id, status: visit.done ? 'done' : pendingStatus, date, visit };
}

function getContactStatus(contact: Contact, visits: Visit[], today: CalendarDate): EntryStatus {
  const isLaterContactDone = visits.some(
    ({ done, contactNumber }) => done && (contactNumber ?? 0) > contact.number,
  );
  if (isLaterContactDone || today > contact.lastDate) {
    return 'elapsed';
  }
  return contact.isDeadline || today >= contact.targetDate ? 'due' : 'upcoming';
}

function createContactEntry(contact: Contact, visits: Visit[], today: CalendarDate): TimelineEntry {
  const candidates = visits.filter(({ contactNumber }) => contactNumber === contact.number);
  const visit = candidates.find(({ done }) => done) ?? candidates[0];
  if (visit) {
    return { ...createVisitEntry(visit, today), key: contact.name, contact };
  }
  const status = getContactStatus(contact, visits, today);
  return { key: contact.name, status, date: contact.targetDate, contact };
}

/**
 * Returns the contacts in schedule order, with additional visits inserted by date. When two devices
 * recorded the same contact, the second visit shows as an additional one.
 */
export function buildTimeline(
  { contacts, visits }: CarePlan,
  today: CalendarDate,
): TimelineEntry[] {
  const entries = contacts.map((contact) => createContactEntry(contact, visits, today));
  const additionalEntries = visits
    .filter((visit) => !entries.some((entry) => entry.visit === visit))
    .map((visit) => createVisitEntry(visit, today));
  for (const additionalEntry of additionalEntries) {
    const index = entries.findIndex(({ date }) => date > additionalEntry.date);
    entries.splice(index === -1 ? entries.length : index, 0, additionalEntry);
  }
  return entries;
}

export function isPendingEntry({ status }: TimelineEntry): boolean {
  return status === 'planned' || status === 'due' || status === 'upcoming';
}

export interface NextVisit {
  plan: CarePlan;
  entry: TimelineEntry;
}

/** Returns the earliest pending entry of all `plans`. A due contact counts as today. */
export function findNextVisit(plans: CarePlan[], today: CalendarDate): NextVisit | undefined {
  function getSortDate({ entry }: NextVisit): CalendarDate {
    return entry.status === 'due' ? today : entry.date;
  }
  return plans
    .flatMap((plan) =>
      buildTimeline(plan, today)
        .filter(isPendingEntry)
        .map((entry) => ({ plan, entry })),
    )
    .sort((first, second) => getSortDate(first).localeCompare(getSortDate(second)))
    .at(0);
}

/** Returns her latest past visit, then the next ones. */
export function selectSummaryEntries(entries: TimelineEntry[]): TimelineEntry[] {
  const pastEntries = entries.filter(({ status }) => status === 'done' || status === 'unconfirmed');
  return [...pastEntries.slice(-1), ...entries.filter(isPendingEntry)].slice(
    0,
    SUMMARY_ENTRY_COUNT,
  );
}

export function countDoneContacts(entries: TimelineEntry[]): number {
  return entries.filter(({ contact, status }) => contact && status === 'done').length;
}

export function canMarkDone({ status, date }: TimelineEntry, today: CalendarDate): boolean {
  return status === 'due' || status === 'unconfirmed' || (status === 'planned' && date === today);
}
