import { useRouter } from 'expo-router';
import { useState } from 'react';

import { readData } from '@/lib/api/client';
import { useRuntime } from '@/providers/RuntimeProvider';
import { readGuestRecords } from '@/stores/guestRecords';
import type { Schemas } from '@/types/models';

import type { WelcomeAnswers } from './useWelcomeAnswers';

type SignInStep =
  | { name: 'identifier' | 'code'; identifier: string }
  | { name: 'guestRecords'; result: Schemas['SignInResult'] };

interface SignInFlow {
  step: SignInStep;
  requestCode(identifier: string): Promise<void>;
  editIdentifier(identifier: string): void;
  verifyCode(identifier: string, code: string): Promise<void>;
  finishSignIn(result: Schemas['SignInResult'], shouldAdoptGuestRecords: boolean): Promise<void>;
  continueAsGuest(): Promise<void>;
}

export function useSignIn(answers: WelcomeAnswers): SignInFlow {
  const router = useRouter();
  const { publicApi, session, services } = useRuntime();
  const [step, setStep] = useState<SignInStep>({ name: 'identifier', identifier: '' });
  const { country, language, ageBand } = answers;

  return {
    step,
    async requestCode(identifier) {
      const sent = await readData(
        publicApi.POST('/auth/request-code', { body: { identifier, country, language } }),
      );
      setStep({ name: 'code', identifier: sent.identifier });
    },
    editIdentifier: (identifier) => setStep({ name: 'identifier', identifier }),
    async verifyCode(identifier, code) {
      const result = await readData(
        publicApi.POST('/auth/verify', { body: { ...answers, identifier, code } }),
      );
      const hasGuestRecords =
        result.user.role === 'member' && (await readGuestRecords(services)).length > 0;
      if (hasGuestRecords) {
        setStep({ name: 'guestRecords', result });
      } else {
        await session.signIn(result);
      }
    },
    finishSignIn: (result, shouldAdoptGuestRecords) =>
      session.signIn(result, { shouldAdoptGuestRecords }),
    async continueAsGuest() {
      await session.continueAsGuest({ country, language, ageBand });
      router.replace('/');
    },
  };
}
