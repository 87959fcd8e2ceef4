import { useAccount } from '@/providers/AccountProvider';
import { useRuntime } from '@/providers/RuntimeProvider';

/** Returns a function that sets the PIN, or removes it for null: on the server first, then on this phone. */
export function usePinUpdate(): (newPin: string | null, currentPin?: string) => Promise<void> {
  const { api, isGuest } = useAccount();
  const { lock } = useRuntime();
  return async (newPin, currentPin) => {
    if (!isGuest) {
      await api.PUT('/me/pin', { body: { currentPin, newPin } });
    }
    await lock.storePin(newPin);
  };
}
