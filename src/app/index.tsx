import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useWelcomeAnswers } from '@/hooks/onboarding/useWelcomeAnswers';
import { useDeviceState } from '@/hooks/useDeviceState';
import { useRuntime } from '@/providers/RuntimeProvider';
import { isSessionExpired } from '@/stores/sessionStore';

export default function StartRoute(): ReactElement {
  const session = useStore(useRuntime().session);
  const { localAccounts } = useDeviceState();
  const hasCompletedWelcome = useWelcomeAnswers() !== null;
  if (session.status === 'active') {
    return <Redirect href={session.account.getProfile().role === 'pro' ? '/day' : '/home'} />;
  }
  if (localAccounts.length > 0 && !isSessionExpired(session)) {
    return <Redirect href="/accounts" />;
  }
  return <Redirect href={hasCompletedWelcome ? '/sign-in' : '/welcome'} />;
}
