import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '@/providers/AccountProvider';
import { useRuntime } from '@/providers/RuntimeProvider';
import type { Profile } from '@/stores/profileStore';

import { useShowError } from './useAction';

export function useProfile(): Profile {
  const account = useAccount();
  return useStore(account.values, account.getProfile);
}

/** Copies the profile's language and country to the device state, which translations and urgent help read. */
export function useDeviceLocaleUpdates(): void {
  const { device } = useRuntime();
  const { language, country } = useProfile();
  const showError = useShowError();
  useEffect(() => {
    const state = device.getState();
    if (state.language !== language || state.country !== country) {
      device.updateState({ language, country }).catch(showError);
    }
  }, [device, language, country, showError]);
}
