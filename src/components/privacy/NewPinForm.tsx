import { isGuessablePin } from '@shared/pin';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PinScreen } from './PinScreen';
import { StepHeader } from './StepHeader';

interface NewPinFormProps {
  onSubmit(pin: string): Promise<void>;
  onBack(): void;
}

/** Asks for a new PIN twice. */
export function NewPinForm({ onSubmit, onBack }: NewPinFormProps): ReactElement {
  const { t } = useTranslation();
  const [firstPin, setFirstPin] = useState<string>();
  const [problem, setProblem] = useState<'guessable' | 'mismatch'>();
  const step = firstPin ? 'repeat' : 'choose';

  async function submitPin(pin: string): Promise<void> {
    setProblem(undefined);
    if (pin === firstPin) {
      await onSubmit(pin);
    } else if (firstPin) {
      setFirstPin(undefined);
      setProblem('mismatch');
    } else if (isGuessablePin(pin)) {
      setProblem('guessable');
    } else {
      setFirstPin(pin);
    }
  }

  return (
    <PinScreen
      header={<StepHeader title={t('privacy.pin.header')} onBack={onBack} />}
      title={t(`privacy.pin.${step}.title`)}
      message={t(`privacy.pin.${step}.message`)}
      error={problem && t(`privacy.pin.${problem}`)}
      onSubmit={submitPin}
    />
  );
}
