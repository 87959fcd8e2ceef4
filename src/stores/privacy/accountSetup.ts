// What is written to an account's storage before it becomes the active one.
import { getTokenSecretName } from '@/lib/privacy/wipeAccount';
import { sampleServerClock } from '@/lib/sync/serverClock';
import type { Services } from '@/services/Services';
import type { Schemas } from '@/types/models';

import { SERVER_CLOCK, type Account } from '../account';
import { storeServerProfile, type Profile } from '../profileStore';

export type GuestProfile = Pick<Profile, 'country' | 'language' | 'ageBand'>;

export function storeGuestProfile(
  { clock }: Services,
  { id, values }: Account,
  guestProfile: GuestProfile,
): Promise<void> {
  return storeServerProfile(values, {
    ...guestProfile,
    id,
    role: 'member',
    displayName: '',
    phone: null,
    email: null,
    createdAt: clock.now().toISOString(),
    profileRevision: 0,
  });
}

export async function storeSignInResult(
  { secrets, clock }: Services,
  { values, records }: Account,
  { token, user, serverTime }: Schemas['SignInResult'],
): Promise<void> {
  await secrets.writeSecret(getTokenSecretName(user.id), token);
  await storeServerProfile(values, user);
  await values.setValue(SERVER_CLOCK, sampleServerClock(serverTime, clock.now()));
  // Restoring a server backup ends all sessions, so a new session offers every record again.
  await records.replica.resetSync();
}
