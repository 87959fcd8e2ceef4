import { createStore, type StoreApi } from 'zustand/vanilla';

import { createApiClient, type ApiClientOptions } from '@/lib/api/client';
import { hasErrorCode } from '@/lib/api/RequestError';
import { createTaskQueue } from '@/lib/createTaskQueue';
import type { SecretStore } from '@/services/StorageServices';

import type { ConnectionStore } from '../connectionStore';
import { createSyncScheduler } from '../syncScheduler';

const SECRET_NAME = 'deletionTokens';

/** `refused`: the session had ended before the request arrived, so the account still exists. */
type DeletionStatus = 'none' | 'pending' | 'sent' | 'refused';

/** Account deletions that the server has not confirmed. Only their session tokens are kept. */
export interface DeletionStore extends StoreApi<{ status: DeletionStatus }> {
  /** Resumes the requests that an earlier process left. */
  restoreRequests(): Promise<void>;
  /** Stores the request, and sends it as soon as the server is reachable. */
  queueRequest(token: string): Promise<void>;
  hasRequest(token: string): boolean;
  /** Sends the stored requests at once. Rejects when the server does not answer. */
  sendRequests(): Promise<void>;
  /** Clears a `sent` or `refused` status that the user has read. */
  acknowledgeResult(): Promise<void>;
}

export function createDeletionStore(
  secrets: SecretStore,
  connection: ConnectionStore,
  apiOptions: ApiClientOptions,
): DeletionStore {
  const store = createStore<{ status: DeletionStatus }>(() => ({ status: 'none' }));
  const enqueueTask = createTaskQueue();
  const scheduler = createSyncScheduler(connection, () => enqueueTask(sendRequests));
  let tokens: string[] = [];

  async function readTokens(): Promise<string[]> {
    return JSON.parse((await secrets.readSecret(SECRET_NAME)) ?? '[]');
  }

  async function storeTokens(nextTokens: string[]): Promise<void> {
    if (nextTokens.length > 0) {
      await secrets.writeSecret(SECRET_NAME, JSON.stringify(nextTokens));
    } else {
      await secrets.removeSecret(SECRET_NAME);
    }
    tokens = nextTokens;
  }

  /** Resolves with whether the account is deleted. */
  async function sendRequest(token: string): Promise<boolean> {
    try {
      await createApiClient({ ...apiOptions, token }).POST('/me/deletion');
      return true;
    } catch (error) {
      if (hasErrorCode(error, 'account_deleted', 'unauthorized')) {
        return hasErrorCode(error, 'account_deleted');
      }
      throw error;
    }
  }

  async function sendRequests(): Promise<void> {
    if (store.getState().status !== 'pending') {
      return;
    }
    for (const token of tokens) {
      if (await sendRequest(token)) {
        await storeTokens(tokens.filter((otherToken) => otherToken !== token));
      }
    }
    scheduler.stop();
    // A refused token stays stored, so the refusal is reported at each start until it is acknowledged.
    store.setState({ status: tokens.length > 0 ? 'refused' : 'sent' });
  }

  function startSending(): void {
    if (tokens.length > 0) {
      store.setState({ status: 'pending' });
      scheduler.stop();
      scheduler.start();
    }
  }

  return {
    ...store,
    restoreRequests: () =>
      enqueueTask(async () => {
        tokens = await readTokens();
        startSending();
      }),
    queueRequest: (token) =>
      enqueueTask(async () => {
        // `tokens` is empty if the secret store was unreadable during restoreRequests.
        await storeTokens([...(await readTokens()), token]);
        startSending();
      }),
    hasRequest: (token) => tokens.includes(token),
    sendRequests: () => enqueueTask(sendRequests),
    acknowledgeResult: () =>
      enqueueTask(async () => {
        if (store.getState().status !== 'pending') {
          await storeTokens([]);
          store.setState({ status: 'none' });
        }
      }),
  };
}
