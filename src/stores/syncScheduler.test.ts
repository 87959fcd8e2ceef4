import { HOUR_MS } from '@shared/time';
import { createStore } from 'zustand/vanilla';

import { createSyncScheduler } from './syncScheduler';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startScheduler(runSync = jest.fn(async () => undefined), state = {}) {
  const connection = createStore(() => ({
    isConnected: true,
    isServerReachable: true,
    isForeground: true,
    ...state,
  }));
  const scheduler = createSyncScheduler(connection, runSync);
  scheduler.start();
  await jest.advanceTimersByTimeAsync(0);
  return { connection, scheduler, runSync };
}

it('syncs once in an idle hour', async () => {
  const { runSync } = await startScheduler();

  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(runSync).toHaveBeenCalledTimes(1);
});

it.each(['isConnected', 'isForeground'])('syncs when %s becomes true', async (field) => {
  const { connection, runSync } = await startScheduler();
  connection.setState({ [field]: false });

  connection.setState({ [field]: true });
  await jest.advanceTimersByTimeAsync(0);

  expect(runSync).toHaveBeenCalledTimes(2);
});

it('makes one sync of several writes', async () => {
  const { scheduler, runSync } = await startScheduler();

  scheduler.requestSync();
  scheduler.requestSync();
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(runSync).toHaveBeenCalledTimes(2);
});

it('retries until a sync succeeds', async () => {
  const runSync = jest
    .fn()
    .mockRejectedValueOnce(new Error('first'))
    .mockRejectedValueOnce(new Error('second'));
  await startScheduler(runSync);

  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(runSync).toHaveBeenCalledTimes(3);
});

it('backs off while syncs keep failing', async () => {
  const { runSync } = await startScheduler(jest.fn().mockRejectedValue(new Error('unreachable')));

  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(runSync.mock.calls.length).toBeLessThan(35);
});

it('does not try without a network', async () => {
  const { runSync } = await startScheduler(undefined, { isConnected: false });

  expect(runSync).not.toHaveBeenCalled();
});
