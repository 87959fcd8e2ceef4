import { getPinDelayMs } from '@shared/pin';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@shared/time';

import type { Services } from '@/services/Services';

import { RequestError } from '../api/RequestError';
import { createTaskQueue } from '../createTaskQueue';
import { StorageWriteError, UnreadableKeyError } from '../storage/errors';

/** Lower than the server's maximum: a relative's guesses must not keep her out for a day. */
const MAX_DELAY_MS = HOUR_MS;
/** This part of a delay counts in uptime, so setting the phone's clock forward does not skip it. */
const MAX_UPTIME_DELAY_MS = MINUTE_MS;

interface PinSettings {
  isBiometricUnlockEnabled: boolean;
}

interface StoredPin extends PinSettings {
  salt: string;
  hash: string;
  failureCount: number;
  lastFailureTimeMs: number;
}

/** Each account's PIN hash and failed attempts, in the secret store. */
export interface PinStorage {
  /** Null when the account has no PIN on this phone. */
  readSettings(accountId: string): Promise<PinSettings | null>;
  writeSettings(accountId: string, settings: PinSettings): Promise<void>;
  /** Also turns biometric unlock off. Null removes the PIN. */
  writePin(accountId: string, pin: string | null): Promise<void>;
  /** Rejects as the server does, with `pin_incorrect` or `pin_throttled`. */
  verifyPin(accountId: string, pin: string): Promise<void>;
}

export function getPinSecretName(accountId: string): string {
  return `pin.${accountId}`;
}

function getDelayMs(failureCount: number): number {
  return Math.min(getPinDelayMs(failureCount), MAX_DELAY_MS);
}

export function createPinStorage(
  services: Pick<Services, 'secrets' | 'crypto' | 'clock' | 'computeSha256' | 'getUptimeMs'>,
): PinStorage {
  const { secrets, clock } = services;
  const enqueueTask = createTaskQueue();
  let delayStartUptimeMs = services.getUptimeMs();

  async function readStoredPin(accountId: string): Promise<StoredPin | null> {
    try {
      return JSON.parse((await secrets.readSecret(getPinSecretName(accountId))) ?? 'null');
    } catch (cause) {
      throw new UnreadableKeyError('PIN secret is unreadable', { cause });
    }
  }

  async function writeStoredPin(accountId: string, storedPin: StoredPin): Promise<void> {
    try {
      await secrets.writeSecret(getPinSecretName(accountId), JSON.stringify(storedPin));
    } catch (cause) {
      throw new StorageWriteError('writing the PIN secret failed', { cause });
    }
  }

  function getRemainingDelayMs({ failureCount, lastFailureTimeMs }: StoredPin): number {
    const delayMs = getDelayMs(failureCount);
    const elapsedUptimeMs = Math.max(0, services.getUptimeMs() - delayStartUptimeMs);
    const elapsedMs = Math.max(elapsedUptimeMs, clock.now().getTime() - lastFailureTimeMs);
    return Math.max(delayMs - elapsedMs, Math.min(delayMs, MAX_UPTIME_DELAY_MS) - elapsedUptimeMs);
  }

  async function verifyPin(accountId: string, pin: string): Promise<void> {
    const storedPin = await readStoredPin(accountId);
    if (!storedPin) {
      throw new Error('account has no stored PIN, expected one to verify');
    }
    const remainingSeconds = Math.ceil(getRemainingDelayMs(storedPin) / SECOND_MS);
    if (remainingSeconds > 0) {
      throw new RequestError(
        'pin_throttled',
        `next attempt in ${remainingSeconds} s`,
        remainingSeconds,
      );
    }

    // Stored before the comparison, so that ending the process does not undo an attempt.
    const failureCount = storedPin.failureCount + 1;
    await writeStoredPin(accountId, {
      ...storedPin,
      failureCount,
      lastFailureTimeMs: clock.now().getTime(),
    });
    delayStartUptimeMs = services.getUptimeMs();
    if ((await services.computeSha256(storedPin.salt + pin)) !== storedPin.hash) {
      throw new RequestError(
        'pin_incorrect',
        'PIN does not match the stored hash',
        getDelayMs(failureCount) / SECOND_MS,
      );
    }
    await writeStoredPin(accountId, { ...storedPin, failureCount: 0 });
  }

  async function writePin(accountId: string, pin: string | null): Promise<void> {
    if (pin === null) {
      await secrets.removeSecret(getPinSecretName(accountId));
      return;
    }
    const salt = services.crypto.generateUuid();
    await writeStoredPin(accountId, {
      salt,
      hash: await services.computeSha256(salt + pin),
      failureCount: 0,
      lastFailureTimeMs: 0,
      isBiometricUnlockEnabled: false,
    });
  }

  return {
    async readSettings(accountId) {
      const storedPin = await readStoredPin(accountId);
      return storedPin && { isBiometricUnlockEnabled: storedPin.isBiometricUnlockEnabled };
    },
    writeSettings: (accountId, settings) =>
      enqueueTask(async () => {
        const storedPin = await readStoredPin(accountId);
        if (storedPin) {
          await writeStoredPin(accountId, { ...storedPin, ...settings });
        }
      }),
    writePin: (accountId, pin) => enqueueTask(() => writePin(accountId, pin)),
    verifyPin: (accountId, pin) => enqueueTask(() => verifyPin(accountId, pin)),
  };
}
