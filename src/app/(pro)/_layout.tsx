import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useBookingUpdates } from '@/hooks/booking/useBookingUpdates';
import { usePendingMessageDelivery } from '@/hooks/consultation/usePendingMessageDelivery';
import { useProQueryUpdates } from '@/hooks/pro/useProQueries';
import { useDeviceLocaleUpdates } from '@/hooks/useProfile';
import { useStackOptions } from '@/hooks/useStackOptions';
import { AccountProvider } from '@/providers/AccountProvider';

export const unstable_settings = { anchor: '(tabs)' };

/** Apart from the navigator, so that a booking change does not render every screen again. */
function ProEffects(): null {
  useDeviceLocaleUpdates();
  useBookingUpdates();
  useProQueryUpdates();
  usePendingMessageDelivery();
  return null;
}

export default function ProLayout(): ReactElement {
  return (
    <AccountProvider>
      <Stack screenOptions={useStackOptions()} />
      <ProEffects />
    </AccountProvider>
  );
}
