import { createStore, type StoreApi } from 'zustand/vanilla';

import { subscribeToBackgroundTimeout } from '@/lib/privacy/backgroundTimeout';
import type { PinStorage } from '@/lib/privacy/pinStorage';
import type { BiometricService } from '@/services/PrivacyServices';
import type { Services } from '@/services/Services';

export interface LockState {
  hasPin: boolean;
  isBiometricUnlockEnabled: boolean;
  isLocked: boolean;
}

/** The open account's PIN lock. */
export interface LockStore extends StoreApi<LockState> {
  /** Loads an account's settings. An account with a PIN starts locked, unless `isPinVerified`. */
  attachAccount(accountId: string, isPinVerified: boolean): Promise<void>;
  detachAccount(): void;
  lockApp(): void;
  verifyPin(pin: string): Promise<void>;
  unlockWithPin(pin: string): Promise<void>;
  unlockWithBiometrics: BiometricService['authenticateUser'];
  /** Changes this phone's copy only. Null removes the PIN. */
  storePin(pin: string | null): Promise<void>;
  setBiometricUnlock(isEnabled: boolean): Promise<void>;
}

const STATE_WITHOUT_PIN: LockState = {
  hasPin: false,
  isBiometricUnlockEnabled: false,
  isLocked: false,
};

export function createLockStore(services: Services, pins: PinStorage): LockStore {
  const store = createStore(() => STATE_WITHOUT_PIN);
  let attachedAccountId: string | undefined;

  function getAccountId(): string {
    if (!attachedAccountId) {
      throw new Error('lock has no account, expected attachAccount to be called first');
    }
    return attachedAccountId;
  }

  function lockApp(): void {
    store.setState(({ hasPin }) => ({ isLocked: hasPin }));
  }

  /** Another account can have been opened while this one's PIN or fingerprint was being checked. */
  function unlockAccount(accountId: string): void {
    if (accountId === attachedAccountId) {
      store.setState({ isLocked: false });
    }
  }

  subscribeToBackgroundTimeout(services, lockApp);

  return {
    ...store,
    lockApp,
    async attachAccount(accountId, isPinVerified) {
      const settings = await pins.readSettings(accountId);
      attachedAccountId = accountId;
      store.setState(
        settings ? { ...settings, hasPin: true, isLocked: !isPinVerified } : STATE_WITHOUT_PIN,
      );
    },
    detachAccount() {
      attachedAccountId = undefined;
      store.setState(STATE_WITHOUT_PIN);
    },
    verifyPin: (pin) => pins.verifyPin(getAccountId(), pin),
    async unlockWithPin(pin) {
      const accountId = getAccountId();
      await pins.verifyPin(accountId, pin);
      unlockAccount(accountId);
    },
    async unlockWithBiometrics(labels) {
      const accountId = getAccountId();
      const isAccepted =
        store.getState().isBiometricUnlockEnabled &&
        (await services.biometrics.authenticateUser(labels));
      if (isAccepted) {
        unlockAccount(accountId);
      }
      return isAccepted;
    },
    async storePin(pin) {
      await pins.writePin(getAccountId(), pin);
      store.setState(
        pin === null ? STATE_WITHOUT_PIN : { hasPin: true, isBiometricUnlockEnabled: false },
      );
    },
    async setBiometricUnlock(isBiometricUnlockEnabled) {
      await pins.writeSettings(getAccountId(), { isBiometricUnlockEnabled });
      store.setState({ isBiometricUnlockEnabled });
    },
  };
}
