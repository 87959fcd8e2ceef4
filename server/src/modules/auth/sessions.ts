import { createHash, randomBytes } from 'node:crypto';

import { eq, lte, sql } from 'drizzle-orm';

import type { Database, Queryable } from '../../db/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createHttpError } from '../../http/errors.ts';
import type { Role } from '../../shared/profile.ts';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../shared/time.ts';
import { users } from '../account/tables.ts';
import { sessions } from './tables.ts';

const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;
/** `lastUsedAt` is written at most this often, so that most requests only read. */
const LAST_USED_RESOLUTION_MS = HOUR_MS;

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

interface CallerQuery {
  execute(parameters: { tokenHash: string }): Promise<Caller[]>;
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
      })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
      .prepare('find_caller');
  callerQueries.set(db, query);
  return query;
}

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

/** Returns the new session's bearer token. Only its hash is stored. */
export async function createSession(db: Queryable, userId: string, now: Date): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insert(sessions)
    .values({ userId, tokenHash: hashToken(token), createdAt: now, lastUsedAt: now });
  return token;
}

export async function authenticateToken(
  { db, clock }: Dependencies,
  token: string,
): Promise<Caller> {
  const [caller] = await getCallerQuery(db).execute({ tokenHash: hashToken(token) });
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
  return caller;
}

export async function revokeSession(db: Queryable, sessionId: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.id, sessionId));
}

export async function deleteExpiredSessions({ db, clock }: Dependencies): Promise<void> {
  await db
    .delete(sessions)
    .where(lte(sessions.lastUsedAt, addMilliseconds(clock.now(), -SESSION_IDLE_TIMEOUT_MS)));
}
