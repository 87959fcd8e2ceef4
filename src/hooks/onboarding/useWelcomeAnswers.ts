import { useStore } from 'zustand';

import { useDeviceState } from '@/hooks/useDeviceState';
import { useRuntime } from '@/providers/RuntimeProvider';
import type { GuestProfile } from '@/stores/privacy/accountSetup';
import { getActiveAccount } from '@/stores/sessionStore';

export interface WelcomeAnswers extends GuestProfile {
  consentVersion: number;
}

/** Null until Welcome is complete. */
export function useWelcomeAnswers(): WelcomeAnswers | null {
  const { language, country, consent, ...device } = useDeviceState();
  const account = useStore(useRuntime().session, getActiveAccount);
  const ageBand = account?.getProfile().ageBand ?? device.ageBand;
  return country && ageBand && consent
    ? { language, country, ageBand, consentVersion: consent.version }
    : null;
}
