import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { NewPinForm } from '@/components/privacy/NewPinForm';
import { PinBenefits } from '@/components/privacy/PinBenefits';
import { StepHeader } from '@/components/privacy/StepHeader';
import { Screen } from '@/components/Screen';
import { useAction } from '@/hooks/useAction';

interface PinOfferProps {
  isGuest: boolean;
  notice?: ReactNode;
  /** `pin` is undefined when she declines. */
  onAnswer(pin: string | undefined): Promise<void>;
  onBack(): void;
}

export function PinOffer({ isGuest, notice, onAnswer, onBack }: PinOfferProps): ReactElement {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const refusal = useAction(() => onAnswer(undefined));

  if (isChoosing) {
    return <NewPinForm onSubmit={onAnswer} onBack={() => setIsChoosing(false)} />;
  }
  return (
    <Screen
      header={<StepHeader title={t('privacy.pin.header')} onBack={onBack} />}
      footer={
        <>
          <Button
            icon="lock"
            label={t('privacy.offer.accept')}
            onPress={() => setIsChoosing(true)}
          />
          <Button
            variant="text"
            label={t('privacy.offer.decline')}
            isLoading={refusal.isPending}
            onPress={refusal.run}
          />
        </>
      }
    >
      {notice}
      <PinBenefits isGuest={isGuest} />
    </Screen>
  );
}
