import { HOUR_MS } from '@shared/time';

import { createLeadReminders } from '../reminders/createLeadReminders';
import type { Reminder, ReminderSources } from '../reminders/reminder';
import { getTimelineHref, type CarePlan } from './carePlan';
import { listCarePlans } from './listCarePlans';

const LEAD_TIMES_MS = [24 * HOUR_MS, 2 * HOUR_MS];

function describeReminder({ scope }: CarePlan): Pick<Reminder, 'kind' | 'titleKey' | 'href'> {
  return {
    kind: 'visit',
    titleKey: `visits.kinds.${scope.kind}.name`,
    href: getTimelineHref(scope),
  };
}

function derivePlannedReminders(plan: CarePlan): Reminder[] {
  return plan.visits
    .filter(({ done }) => !done)
    .flatMap(({ kind, dateTime }) =>
      createLeadReminders(
        { ...describeReminder(plan), id: kind, eventAt: new Date(dateTime) },
        LEAD_TIMES_MS,
      ),
    );
}

/** Keys hold the kind and the time but no record id, so simultaneous visits share their reminders. */
export function deriveVisitReminders({ records }: ReminderSources): Reminder[] {
  const reminders = listCarePlans(records).flatMap(derivePlannedReminders);
  return [...new Map(reminders.map((reminder) => [reminder.key, reminder])).values()];
}
