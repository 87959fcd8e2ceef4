import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { SharedPhone } from '@/components/illustrations/privacy/SharedPhone';
import { PinScreen } from '@/components/privacy/PinScreen';
import { StepHeader } from '@/components/privacy/StepHeader';
import { Screen } from '@/components/Screen';
import { StatusView } from '@/components/StatusView';
import { useAction } from '@/hooks/useAction';

interface GuestRecordsQuestionProps {
  needsPin: boolean;
  notice: ReactNode;
  onAdopt(guestPin?: string): Promise<void>;
  onDecline(): Promise<void>;
  onBack(): void;
}

/** On a shared phone, records entered without an account may belong to someone else. */
export function GuestRecordsQuestion({
  needsPin,
  notice,
  onAdopt,
  onDecline,
  onBack,
}: GuestRecordsQuestionProps): ReactElement {
  const { t } = useTranslation();
  const [isEnteringPin, setIsEnteringPin] = useState(false);
  const answer = useAction((shouldAdopt: boolean) => (shouldAdopt ? onAdopt() : onDecline()));

  if (isEnteringPin) {
    return (
      <PinScreen
        header={
          <StepHeader title={t('privacy.pin.header')} onBack={() => setIsEnteringPin(false)} />
        }
        title={t('privacy.pin.enter')}
        message={t('onboarding.guestRecords.pinMessage')}
        onSubmit={onAdopt}
      />
    );
  }
  return (
    <Screen
      header={<StepHeader title={t('onboarding.signIn.header')} onBack={onBack} />}
      footer={
        <>
          <Button
            label={t('onboarding.guestRecords.adopt')}
            isDisabled={answer.isPending}
            onPress={() => (needsPin ? setIsEnteringPin(true) : answer.run(true))}
          />
          <Button
            variant="outlined"
            label={t('onboarding.guestRecords.decline')}
            isDisabled={answer.isPending}
            onPress={() => answer.run(false)}
          />
        </>
      }
      isCentered
    >
      {notice}
      <StatusView
        illustration={SharedPhone}
        title={t('onboarding.guestRecords.title')}
        message={t('onboarding.guestRecords.message')}
      />
    </Screen>
  );
}
