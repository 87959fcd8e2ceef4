import type { BookingTopic, ConsultationMode } from '@shared/booking';
import type { Country } from '@shared/profile';

import type { Schemas } from '@/types/models';

import { getLocalDate, type CalendarDate } from '../dates';

export type Slot = Schemas['Slot'];

export interface BookingFilter {
  topic: BookingTopic;
  /** Undefined matches both modes. */
  mode?: ConsultationMode;
  country: Country;
}

/** Groups by the day in the device's time zone, and keeps the order of `slots`. */
export function groupSlotsByDate(slots: Slot[]): Map<CalendarDate, Slot[]> {
  const slotsByDate = new Map<CalendarDate, Slot[]>();
  for (const slot of slots) {
    const date = getLocalDate(slot.start);
    slotsByDate.set(date, [...(slotsByDate.get(date) ?? []), slot]);
  }
  return slotsByDate;
}
