import type { StoreApi } from 'zustand/vanilla';

import { createApiClient, type ApiClientOptions } from '@/lib/api/client';
import type { RequestError } from '@/lib/api/RequestError';
import { addLocalAccount, removeLocalAccount } from '@/lib/privacy/localAccounts';
import { getTokenSecretName, wipeAccount } from '@/lib/privacy/wipeAccount';
import { openEncryptedStorage } from '@/lib/storage/encryptedStorage';
import { UnreadableKeyError } from '@/lib/storage/errors';
import type { Services } from '@/services/Services';

import { createAccount, GUEST_ACCOUNT_ID, type Account } from '../account';
import type { ConnectionStore } from '../connectionStore';
import type { DeviceState, DeviceStore } from '../deviceStore';
import { STORED_PROFILE } from '../profileStore';
import type { LockStore } from './lockStore';

export type SessionState =
  | { status: 'loading' }
  | { status: 'signedOut'; hasExpired: boolean }
  | { status: 'active'; account: Account }
  /** The account's data exists but could not be opened. Nothing was changed. */
  | { status: 'unreadable'; accountId: string | null };

export function getActiveAccount(state: SessionState): Account | null {
  return state.status === 'active' ? state.account : null;
}

export function isSessionExpired(state: SessionState): boolean {
  return state.status === 'signedOut' && state.hasExpired;
}

function getCurrentAccountId(state: SessionState): string | null {
  return state.status === 'unreadable' ? state.accountId : (getActiveAccount(state)?.id ?? null);
}

export interface SessionDependencies {
  services: Services;
  device: DeviceStore;
  connection: ConnectionStore;
  lock: LockStore;
  apiOptions: ApiClientOptions;
}

interface Activation {
  id: string;
  token: string | null;
  /** True when the user has just entered or chosen the account's PIN. */
  isPinVerified?: boolean;
  /** Wipes the guest, but only after every write that the activation needs has succeeded. */
  shouldReplaceGuest?: boolean;
  /** Writes to the account before any screen sees it. */
  prepareAccount?(account: Account): Promise<void>;
}

/** The transitions of SessionState. The caller runs them one at a time. */
interface AccountTransitions {
  activateAccount(activation: Activation): Promise<void>;
  /** Closes the account and keeps everything, so that it opens again offline. */
  suspendAccount(): Promise<void>;
  /** Returns to Sign-in, and keeps the records and sync queue for the account's next sign-in. */
  expireAccount(account: Account): Promise<void>;
  /** Removes an account from this phone. `id` defaults to the active or unreadable one. */
  eraseAccount(id?: string | null): Promise<void>;
}

export function createAccountTransitions(
  store: StoreApi<SessionState>,
  { services, device, connection, lock, apiOptions }: SessionDependencies,
  onUnauthorized: (account: Account, error: RequestError) => void,
): AccountTransitions {
  async function openAccount({ id, token }: Activation): Promise<Account> {
    const storage = await openEncryptedStorage(services, id);
    const api = createApiClient({
      ...apiOptions,
      token,
      onUnauthorized: (error) => onUnauthorized(account, error),
    });
    const account = createAccount({ id, token, api, services, connection, storage });
    return account;
  }

  function omitLocalAccount(id: string): Pick<DeviceState, 'localAccounts'> {
    return { localAccounts: removeLocalAccount(device.getState().localAccounts, id) };
  }

  /** The account's screens unmount with the state change, so the lock is released after it. */
  function publishInactiveState(state: SessionState): void {
    store.setState(state, true);
    lock.detachAccount();
  }

  /** Signs out even if `removeData` or the write fails: a closed account must not stay on screen. */
  async function deactivateAccount(
    patch: Partial<DeviceState>,
    { hasExpired = false, removeData }: { hasExpired?: boolean; removeData?(): Promise<void> } = {},
  ): Promise<void> {
    await getActiveAccount(store.getState())?.close();
    try {
      await removeData?.();
      await device.updateState({ ...patch, activeAccountId: null, hasSessionExpired: hasExpired });
    } finally {
      publishInactiveState({ status: 'signedOut', hasExpired });
    }
  }

  async function publishAccount(
    account: Account,
    { isPinVerified = false, shouldReplaceGuest = false }: Activation,
  ): Promise<void> {
    const { localAccounts } = shouldReplaceGuest
      ? omitLocalAccount(GUEST_ACCOUNT_ID)
      : device.getState();
    const { language, country } = account.getProfile();
    if (device.getState().activeAccountId !== account.id) {
      await device.updateState({
        activeAccountId: account.id,
        hasSessionExpired: false,
        localAccounts: addLocalAccount(localAccounts, account.id),
        language,
        country,
        ageBand: null,
      });
    }
    if (shouldReplaceGuest) {
      await getActiveAccount(store.getState())?.close();
      await wipeAccount(services, GUEST_ACCOUNT_ID);
    }
    await lock.attachAccount(account.id, isPinVerified);
    store.setState({ status: 'active', account }, true);
    if (account.token) {
      account.sync.start();
    }
  }

  return {
    async activateAccount(activation) {
      const previousAccount = getActiveAccount(store.getState());
      try {
        const account = await openAccount(activation);
        await activation.prepareAccount?.(account);
        if (account.values.getValue(STORED_PROFILE) && (account.token || account.isGuest)) {
          await publishAccount(account, activation);
        } else {
          await deactivateAccount(omitLocalAccount(account.id), { hasExpired: !account.isGuest });
        }
      } catch (error) {
        if (!(error instanceof UnreadableKeyError)) {
          throw error;
        }
        publishInactiveState({ status: 'unreadable', accountId: activation.id });
      }
      await previousAccount?.close();
    },
    // Without an age band, the next person goes through Welcome and its consent.
    suspendAccount: () => deactivateAccount({ ageBand: null }),
    expireAccount: ({ id }) =>
      deactivateAccount(omitLocalAccount(id), {
        hasExpired: true,
        removeData: () => services.secrets.removeSecret(getTokenSecretName(id)),
      }),
    eraseAccount(id = getCurrentAccountId(store.getState())) {
      if (!id) {
        return deactivateAccount({});
      }
      const { localAccounts } = omitLocalAccount(id);
      // A remaining account needs the consent to go straight to Sign-in after a 401.
      const consent = localAccounts.length > 0 ? device.getState().consent : null;
      return deactivateAccount(
        { localAccounts, consent, ageBand: null, country: null },
        { removeData: () => wipeAccount(services, id) },
      );
    },
  };
}
