import type { Clock } from '@shared/time';

import type { Schemas } from '@/types/models';

import { addAccountRoutes, type FakeAccounts } from './accountRoutes';
import { addBookingRoutes } from './booking/routes';
import { createFakeRouter, type FakeRouter } from './fakeRouter';
import { addContentRoutes } from './learn/routes';

export interface InMemoryServer extends FakeRouter, FakeAccounts {
  /** Increment one to make the next sync report that this kind of data changed. */
  revisions: { bookings: number; content: number };
  /** Every version that the user uploaded, oldest first. A cursor is an index into it. */
  getRecordLog(userId: string): Schemas['ServerRecord'][];
}

/** Stores what screen tests send, and applies no business rule. A test sets any other answer itself. */
export function createInMemoryServer(clock: Clock): InMemoryServer {
  const router = createFakeRouter();
  const accounts = addAccountRoutes(router, clock);
  const recordLogs = new Map<string, Schemas['ServerRecord'][]>();
  const revisions = { bookings: 0, content: 0 };

  function getRecordLog(userId: string): Schemas['ServerRecord'][] {
    const log = recordLogs.get(userId) ?? [];
    recordLogs.set(userId, log);
    return log;
  }

  router.setHandler('get', '/records', ({ token, query }) => {
    const user = accounts.getUserByToken(token);
    const log = getRecordLog(user.id);
    return {
      records: log.slice(Number(query.cursor)),
      cursor: log.length,
      hasMore: false,
      serverTime: clock.now().toISOString(),
      revisions: { ...revisions, profile: user.profileRevision },
    };
  });

  router.setHandler('put', '/records', ({ token, body: { mutations } }) => {
    const log = getRecordLog(accounts.getUserByToken(token).id);
    const previousCursor = log.length;
    log.push(...mutations.map(({ mutationId, ...record }) => record));
    return {
      results: mutations.map(({ mutationId }) => ({ mutationId, status: 'applied' as const })),
      previousCursor,
      cursor: log.length,
    };
  });

  addBookingRoutes(router);
  addContentRoutes(router);
  return { ...router, ...accounts, revisions, getRecordLog };
}
