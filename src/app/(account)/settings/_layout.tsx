import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useStackOptions } from '@/hooks/useStackOptions';
import { useAccount } from '@/providers/AccountProvider';

export default function SettingsLayout(): ReactElement {
  const { isGuest, getProfile } = useAccount();
  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Screen name="index" />
      <Stack.Protected guard={!isGuest}>
        <Stack.Screen name="devices" />
        <Stack.Screen name="identifier" />
      </Stack.Protected>
      <Stack.Protected guard={getProfile().role === 'member'}>
        <Stack.Screen name="notifications" />
      </Stack.Protected>
    </Stack>
  );
}
