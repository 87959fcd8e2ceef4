import { createHmac } from 'node:crypto';

import type { Config } from './config.ts';

/** Keyed hash for low-entropy values (codes, phone numbers), which a plain hash would not protect. */
export function hashWithSecret(config: Pick<Config, 'AUTH_SECRET'>, value: string): string {
  return createHmac('sha256', config.AUTH_SECRET).update(value).digest('base64url');
}
