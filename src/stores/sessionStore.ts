import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RequestError } from '@/lib/api/RequestError';
import { createTaskQueue } from '@/lib/createTaskQueue';
import type { PinStorage } from '@/lib/privacy/pinStorage';
import { getTokenSecretName } from '@/lib/privacy/wipeAccount';
import { hasEncryptedStorage } from '@/lib/storage/encryptedStorage';
import type { Schemas } from '@/types/models';

import { GUEST_ACCOUNT_ID, type Account } from './account';
import { adoptGuestRecords, readGuestRecords } from './guestRecords';
import { storeGuestProfile, storeSignInResult, type GuestProfile } from './privacy/accountSetup';
import {
  createAccountTransitions,
  getActiveAccount,
  isSessionExpired,
  type SessionDependencies,
  type SessionState,
} from './privacy/activeAccount';
import type { DeletionStore } from './privacy/deletionStore';
import { STORED_PROFILE } from './profileStore';
import { DANGER_ALERT } from './urgentHelp/dangerAlert';

export { getActiveAccount, isSessionExpired };

interface SignInOptions {
  /** The account's PIN, which the server has accepted. */
  pin?: string;
  /** Moves the guest's records into the account. The caller has verified the guest's PIN. */
  shouldAdoptGuestRecords?: boolean;
}

export interface SessionStore extends StoreApi<SessionState> {
  /** Opens the account that was active when the app last ran. */
  restoreSession(): Promise<void>;
  /** `profile` and `pin` apply to a new guest only. An existing one opens as it is, locked if it has a PIN. */
  continueAsGuest(profile: GuestProfile, pin?: string): Promise<void>;
  signIn(result: Schemas['SignInResult'], options?: SignInOptions): Promise<void>;
  /** Lets another person use the app. The account stays in the device's `localAccounts`. */
  suspendSession(): Promise<void>;
  /** Opens one of the device's `localAccounts`, locked if it has a PIN. */
  resumeSession(accountId: string): Promise<void>;
  /** Revokes the token and keeps the records, which only a new sign-in to that account opens. */
  revokeSession(): Promise<void>;
  /** Wipes the active or unreadable account from this phone. */
  signOut(): Promise<void>;
  /** Wipes the account from this phone, and asks the server to delete it. */
  deleteAccount(): Promise<void>;
}

export function createSessionStore(
  dependencies: SessionDependencies & { pins: PinStorage; deletions: DeletionStore },
): SessionStore {
  const { services, device, pins, deletions } = dependencies;
  const store = createStore<SessionState>(() => ({ status: 'loading' }));
  const enqueueTask = createTaskQueue();
  const { activateAccount, suspendAccount, expireAccount, eraseAccount } = createAccountTransitions(
    store,
    dependencies,
    // A failure leaves the token stored, so the next start receives the same 401.
    (account, error) =>
      void Promise.allSettled([enqueueTask(() => handleUnauthorized(account, error))]),
  );

  async function handleUnauthorized(account: Account, error: RequestError): Promise<void> {
    if (account.token && getActiveAccount(store.getState()) === account) {
      await (error.code === 'account_deleted' ? eraseAccount() : expireAccount(account));
    }
  }

  async function resumeSession(id: string): Promise<void> {
    const token = await services.secrets.readSecret(getTokenSecretName(id));
    const wasWipeInterrupted =
      (token !== null && deletions.hasRequest(token)) || !(await hasEncryptedStorage(services, id));
    await (wasWipeInterrupted ? eraseAccount(id) : activateAccount({ id, token }));
  }

  async function restoreSession(): Promise<void> {
    // Both finish what an earlier process left. Neither may block the start, which repeats them.
    await Promise.allSettled([deletions.restoreRequests(), services.exportFiles.deleteFiles()]);
    try {
      await device.loadState();
      const { activeAccountId, hasSessionExpired } = device.getState();
      if (activeAccountId) {
        await resumeSession(activeAccountId);
      } else {
        store.setState({ status: 'signedOut', hasExpired: hasSessionExpired }, true);
      }
    } catch {
      // On a full disk, a session that has ended signs out and then fails to record it.
      if (store.getState().status !== 'signedOut') {
        store.setState(
          { status: 'unreadable', accountId: device.getState().activeAccountId },
          true,
        );
      }
    }
  }

  async function continueAsGuest(profile: GuestProfile, pin?: string): Promise<void> {
    const isNew = !(await hasEncryptedStorage(services, GUEST_ACCOUNT_ID));
    if (isNew) {
      // Without `pin`, this removes one that the iOS Keychain kept from an earlier install.
      await pins.writePin(GUEST_ACCOUNT_ID, pin ?? null);
    }
    await activateAccount({
      id: GUEST_ACCOUNT_ID,
      token: null,
      isPinVerified: isNew,
      async prepareAccount(account) {
        if (!account.values.getValue(STORED_PROFILE)) {
          await storeGuestProfile(services, account, profile);
        }
      },
    });
  }

  function signIn(result: Schemas['SignInResult'], options: SignInOptions = {}): Promise<void> {
    return activateAccount({
      id: result.user.id,
      token: result.token,
      isPinVerified: true,
      shouldReplaceGuest: options.shouldAdoptGuestRecords,
      async prepareAccount(account) {
        await pins.writePin(account.id, options.pin ?? null);
        await storeSignInResult(services, account, result);
        if (options.shouldAdoptGuestRecords) {
          await copyGuestData(account);
        }
      },
    });
  }

  async function copyGuestData(account: Account): Promise<void> {
    await adoptGuestRecords(account, await readGuestRecords(services));
    const guest = getActiveAccount(store.getState());
    const dangerAlert = guest?.values.getValue(DANGER_ALERT);
    if (dangerAlert) {
      // She may be signing in to consult about that danger sign.
      await account.values.setValue(DANGER_ALERT, dangerAlert);
    }
  }

  /** Not awaited: it must not hold up an offline phone, whose only copy of the token is removed next. */
  function revokeToken(account: Account | null): void {
    if (account?.token) {
      void Promise.allSettled([account.api.POST('/auth/sign-out')]);
    }
  }

  return {
    ...store,
    restoreSession: () => enqueueTask(restoreSession),
    continueAsGuest: (profile, pin) => enqueueTask(() => continueAsGuest(profile, pin)),
    signIn: (result, options) => enqueueTask(() => signIn(result, options)),
    suspendSession: () => enqueueTask(suspendAccount),
    resumeSession: (accountId) => enqueueTask(() => resumeSession(accountId)),
    revokeSession: () =>
      enqueueTask(async () => {
        const account = getActiveAccount(store.getState());
        if (account) {
          revokeToken(account);
          await expireAccount(account);
        }
      }),
    signOut: () =>
      enqueueTask(() => {
        revokeToken(getActiveAccount(store.getState()));
        return eraseAccount();
      }),
    deleteAccount: () =>
      enqueueTask(async () => {
        const token = getActiveAccount(store.getState())?.token;
        if (token) {
          await deletions.queueRequest(token);
        }
        await eraseAccount();
      }),
  };
}
