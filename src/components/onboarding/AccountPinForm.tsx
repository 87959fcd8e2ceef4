import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { PinScreen } from '@/components/privacy/PinScreen';
import { StepHeader } from '@/components/privacy/StepHeader';

import { AccountResetQuestion } from './AccountReset';

interface AccountPinFormProps {
  onSubmit(pin: string): Promise<void>;
  onReset(): Promise<void>;
  onBack(): void;
}

/** Follows the one-time code when the account has a PIN. */
export function AccountPinForm({ onSubmit, onReset, onBack }: AccountPinFormProps): ReactElement {
  const { t } = useTranslation();
  const [isPinUnknown, setIsPinUnknown] = useState(false);

  if (isPinUnknown) {
    return <AccountResetQuestion onConfirm={onReset} onBack={() => setIsPinUnknown(false)} />;
  }
  return (
    <PinScreen
      header={<StepHeader title={t('onboarding.signIn.header')} onBack={onBack} />}
      title={t('privacy.pin.enter')}
      message={t('onboarding.accountPin.message')}
      onSubmit={onSubmit}
    >
      <Button
        variant="text"
        label={t('onboarding.accountPin.unknown')}
        onPress={() => setIsPinUnknown(true)}
      />
    </PinScreen>
  );
}
