import type { TFunction } from 'i18next';

import { fr } from '@/locales/fr';

import { RequestError } from './api/RequestError';
import { StorageWriteError } from './storage/errors';

function hasMessage(code: string): code is keyof typeof fr.errors {
  return code in fr.errors;
}

/** Returns the sentence that tells the user why an action failed. */
export function describeError(t: TFunction, error: unknown): string {
  if (error instanceof StorageWriteError) {
    return t('errors.storage_write_failed');
  }
  if (error instanceof RequestError && hasMessage(error.code)) {
    return t(`errors.${error.code}`, { minutes: Math.ceil((error.retryAfterSeconds ?? 60) / 60) });
  }
  return t('errors.unknown');
}
