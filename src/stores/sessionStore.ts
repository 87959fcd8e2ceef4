import { createStore, type StoreApi } from 'zustand/vanilla';

import { createApiClient, type ApiClientOptions } from '@/lib/api/client';
import { createTaskQueue } from '@/lib/createTaskQueue';
import { getTokenSecretName, wipeAccount } from '@/lib/privacy/wipeAccount';
import { openEncryptedStorage } from '@/lib/storage/encryptedStorage';
import { UnreadableKeyError } from '@/lib/storage/errors';
import { sampleServerClock } from '@/lib/sync/serverClock';
import type { Services } from '@/services/Services';
import type { Schemas } from '@/types/models';

import { createAccount, GUEST_ACCOUNT_ID, SERVER_CLOCK, type Account } from './account';
import type { ConnectionStore } from './connectionStore';
import type { DeviceStore } from './deviceStore';
import { adoptGuestRecords, readGuestRecords } from './guestRecords';
import { STORED_PROFILE, storeServerProfile, type Profile } from './profileStore';

export type SessionState =
  | { status: 'loading' }
  | { status: 'signedOut'; hasExpired: boolean }
  | { status: 'active'; account: Account }
  /** The account's data exists but could not be opened. Nothing was changed. */
  | { status: 'unreadable'; accountId: string | null };

export type GuestProfile = Pick<Profile, 'country' | 'language' | 'ageBand'>;

export interface SessionStore extends StoreApi<SessionState> {
  /** Opens the account that was active when the app last ran. */
  restoreSession(): Promise<void>;
  continueAsGuest(profile: GuestProfile): Promise<void>;
  signIn(
    result: Schemas['SignInResult'],
    options?: { shouldAdoptGuestRecords: boolean },
  ): Promise<void>;
  /** Wipes the active or unreadable account from this phone. */
  signOut(): Promise<void>;
}

interface SessionOptions {
  services: Services;
  device: DeviceStore;
  connection: ConnectionStore;
  apiOptions: ApiClientOptions;
}

export function getActiveAccount(state: SessionState): Account | null {
  return state.status === 'active' ? state.account : null;
}

export function createSessionStore({
  services,
  device,
  connection,
  apiOptions,
}: SessionOptions): SessionStore {
  const store = createStore<SessionState>(() => ({ status: 'loading' }));
  const enqueueTask = createTaskQueue();

  /** Returns to Sign-in and keeps the account's records and sync queue for its next sign-in. */
  async function expireSession(account: Account): Promise<void> {
    if (getActiveAccount(store.getState()) !== account) {
      return;
    }
    await account.close();
    await device.updateState({ activeAccountId: null, ageBand: account.getProfile().ageBand });
    store.setState({ status: 'signedOut', hasExpired: true }, true);
  }

  async function openAccount(id: string, token: string | null): Promise<Account> {
    const storage = await openEncryptedStorage(services, id);
    const api = createApiClient({
      ...apiOptions,
      token,
      onUnauthorized: () => token && void enqueueTask(() => expireSession(account)),
    });
    const account = createAccount({ id, token, api, services, connection, storage });
    return account;
  }

  /** Opens an account, lets `prepareAccount` write to it, then makes it the active one. */
  async function activateAccount(
    id: string,
    token: string | null,
    prepareAccount?: (account: Account) => Promise<void>,
  ): Promise<void> {
    const previousAccount = getActiveAccount(store.getState());
    try {
      const account = await openAccount(id, token);
      await prepareAccount?.(account);
      if (!account.values.getValue(STORED_PROFILE) || (!token && !account.isGuest)) {
        store.setState({ status: 'signedOut', hasExpired: !account.isGuest }, true);
        return;
      }
      const { language, country } = account.getProfile();
      if (device.getState().activeAccountId !== id) {
        await device.updateState({ activeAccountId: id, language, country, ageBand: null });
      }
      store.setState({ status: 'active', account }, true);
      if (token) {
        account.sync.start();
      }
    } catch (error) {
      if (!(error instanceof UnreadableKeyError)) {
        throw error;
      }
      store.setState({ status: 'unreadable', accountId: id }, true);
    }
    await previousAccount?.close();
  }

  async function restoreSession(): Promise<void> {
    try {
      await device.loadState();
      const { activeAccountId } = device.getState();
      if (activeAccountId) {
        await activateAccount(
          activeAccountId,
          await services.secrets.readSecret(getTokenSecretName(activeAccountId)),
        );
      } else {
        store.setState({ status: 'signedOut', hasExpired: false }, true);
      }
    } catch {
      store.setState({ status: 'unreadable', accountId: device.getState().activeAccountId }, true);
    }
  }

  function continueAsGuest(guestProfile: GuestProfile): Promise<void> {
    return activateAccount(GUEST_ACCOUNT_ID, null, async ({ id, values }) => {
      if (!values.getValue(STORED_PROFILE)) {
        const createdAt = services.clock.now().toISOString();
        await storeServerProfile(values, {
          ...guestProfile,
          id,
          role: 'member',
          displayName: '',
          phone: null,
          email: null,
          createdAt,
          profileRevision: 0,
        });
      }
    });
  }

  async function signIn(
    { token, user, serverTime }: Schemas['SignInResult'],
    shouldAdoptGuestRecords: boolean,
  ): Promise<void> {
    await activateAccount(user.id, token, async (account) => {
      await services.secrets.writeSecret(getTokenSecretName(user.id), token);
      await storeServerProfile(account.values, user);
      await account.values.setValue(
        SERVER_CLOCK,
        sampleServerClock(serverTime, services.clock.now()),
      );
      // Restoring a server backup ends all sessions, so a new session offers every record again.
      await account.records.replica.resetSync();
      if (shouldAdoptGuestRecords) {
        await adoptGuestRecords(account, await readGuestRecords(services));
      }
    });
    if (shouldAdoptGuestRecords && store.getState().status === 'active') {
      await wipeAccount(services, GUEST_ACCOUNT_ID);
    }
  }

  async function signOut(): Promise<void> {
    const state = store.getState();
    const account = getActiveAccount(state);
    const accountId = state.status === 'unreadable' ? state.accountId : account?.id;
    if (account?.token) {
      // Not awaited: sign-out works offline, and the only copy of the token is wiped below.
      void Promise.allSettled([account.api.POST('/auth/sign-out')]);
    }
    await account?.close();
    if (accountId) {
      await wipeAccount(services, accountId);
    }
    await services.push.cancelAll();
    await device.updateState({ activeAccountId: null, ageBand: null, consent: null });
    store.setState({ status: 'signedOut', hasExpired: false }, true);
  }

  return {
    ...store,
    restoreSession: () => enqueueTask(restoreSession),
    continueAsGuest: (profile) => enqueueTask(() => continueAsGuest(profile)),
    signIn: (result, options) =>
      enqueueTask(() => signIn(result, options?.shouldAdoptGuestRecords ?? false)),
    signOut: () => enqueueTask(signOut),
  };
}
