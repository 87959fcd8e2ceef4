import { useMemo, useState } from 'react';

import { groupSlotsByDate, type Slot } from '@/lib/booking/slots';
import type { CalendarDate } from '@/lib/dates';

export interface SlotDays {
  dates: CalendarDate[];
  /** The chosen day while it has slots, otherwise the first. Undefined without any slot. */
  selectedDate: CalendarDate | undefined;
  daySlots: Slot[];
  selectDate(date: CalendarDate): void;
}

export function useSlotDays(slots: Slot[]): SlotDays {
  const slotsByDate = useMemo(() => groupSlotsByDate(slots), [slots]);
  const [chosenDate, selectDate] = useState<CalendarDate>();
  const dates = [...slotsByDate.keys()];
  const selectedDate = dates.find((date) => date === chosenDate) ?? dates[0];
  const daySlots = selectedDate ? slotsByDate.get(selectedDate) : undefined;
  return { dates, selectedDate, daySlots: daySlots ?? [], selectDate };
}
