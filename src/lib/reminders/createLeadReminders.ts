import { addMilliseconds } from '@shared/time';

import type { Reminder } from './reminder';

interface TimedEvent extends Pick<Reminder, 'kind' | 'titleKey' | 'href'> {
  id: string;
  eventAt: Date;
}

/** Returns one reminder per lead time, longest first. Each stays due until the next one fires. */
export function createLeadReminders(
  { id, ...event }: TimedEvent,
  leadTimesMs: number[],
): Reminder[] {
  return leadTimesMs.map((leadTimeMs, index) => ({
    ...event,
    key: `${event.kind}/${id}/${event.eventAt.toISOString()}/${leadTimeMs}`,
    fireAt: addMilliseconds(event.eventAt, -leadTimeMs),
    expiresAt: addMilliseconds(event.eventAt, -(leadTimesMs[index + 1] ?? 0)),
  }));
}
