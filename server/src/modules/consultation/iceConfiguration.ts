import { createHmac, randomBytes } from 'node:crypto';

import type { Config } from '../../config.ts';
import { HOUR_MS, SECOND_MS } from '../../shared/time.ts';
import type { IceConfiguration } from './schemas.ts';

const CREDENTIAL_LIFETIME_MS = HOUR_MS;

/** Issues credentials for coturn's `use-auth-secret` mode. No public server is ever named. */
export function createIceConfiguration(
  { TURN_URLS, TURN_SECRET }: Config,
  now: Date,
): IceConfiguration {
  if (!TURN_URLS || !TURN_SECRET) {
    return { iceServers: [], iceTransportPolicy: 'all' };
  }
  const expirySeconds = Math.floor((now.getTime() + CREDENTIAL_LIFETIME_MS) / SECOND_MS);
  // The suffix is random because coturn logs the username.
  const username = `${expirySeconds}:${randomBytes(8).toString('hex')}`;
  const credential = createHmac('sha1', TURN_SECRET).update(username).digest('base64');
  return {
    iceServers: [{ urls: TURN_URLS, username, credential }],
    // Through the relay, neither participant learns the other's IP address.
    iceTransportPolicy: TURN_URLS.some((url) => url.startsWith('turn')) ? 'relay' : 'all',
  };
}
