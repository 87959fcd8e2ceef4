import { createHash, randomBytes } from 'node:crypto';

import { and, desc, eq, lte, ne, sql } from 'drizzle-orm';

import type { Database, Queryable } from '../../db/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createHttpError } from '../../http/errors.ts';
import type { Role } from '../../shared/profile.ts';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../shared/time.ts';
import { users, type UserRow } from '../account/tables.ts';
import { createAuthError } from './errors.ts';
import type { Session } from './schemas.ts';
import { deletedAccountTokens, sessions } from './tables.ts';

const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;
/** `lastUsedAt` is written at most this often, so that most requests only read. */
const LAST_USED_RESOLUTION_MS = HOUR_MS;
const MAX_LISTED_SESSION_COUNT = 100;

/** The authenticated user. The revisions let a no-change sync finish with this one query. */
export interface Caller {
  sessionId: string;
  lastUsedAt: Date;
  userId: string;
  role: Role;
  recordsRevision: number;
  profileRevision: number;
  bookingsRevision: number;
}

type CallerRow = Caller & Pick<UserRow, 'deletionRequestedAt' | 'deletionScheduledFor'>;

interface CallerQuery {
  execute(parameters: { tokenHash: string }): Promise<CallerRow[]>;
}

const callerQueries = new WeakMap<Database, CallerQuery>();

/** Every authenticated request runs this query, so it is built and planned once per database. */
function getCallerQuery(db: Database): CallerQuery {
  const query =
    callerQueries.get(db) ??
    db
      .select({
        sessionId: sessions.id,
        lastUsedAt: sessions.lastUsedAt,
        userId: users.id,
        role: users.role,
        recordsRevision: users.recordsRevision,
        profileRevision: users.profileRevision,
        bookingsRevision: users.bookingsRevision,
        deletionRequestedAt: users.deletionRequestedAt,
        deletionScheduledFor: users.deletionScheduledFor,
      })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
      .prepare('find_caller');
  callerQueries.set(db, query);
  return query;
}

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

/** Returns the new session's bearer token. Only its hash is stored. */
export async function createSession(
  db: Queryable,
  userId: string,
  now: Date,
  deviceName = '',
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insert(sessions)
    .values({ userId, tokenHash: hashToken(token), deviceName, createdAt: now, lastUsedAt: now });
  return token;
}

export async function authenticateToken(
  { db, clock }: Dependencies,
  token: string,
): Promise<Caller> {
  const tokenHash = hashToken(token);
  const [caller] = await getCallerQuery(db).execute({ tokenHash });
  const isAccountDeleted = caller
    ? caller.deletionRequestedAt !== null
    : (await db.$count(deletedAccountTokens, eq(deletedAccountTokens.tokenHash, tokenHash))) > 0;
  if (isAccountDeleted) {
    throw createAuthError('account_deleted', 'token belongs to a deleted account');
  }
  if (!caller) {
    throw createHttpError('unauthorized', 'token is unknown or revoked');
  }
  const now = clock.now();
  const idleMs = now.getTime() - caller.lastUsedAt.getTime();
  if (idleMs >= SESSION_IDLE_TIMEOUT_MS) {
    throw createHttpError('unauthorized', 'token expired after 90 days without use');
  }
  if (idleMs >= LAST_USED_RESOLUTION_MS) {
    await db.update(sessions).set({ lastUsedAt: now }).where(eq(sessions.id, caller.sessionId));
  }
  if (caller.deletionScheduledFor) {
    await db.update(users).set({ deletionScheduledFor: null }).where(eq(users.id, caller.userId));
  }
  return caller;
}

/** Most recently used first. */
export async function listSessions(db: Queryable, caller: Caller): Promise<Session[]> {
  const rows = await db
    .select()
    .from(sessions)
    .where(eq(sessions.userId, caller.userId))
    .orderBy(desc(sessions.lastUsedAt))
    .limit(MAX_LISTED_SESSION_COUNT);
  return rows.map(({ id, deviceName, createdAt, lastUsedAt }) => ({
    id,
    deviceName,
    createdAt: createdAt.toISOString(),
    lastUsedAt: lastUsedAt.toISOString(),
    isCurrent: id === caller.sessionId,
  }));
}

/** Does nothing unless the session belongs to `userId`. */
export async function revokeSession(
  db: Queryable,
  userId: string,
  sessionId: string,
): Promise<void> {
  await db.delete(sessions).where(and(eq(sessions.userId, userId), eq(sessions.id, sessionId)));
}

export async function revokeOtherSessions(db: Queryable, caller: Caller): Promise<void> {
  await db
    .delete(sessions)
    .where(and(eq(sessions.userId, caller.userId), ne(sessions.id, caller.sessionId)));
}

/** The revoked tokens answer `account_deleted` from then on. */
export async function revokeSessionsOfDeletedUser(db: Queryable, userId: string): Promise<void> {
  const revokedTokens = await db
    .delete(sessions)
    .where(eq(sessions.userId, userId))
    .returning({ tokenHash: sessions.tokenHash });
  if (revokedTokens.length > 0) {
    await db.insert(deletedAccountTokens).values(revokedTokens);
  }
}

export async function deleteExpiredSessions({ db, clock }: Dependencies): Promise<void> {
  await db
    .delete(sessions)
    .where(lte(sessions.lastUsedAt, addMilliseconds(clock.now(), -SESSION_IDLE_TIMEOUT_MS)));
}
