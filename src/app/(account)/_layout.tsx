import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useDeviceLocaleUpdates } from '@/hooks/useProfile';
import { useStackOptions } from '@/hooks/useStackOptions';
import { AccountProvider } from '@/providers/AccountProvider';

function AccountStack(): ReactElement {
  useDeviceLocaleUpdates();
  return <Stack screenOptions={useStackOptions()} />;
}

/** Screens that members and professionals share. */
export default function AccountLayout(): ReactElement {
  return (
    <AccountProvider>
      <AccountStack />
    </AccountProvider>
  );
}
