import { Redirect, useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { RowCard } from '@/components/Card';
import { IconCircle } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { CodeForm } from '@/components/onboarding/CodeForm';
import { GuestRecordsQuestion } from '@/components/onboarding/GuestRecordsQuestion';
import { IdentifierForm } from '@/components/onboarding/IdentifierForm';
import { useSignIn } from '@/hooks/onboarding/useSignIn';
import { useWelcomeAnswers, type WelcomeAnswers } from '@/hooks/onboarding/useWelcomeAnswers';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/providers/RuntimeProvider';

function SignInSteps({ answers }: { answers: WelcomeAnswers }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const session = useStore(useRuntime().session);
  const { step, ...signIn } = useSignIn(answers);
  const guestStart = useAction(signIn.continueAsGuest);

  if (step.name === 'guestRecords') {
    return (
      <GuestRecordsQuestion
        onAnswer={(shouldAdopt) => signIn.finishSignIn(step.result, shouldAdopt)}
      />
    );
  }
  if (step.name === 'code') {
    return (
      <CodeForm
        identifier={step.identifier}
        onSubmit={(code) => signIn.verifyCode(step.identifier, code)}
        onResend={() => signIn.requestCode(step.identifier)}
        onBack={() => signIn.editIdentifier(step.identifier)}
      />
    );
  }
  return (
    <IdentifierForm
      title={t('onboarding.signIn.header')}
      message={t('onboarding.signIn.message')}
      notice={
        session.status === 'signedOut' && session.hasExpired
          ? t('onboarding.signIn.expired')
          : undefined
      }
      country={answers.country}
      initialIdentifier={step.identifier}
      onSubmit={signIn.requestCode}
      onBack={() => (router.canGoBack() ? router.back() : router.replace('/welcome'))}
    >
      {session.status === 'signedOut' && (
        <RowCard>
          <ListRow
            leading={<IconCircle name="smartphone" />}
            title={t('onboarding.signIn.guest')}
            subtitle={t('onboarding.signIn.guestHint')}
            onPress={guestStart.run}
          />
        </RowCard>
      )}
    </IdentifierForm>
  );
}

export default function SignInScreen(): ReactElement {
  // Kept from the first render: opening an account clears the answers from the device state.
  const [answers] = useState(useWelcomeAnswers());
  return answers ? <SignInSteps answers={answers} /> : <Redirect href="/welcome" />;
}
