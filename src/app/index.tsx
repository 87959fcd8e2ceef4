import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useWelcomeAnswers } from '@/hooks/onboarding/useWelcomeAnswers';
import { useRuntime } from '@/providers/RuntimeProvider';
import { getActiveAccount } from '@/stores/sessionStore';

export default function StartRoute(): ReactElement {
  const account = useStore(useRuntime().session, getActiveAccount);
  const hasCompletedWelcome = useWelcomeAnswers() !== null;
  if (account) {
    return <Redirect href={account.getProfile().role === 'pro' ? '/day' : '/home'} />;
  }
  return <Redirect href={hasCompletedWelcome ? '/sign-in' : '/welcome'} />;
}
