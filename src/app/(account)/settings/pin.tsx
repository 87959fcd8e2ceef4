import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PinScreen } from '@/components/privacy/PinScreen';
import { StepHeader } from '@/components/privacy/StepHeader';
import { PinChangeFlow } from '@/components/settings/PinChangeFlow';
import { PinOptions, type PinTask } from '@/components/settings/PinOptions';
import { usePinUpdate } from '@/hooks/privacy/usePinUpdate';
import { useRuntime } from '@/providers/RuntimeProvider';

export default function PinSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { lock, services } = useRuntime();
  const updatePin = usePinUpdate();
  const [task, setTask] = useState<PinTask>();

  function closeTask(): void {
    setTask(undefined);
  }

  async function confirmTask(currentPin: string): Promise<void> {
    await lock.verifyPin(currentPin);
    if (task === 'remove') {
      await updatePin(null, currentPin);
      services.system.showSnackbar({ text: t('settings.pin.removed') });
    } else {
      await lock.setBiometricUnlock(true);
    }
    closeTask();
  }

  if (!task) {
    return <PinOptions onStartTask={setTask} />;
  }
  if (task === 'change') {
    return <PinChangeFlow onClose={closeTask} />;
  }
  return (
    <PinScreen
      header={<StepHeader title={t(`settings.pin.${task}.header`)} onBack={closeTask} />}
      title={t('privacy.pin.enter')}
      message={t(`settings.pin.${task}.message`)}
      onSubmit={confirmTask}
    />
  );
}
