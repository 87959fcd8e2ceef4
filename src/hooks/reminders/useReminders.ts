import { useMemo } from 'react';

import { useOpenBookings } from '@/hooks/booking/useOpenBookings';
import { useNow } from '@/hooks/useNow';
import { useRecordSnapshot } from '@/hooks/useRecords';
import { useStoredValue } from '@/hooks/useStoredValue';
import { deriveReminders } from '@/lib/reminders/deriveReminders';
import type { Reminder } from '@/lib/reminders/reminder';
import { SERVER_CLOCK } from '@/stores/account';

interface Reminders {
  all: Reminder[];
  due: Reminder[];
  upcoming: Reminder[];
}

export function useReminders(): Reminders {
  const records = useRecordSnapshot();
  const openBookings = useOpenBookings();
  const now = useNow();
  const clockOffsetMs = useStoredValue(SERVER_CLOCK).offsetMs;
  return useMemo(() => {
    const all = deriveReminders({ records, openBookings, now, clockOffsetMs });
    return {
      all,
      due: all.filter(({ fireAt }) => fireAt <= now),
      upcoming: all.filter(({ fireAt }) => fireAt > now),
    };
  }, [records, openBookings, now, clockOffsetMs]);
}
