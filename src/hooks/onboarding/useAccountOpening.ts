import { useRouter } from 'expo-router';

import { hasEncryptedStorage } from '@/lib/storage/encryptedStorage';
import { useRuntime } from '@/providers/RuntimeProvider';
import { GUEST_ACCOUNT_ID } from '@/stores/account';
import { getGuestStatus } from '@/stores/guestRecords';
import type { GuestProfile } from '@/stores/privacy/accountSetup';
import { getActiveAccount } from '@/stores/sessionStore';
import type { Schemas } from '@/types/models';

import type { WelcomeAnswers } from './useWelcomeAnswers';

interface Credentials {
  result: Schemas['SignInResult'];
  /** Undefined while the account has no PIN. */
  pin?: string;
  shouldAdoptGuestRecords?: boolean;
}

export type OpeningStep =
  | { name: 'guestRecords'; credentials: Credentials; needsPin: boolean }
  | { name: 'pinOffer'; credentials: Credentials }
  | { name: 'guestPinOffer'; profile: GuestProfile };

/** The steps between the server's acceptance, or "continue without an account", and Home. */
export interface AccountOpening {
  startOpening(credentials: Credentials): Promise<void>;
  adoptGuestRecords(credentials: Credentials, guestPin?: string): Promise<void>;
  declineGuestRecords(credentials: Credentials): Promise<void>;
  answerPinOffer(credentials: Credentials, newPin: string | undefined): Promise<void>;
  startGuestOpening(): Promise<void>;
  openGuest(profile: GuestProfile, newPin?: string): Promise<void>;
}

export function useAccountOpening(
  { country, language, ageBand }: WelcomeAnswers,
  showStep: (step: OpeningStep) => void,
): AccountOpening {
  const router = useRouter();
  const { publicApi, session, services, pins } = useRuntime();

  async function answerPinOffer(
    { result, ...options }: Credentials,
    newPin: string | undefined,
  ): Promise<void> {
    if (newPin) {
      const headers = { Authorization: `Bearer ${result.token}` };
      await publicApi.PUT('/me/pin', { headers, body: { newPin } });
    }
    await session.signIn(result, { ...options, pin: newPin });
  }

  async function finishOpening(credentials: Credentials): Promise<void> {
    const { result, ...options } = credentials;
    if (options.pin) {
      await session.signIn(result, options);
    } else {
      showStep({ name: 'pinOffer', credentials });
    }
  }

  async function openGuest(profile: GuestProfile, newPin?: string): Promise<void> {
    await session.continueAsGuest(profile, newPin);
    router.replace('/');
  }

  return {
    answerPinOffer,
    openGuest,
    declineGuestRecords: finishOpening,
    async startOpening(credentials) {
      const guestStatus = await getGuestStatus(services, pins);
      if (guestStatus === 'empty') {
        // Adoption removes the empty guest that she signs in from.
        const shouldAdoptGuestRecords = getActiveAccount(session.getState())?.isGuest;
        await finishOpening({ ...credentials, shouldAdoptGuestRecords });
      } else if (credentials.result.user.role === 'member') {
        showStep({ name: 'guestRecords', credentials, needsPin: guestStatus === 'protected' });
      } else {
        await finishOpening(credentials);
      }
    },
    async adoptGuestRecords(credentials, guestPin) {
      const adoption = { ...credentials, shouldAdoptGuestRecords: true };
      if (guestPin) {
        await pins.verifyPin(GUEST_ACCOUNT_ID, guestPin);
      }
      // Protected records stay protected: an account without a PIN takes the guest's.
      await (guestPin && !credentials.pin
        ? answerPinOffer(adoption, guestPin)
        : finishOpening(adoption));
    },
    async startGuestOpening() {
      if (!ageBand) {
        router.replace('/welcome');
        return;
      }
      const profile = { country, language, ageBand };
      if (await hasEncryptedStorage(services, GUEST_ACCOUNT_ID)) {
        await openGuest(profile);
      } else {
        showStep({ name: 'guestPinOffer', profile });
      }
    },
  };
}
