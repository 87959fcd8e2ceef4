import { useMemo } from 'react';

import { useOpenBookings } from '@/hooks/booking/useOpenBookings';
import { useNow } from '@/hooks/useNow';
import { useRecordSnapshot } from '@/hooks/useRecords';
import { deriveReminders } from '@/lib/reminders/deriveReminders';
import type { Reminder } from '@/lib/reminders/reminder';

interface Reminders {
  all: Reminder[];
  due: Reminder[];
  upcoming: Reminder[];
}

export function useReminders(): Reminders {
  const records = useRecordSnapshot();
  const openBookings = useOpenBookings();
  const now = useNow();
  return useMemo(() => {
    const all = deriveReminders({ records, openBookings, now });
    return {
      all,
      due: all.filter(({ fireAt }) => fireAt <= now),
      upcoming: all.filter(({ fireAt }) => fireAt > now),
    };
  }, [records, openBookings, now]);
}
