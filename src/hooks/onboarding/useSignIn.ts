import { MAX_DEVICE_NAME_LENGTH } from '@shared/session';
import { useRouter } from 'expo-router';
import { useState } from 'react';

import { useBackgroundTimeout } from '@/hooks/privacy/useBackgroundTimeout';
import { useShowError } from '@/hooks/useAction';
import { readData } from '@/lib/api/client';
import { hasErrorCode } from '@/lib/api/RequestError';
import { useRuntime } from '@/providers/RuntimeProvider';

import { useAccountOpening, type AccountOpening, type OpeningStep } from './useAccountOpening';
import type { WelcomeAnswers } from './useWelcomeAnswers';

interface IdentifierProof {
  identifier: string;
  code: string;
}

type SignInStep =
  | { name: 'identifier'; identifier: string }
  | { name: 'code'; identifier: string }
  | { name: 'accountPin'; proof: IdentifierProof }
  | { name: 'resetScheduled'; deletionScheduledFor: string }
  | OpeningStep;

interface SignInFlow extends AccountOpening {
  step: SignInStep;
  requestCode(identifier: string): Promise<void>;
  editIdentifier(identifier: string): void;
  verifyCode(proof: IdentifierProof): Promise<void>;
  verifyPin(proof: IdentifierProof, pin: string): Promise<void>;
  resetAccount(proof: IdentifierProof): Promise<void>;
}

export function useSignIn(answers: WelcomeAnswers): SignInFlow {
  const { publicApi, deletions, services } = useRuntime();
  const router = useRouter();
  const showError = useShowError();
  const [step, setStep] = useState<SignInStep>({ name: 'identifier', identifier: '' });
  const opening = useAccountOpening(answers, setStep);
  const { country, language } = answers;

  function editIdentifier(identifier: string): void {
    setStep({ name: 'identifier', identifier });
  }

  // A sign-in left unfinished after its PIN must not open for whoever picks the phone up.
  useBackgroundTimeout(() => {
    if ('credentials' in step && step.credentials.pin) {
      editIdentifier('');
    }
  });

  async function submitCredentials(proof: IdentifierProof, pin?: string): Promise<void> {
    // A deletion that arrived after this sign-in would erase what she enters next.
    await deletions.sendRequests();
    const deviceName = services.deviceName.slice(0, MAX_DEVICE_NAME_LENGTH);
    const result = await readData(
      publicApi.POST('/auth/verify', { body: { ...answers, ...proof, pin, deviceName } }),
    );
    await opening.startOpening({ result, pin });
  }

  return {
    ...opening,
    step,
    editIdentifier,
    async requestCode(identifier) {
      const sent = await readData(
        publicApi.POST('/auth/request-code', { body: { identifier, country, language } }),
      );
      setStep({ name: 'code', identifier: sent.identifier });
    },
    async verifyCode(proof) {
      try {
        await submitCredentials(proof);
      } catch (error) {
        if (hasErrorCode(error, 'pin_required')) {
          setStep({ name: 'accountPin', proof });
        } else if (hasErrorCode(error, 'account_not_found')) {
          showError(error);
          router.replace('/welcome');
        } else {
          throw error;
        }
      }
    },
    async verifyPin(proof, pin) {
      try {
        await submitCredentials(proof, pin);
      } catch (error) {
        if (!hasErrorCode(error, 'code_expired', 'code_incorrect')) {
          throw error;
        }
        showError(error);
        editIdentifier(proof.identifier);
      }
    },
    async resetAccount(proof) {
      const reset = await readData(
        publicApi.POST('/auth/account-reset', { body: { ...proof, country } }),
      );
      setStep({ name: 'resetScheduled', ...reset });
    },
  };
}
