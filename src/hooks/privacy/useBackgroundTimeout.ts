import { useEffect, useEffectEvent } from 'react';

import { subscribeToBackgroundTimeout } from '@/lib/privacy/backgroundTimeout';
import { useServices } from '@/providers/RuntimeProvider';

/** For a screen that the lock does not cover: calls `onTimeout` whenever the app would lock. */
export function useBackgroundTimeout(onTimeout: () => void): void {
  const services = useServices();
  const handleTimeout = useEffectEvent(onTimeout);
  useEffect(() => subscribeToBackgroundTimeout(services, () => handleTimeout()), [services]);
}
