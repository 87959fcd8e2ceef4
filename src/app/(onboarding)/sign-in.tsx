import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { AccountPinForm } from '@/components/onboarding/AccountPinForm';
import { AccountResetResult } from '@/components/onboarding/AccountReset';
import { CodeForm } from '@/components/onboarding/CodeForm';
import { ExistingAccountNotice } from '@/components/onboarding/ExistingAccountNotice';
import { GuestRecordsQuestion } from '@/components/onboarding/GuestRecordsQuestion';
import { PinOffer } from '@/components/onboarding/PinOffer';
import { SignInStart } from '@/components/onboarding/SignInStart';
import { useSignIn } from '@/hooks/onboarding/useSignIn';
import { useWelcomeAnswers, type WelcomeAnswers } from '@/hooks/onboarding/useWelcomeAnswers';

function SignInSteps({ answers }: { answers: WelcomeAnswers }): ReactElement {
  const { step, ...flow } = useSignIn(answers);

  function restartFlow(): void {
    flow.editIdentifier('');
  }

  switch (step.name) {
    case 'identifier':
      return (
        <SignInStart
          country={answers.country}
          initialIdentifier={step.identifier}
          onSubmit={flow.requestCode}
          onContinueAsGuest={flow.startGuestOpening}
        />
      );
    case 'code':
      return (
        <CodeForm
          identifier={step.identifier}
          onSubmit={(code) => flow.verifyCode({ identifier: step.identifier, code })}
          onResend={() => flow.requestCode(step.identifier)}
          onBack={() => flow.editIdentifier(step.identifier)}
        />
      );
    case 'accountPin':
      return (
        <AccountPinForm
          onSubmit={(pin) => flow.verifyPin(step.proof, pin)}
          onReset={() => flow.resetAccount(step.proof)}
          onBack={() => flow.editIdentifier(step.proof.identifier)}
        />
      );
    case 'resetScheduled':
      return (
        <AccountResetResult
          deletionScheduledFor={step.deletionScheduledFor}
          onClose={restartFlow}
        />
      );
    case 'guestRecords':
      return (
        <GuestRecordsQuestion
          needsPin={step.needsPin}
          notice={
            !step.credentials.pin && <ExistingAccountNotice result={step.credentials.result} />
          }
          onBack={restartFlow}
          onAdopt={(guestPin) => flow.adoptGuestRecords(step.credentials, guestPin)}
          onDecline={() => flow.declineGuestRecords(step.credentials)}
        />
      );
    case 'pinOffer':
      return (
        <PinOffer
          isGuest={false}
          notice={<ExistingAccountNotice result={step.credentials.result} />}
          onAnswer={(pin) => flow.answerPinOffer(step.credentials, pin)}
          onBack={restartFlow}
        />
      );
    case 'guestPinOffer':
      return (
        <PinOffer
          isGuest
          onAnswer={(pin) => flow.openGuest(step.profile, pin)}
          onBack={restartFlow}
        />
      );
  }
}

export default function SignInScreen(): ReactElement {
  // Kept from the first render: opening an account clears the answers from the device state.
  const [answers] = useState(useWelcomeAnswers());
  return answers ? <SignInSteps answers={answers} /> : <Redirect href="/welcome" />;
}
