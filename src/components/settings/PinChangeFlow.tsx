import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NewPinForm } from '@/components/privacy/NewPinForm';
import { PinGate } from '@/components/privacy/PinGate';
import { PinScreen } from '@/components/privacy/PinScreen';
import { StepHeader } from '@/components/privacy/StepHeader';
import { usePinUpdate } from '@/hooks/privacy/usePinUpdate';
import { hasErrorCode } from '@/lib/api/RequestError';
import { useServices } from '@/providers/RuntimeProvider';

/** Sets a first PIN, or replaces the current one. */
export function PinChangeFlow({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { system } = useServices();
  const updatePin = usePinUpdate();
  const [refusedPin, setRefusedPin] = useState<string>();
  const header = <StepHeader title={t('privacy.pin.header')} onBack={onClose} />;

  async function savePin(newPin: string, currentPin: string | undefined): Promise<void> {
    await updatePin(newPin, currentPin);
    system.showSnackbar({ text: t('settings.pin.saved') });
    onClose();
  }

  async function submitNewPin(newPin: string, currentPin: string | undefined): Promise<void> {
    try {
      await savePin(newPin, currentPin);
    } catch (error) {
      // The server applied an earlier change whose response was lost, so its PIN is not this phone's.
      if (!hasErrorCode(error, 'pin_incorrect')) {
        throw error;
      }
      setRefusedPin(newPin);
    }
  }

  if (refusedPin) {
    return (
      <PinScreen
        header={header}
        title={t('settings.pin.serverPin.title')}
        message={t('settings.pin.serverPin.message')}
        onSubmit={(serverPin) => savePin(refusedPin, serverPin)}
      />
    );
  }
  return (
    <PinGate header={header}>
      {(currentPin) => (
        <NewPinForm onSubmit={(newPin) => submitNewPin(newPin, currentPin)} onBack={onClose} />
      )}
    </PinGate>
  );
}
