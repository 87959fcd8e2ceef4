import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { usePendingThreadDeletion } from '@/hooks/assistant/usePendingThreadDeletion';
import { useBookingUpdates } from '@/hooks/booking/useBookingUpdates';
import { usePendingMessageDelivery } from '@/hooks/consultation/usePendingMessageDelivery';
import { useReminderScheduling } from '@/hooks/reminders/useReminderScheduling';
import { useDeviceLocaleUpdates } from '@/hooks/useProfile';
import { useStackOptions } from '@/hooks/useStackOptions';
import { AccountProvider } from '@/providers/AccountProvider';
import { LearnProvider } from '@/providers/LearnProvider';

export const unstable_settings = { anchor: '(tabs)' };

/** Apart from the navigator, so that a record change does not render every screen again. */
function MemberEffects(): null {
  useDeviceLocaleUpdates();
  useReminderScheduling();
  useBookingUpdates();
  usePendingThreadDeletion();
  usePendingMessageDelivery();
  return null;
}

export default function MemberLayout(): ReactElement {
  return (
    <AccountProvider>
      <LearnProvider>
        <Stack screenOptions={useStackOptions()} />
      </LearnProvider>
      <MemberEffects />
    </AccountProvider>
  );
}
