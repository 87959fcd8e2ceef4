import { max } from 'drizzle-orm';

import { getOnlyRow, type Queryable } from '../../db/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { SECOND_MS } from '../../shared/time.ts';
import { contentItems } from './tables.ts';

const REVISION_CACHE_TTL_MS = 5 * SECOND_MS;

const revisionCache = new WeakMap<Dependencies, { revision: number; readAtMs: number }>();

export async function readLatestRevision(db: Queryable): Promise<number> {
  const rows = await db.select({ revision: max(contentItems.revision) }).from(contentItems);
  return getOnlyRow(rows).revision ?? 0;
}

export async function refreshContentRevision(dependencies: Dependencies): Promise<number> {
  const revision = await readLatestRevision(dependencies.db);
  revisionCache.set(dependencies, { revision, readAtMs: dependencies.clock.now().getTime() });
  return revision;
}

/** Every sync calls this, so an instance reuses the value for REVISION_CACHE_TTL_MS. */
export async function getContentRevision(dependencies: Dependencies): Promise<number> {
  const cached = revisionCache.get(dependencies);
  const nowMs = dependencies.clock.now().getTime();
  if (cached && Math.abs(nowMs - cached.readAtMs) < REVISION_CACHE_TTL_MS) {
    return cached.revision;
  }
  return refreshContentRevision(dependencies);
}
