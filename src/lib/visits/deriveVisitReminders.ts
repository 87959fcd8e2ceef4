import { HOUR_MS } from '@shared/time';

import { addDays, getLocalDate, getLocalInstant, type CalendarDate } from '../dates';
import { createLeadReminders } from '../reminders/createLeadReminders';
import { MORNING_REMINDER_TIME, type Reminder, type ReminderSources } from '../reminders/reminder';
import { getTimelineHref, type CarePlan } from './carePlan';
import { listCarePlans } from './listCarePlans';
import { buildTimeline, isPendingEntry, type TimelineEntry } from './timeline';
import type { VisitKind } from './visit';

const LEAD_TIMES_MS = [24 * HOUR_MS, 2 * HOUR_MS];

/** When a contact that she has not planned reminds her, in days from its target date. */
const SUGGESTION_OFFSETS_DAYS: Record<VisitKind, number[]> = {
  prenatal: [],
  postnatal: [-1, 0],
  vaccination: [-1, 0, 7],
};

function describeReminder({ scope }: CarePlan): Pick<Reminder, 'kind' | 'titleKey' | 'href'> {
  return {
    kind: 'visit',
    titleKey: `visits.kinds.${scope.kind}.name`,
    href: getTimelineHref(scope),
  };
}

function createSuggestionReminders(plan: CarePlan, targetDate: CalendarDate): Reminder[] {
  const { kind } = plan.scope;
  return SUGGESTION_OFFSETS_DAYS[kind].map((offsetDays) => ({
    ...describeReminder(plan),
    ...(offsetDays > 0 && { titleKey: 'visits.catchUpReminder' }),
    key: `visit/${kind}/${targetDate}/${offsetDays}`,
    fireAt: getLocalInstant(addDays(targetDate, offsetDays), MORNING_REMINDER_TIME),
    expiresAt: getLocalInstant(addDays(targetDate, offsetDays + 1), MORNING_REMINDER_TIME),
    eventAt: targetDate,
  }));
}

function deriveEntryReminders(plan: CarePlan, { visit, date }: TimelineEntry): Reminder[] {
  if (visit) {
    const event = { ...describeReminder(plan), id: visit.kind, eventAt: new Date(visit.dateTime) };
    return createLeadReminders(event, LEAD_TIMES_MS);
  }
  // A contact on the day of birth is already due when she records the birth.
  return date === plan.startDate ? [] : createSuggestionReminders(plan, date);
}

/** Keys hold the kind and the time but no record id, so twins' visits share their reminders. */
export function deriveVisitReminders({
  records,
  now,
}: Pick<ReminderSources, 'records' | 'now'>): Reminder[] {
  const reminders = listCarePlans(records).flatMap((plan) =>
    buildTimeline(plan, getLocalDate(now))
      .filter(isPendingEntry)
      .flatMap((entry) => deriveEntryReminders(plan, entry)),
  );
  return [...new Map(reminders.map((reminder) => [reminder.key, reminder])).values()];
}
