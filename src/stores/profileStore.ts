import { readData, type ApiClient } from '@/lib/api/client';
import { hasErrorCode } from '@/lib/api/RequestError';
import type { Schemas } from '@/types/models';

import type { StoredValue, ValueStore } from './valueStore';

export type Profile = Schemas['User'];
export type ProfilePatch = Schemas['ProfilePatch'];

interface StoredProfile {
  /** The server's last version, with `pendingPatch` applied. */
  profile: Profile;
  pendingPatch: ProfilePatch | null;
}

export const STORED_PROFILE: StoredValue<StoredProfile | null> = {
  key: 'profile',
  initialValue: null,
};

/** Stores the server's version. Changes that are not uploaded yet stay on top of it. */
export function storeServerProfile(
  values: ValueStore,
  user: Profile,
  uploadedPatch?: ProfilePatch,
): Promise<void> {
  return values.updateValue(STORED_PROFILE, (stored) => {
    const pendingPatch =
      !stored || stored.pendingPatch === uploadedPatch ? null : stored.pendingPatch;
    return { profile: { ...user, ...pendingPatch }, pendingPatch };
  });
}

export function patchProfile(values: ValueStore, patch: ProfilePatch): Promise<void> {
  return values.updateValue(
    STORED_PROFILE,
    (stored) =>
      stored && {
        profile: { ...stored.profile, ...patch },
        pendingPatch: { ...stored.pendingPatch, ...patch },
      },
  );
}

async function uploadPatch(api: ApiClient, patch: ProfilePatch): Promise<Profile> {
  try {
    return await readData(api.PATCH('/me', { body: patch }));
  } catch (error) {
    // A refused patch would otherwise fail every later sync.
    if (hasErrorCode(error, 'invalid_request', 'forbidden')) {
      return readData(api.GET('/me'));
    }
    throw error;
  }
}

export async function syncProfile(
  api: ApiClient,
  values: ValueStore,
  serverRevision: number,
): Promise<void> {
  const stored = values.getValue(STORED_PROFILE);
  if (stored?.pendingPatch) {
    await storeServerProfile(
      values,
      await uploadPatch(api, stored.pendingPatch),
      stored.pendingPatch,
    );
  } else if (stored?.profile.profileRevision !== serverRevision) {
    await storeServerProfile(values, await readData(api.GET('/me')));
  }
}
