import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/providers/RuntimeProvider';

/**
 * Removes a screen when the session that opened it ends. A public screen, such as urgent help,
 * would otherwise show the next person what she was reading.
 */
export function SessionBoundary({ children }: { children: ReactNode }): ReactNode {
  const isActive = useStore(useRuntime().session, (state) => state.status === 'active');
  const [wasOpenedInSession] = useState(isActive);
  const [hasSessionEnded, setHasSessionEnded] = useState(false);
  if (wasOpenedInSession && !isActive && !hasSessionEnded) {
    setHasSessionEnded(true);
  }
  return hasSessionEnded ? <Redirect href="/" /> : children;
}
