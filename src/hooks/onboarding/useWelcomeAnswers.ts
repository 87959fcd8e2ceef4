import { useStore } from 'zustand';

import { useDeviceState } from '@/hooks/useDeviceState';
import { useRuntime } from '@/providers/RuntimeProvider';
import type { GuestProfile } from '@/stores/privacy/accountSetup';
import { getActiveAccount, isSessionExpired } from '@/stores/sessionStore';

export interface WelcomeAnswers extends Omit<GuestProfile, 'ageBand'> {
  /** Undefined after a session expired: the account's age band would tell relatives whose it is. */
  ageBand?: GuestProfile['ageBand'];
  consentVersion: number;
}

/** Null until Welcome is complete. */
export function useWelcomeAnswers(): WelcomeAnswers | null {
  const { language, country, consent, ...device } = useDeviceState();
  const session = useStore(useRuntime().session);
  const ageBand = getActiveAccount(session)?.getProfile().ageBand ?? device.ageBand ?? undefined;
  return country && consent && (ageBand || isSessionExpired(session))
    ? { language, country, ageBand, consentVersion: consent.version }
    : null;
}
