import { createStore, type StoreApi } from 'zustand';

import { detectEmergency } from '@shared/detectEmergency';

import { readData } from '@/lib/api/client';
import { isConnectionError } from '@/lib/api/RequestError';
import { appendTurn, isUnanswered, mergeTurns, type LocalTurn } from '@/lib/assistant/thread';
import { createTaskQueue } from '@/lib/createTaskQueue';
import { findActivePregnancy } from '@/lib/pregnancy/pregnancyState';
import { listEntities } from '@/lib/sync/records';

import type { Account } from '../account';
import type { StoredValue } from '../valueStore';

interface StoredThread {
  turns: LocalTurn[];
  /** The thread was cleared on this device, and the server does not know yet. */
  isDeletionPending: boolean;
}

export type TurnRequest = { status: 'sending' } | { status: 'failed'; error: unknown };

interface ThreadState extends StoredThread {
  /** By turn id. An unanswered turn without a request waits for a connection. */
  requests: Partial<Record<string, TurnRequest>>;
}

export interface ThreadStore extends StoreApi<ThreadState> {
  addQuestion(id: string, body: string): Promise<void>;
  /** Records a failure in `requests` instead of rejecting. */
  sendTurn(id: string): Promise<void>;
  /** Downloads the thread if it changed, and sends the questions that the server has not refused. */
  syncThread(): Promise<void>;
  clearThread(): Promise<void>;
  sendDeletion(): Promise<void>;
}

const STORED_THREAD: StoredValue<StoredThread> = {
  key: 'assistantThread',
  initialValue: { turns: [], isDeletionPending: false },
};

function createThreadStore({
  api,
  values,
  records,
  getProfile,
  getServerTime,
}: Account): ThreadStore {
  const store = createStore<ThreadState>(() => ({
    ...values.getValue(STORED_THREAD),
    requests: {},
  }));
  // One request at a time, so that a deletion never overtakes a question.
  const enqueueTask = createTaskQueue();

  /** Publishes before it persists, so that emergency guidance shows on a phone whose storage is full. */
  function updateThread(patch: Partial<StoredThread>): Promise<void> {
    store.setState(patch);
    const { turns, isDeletionPending } = store.getState();
    return values.setValue(STORED_THREAD, { turns, isDeletionPending });
  }

  function setRequest(id: string, request: TurnRequest | undefined): void {
    store.setState(({ requests }) => ({ requests: { ...requests, [id]: request } }));
  }

  function findTurn(id: string): LocalTurn | undefined {
    return store.getState().turns.find((turn) => turn.id === id);
  }

  function isPregnant(): boolean {
    return Boolean(findActivePregnancy(listEntities(records.getState(), 'pregnancy')));
  }

  async function flushDeletion(): Promise<void> {
    if (store.getState().isDeletionPending) {
      await api.DELETE('/ai/messages');
      await updateThread({ isDeletionPending: false });
    }
  }

  async function requestReply(id: string): Promise<void> {
    await flushDeletion();
    const turn = findTurn(id);
    if (!turn || turn.reply) {
      return;
    }
    const question = {
      id,
      body: turn.body,
      language: getProfile().language,
      isPregnant: isPregnant(),
    };
    const answeredTurn = await readData(api.POST('/ai/messages', { body: question }));
    // She may have cleared the thread during the request.
    if (findTurn(id)) {
      await updateThread({
        turns: appendTurn(store.getState().turns, { ...turn, ...answeredTurn }),
      });
    }
  }

  async function downloadTurns(): Promise<void> {
    await flushDeletion();
    const lastSentAt = store.getState().turns.findLast((turn) => turn.reply)?.sentAt;
    const response = await readData(api.GET('/ai/messages', { params: { query: { lastSentAt } } }));
    const { turns, isDeletionPending } = store.getState();
    if (response.turns && !isDeletionPending) {
      await updateThread({ turns: mergeTurns(turns, response.turns) });
    }
  }

  /** A refusal marks the server reachable, which starts a sync, so resending it there could loop. */
  function isRefused(id: string): boolean {
    const request = store.getState().requests[id];
    return request?.status === 'failed' && !isConnectionError(request.error);
  }

  async function sendTurn(id: string): Promise<void> {
    if (store.getState().requests[id]?.status === 'sending') {
      return;
    }
    setRequest(id, { status: 'sending' });
    try {
      await enqueueTask(() => requestReply(id));
      setRequest(id, undefined);
    } catch (error) {
      setRequest(id, { status: 'failed', error });
    }
  }

  return {
    ...store,
    sendTurn,
    addQuestion(id, body) {
      const detectedCategory = detectEmergency(body, { isPregnant: isPregnant() });
      const turn = {
        id,
        body,
        sentAt: getServerTime().toISOString(),
        reply: null,
        detectedCategory,
      };
      return updateThread({ turns: appendTurn(store.getState().turns, turn) });
    },
    async syncThread() {
      const unansweredTurns = store
        .getState()
        .turns.filter((turn) => isUnanswered(turn) && !isRefused(turn.id));
      await Promise.all([
        enqueueTask(downloadTurns),
        ...unansweredTurns.map((turn) => sendTurn(turn.id)),
      ]);
    },
    clearThread: () => updateThread({ turns: [], isDeletionPending: true }),
    sendDeletion: () => enqueueTask(flushDeletion),
  };
}

const storesByAccount = new WeakMap<Account, ThreadStore>();

/** One store per account, so that a reply still arrives after she leaves the screen. */
export function getThreadStore(account: Account): ThreadStore {
  const store = storesByAccount.get(account) ?? createThreadStore(account);
  storesByAccount.set(account, store);
  return store;
}
