import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { BackHeader } from '@/components/Header';
import { IconCircle } from '@/components/Icon';
import { Padlock } from '@/components/illustrations/Padlock';
import { ListRow, SwitchRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { PinBenefits } from '@/components/privacy/PinBenefits';
import { Screen } from '@/components/Screen';
import { StatusView } from '@/components/StatusView';
import { useHasBiometrics } from '@/hooks/privacy/useHasBiometrics';
import { useLockState } from '@/hooks/privacy/useLock';
import { useAction } from '@/hooks/useAction';
import { useAccount } from '@/providers/AccountProvider';
import { useRuntime } from '@/providers/RuntimeProvider';

export type PinTask = 'change' | 'remove' | 'enableBiometrics';

export function PinOptions({ onStartTask }: { onStartTask(task: PinTask): void }): ReactElement {
  const { t } = useTranslation();
  const { lock, connection } = useRuntime();
  const { isGuest } = useAccount();
  const { hasPin, isBiometricUnlockEnabled } = useLockState();
  const hasBiometrics = useHasBiometrics();
  const canChangePin = useStore(connection, (state) => isGuest || state.isConnected);
  const biometricsRemoval = useAction(() => lock.setBiometricUnlock(false));
  const header = <BackHeader title={t('privacy.pin.header')} />;
  const offlineNotice = !canChangePin && (
    <Notice icon="wifi-off" text={t('settings.pin.offline')} />
  );

  if (!hasPin) {
    return (
      <Screen
        header={header}
        footer={
          <Button
            icon="lock"
            label={t('privacy.offer.accept')}
            isDisabled={!canChangePin}
            onPress={() => onStartTask('change')}
          />
        }
      >
        {offlineNotice}
        <PinBenefits isGuest={isGuest} />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={<Button icon="lock" label={t('settings.pin.lockNow')} onPress={lock.lockApp} />}
    >
      <StatusView
        illustration={Padlock}
        title={t('settings.pin.activeTitle')}
        message={t('privacy.offer.facts.lock.text')}
      />
      {offlineNotice}
      {canChangePin && (
        <RowCard>
          <ListRow
            leading={<IconCircle name="key" />}
            title={t('settings.pin.change')}
            subtitle={isGuest ? undefined : t('settings.pin.changeHint')}
            onPress={() => onStartTask('change')}
          />
          <ListRow
            leading={<IconCircle name="unlock" accent="danger" />}
            title={t('settings.pin.remove.header')}
            onPress={() => onStartTask('remove')}
          />
        </RowCard>
      )}
      {(hasBiometrics || isBiometricUnlockEnabled) && (
        <RowCard>
          <SwitchRow
            title={t('settings.pin.biometrics.title')}
            subtitle={t('settings.pin.biometrics.warning')}
            value={isBiometricUnlockEnabled}
            onChange={(isEnabled) =>
              isEnabled ? onStartTask('enableBiometrics') : biometricsRemoval.run()
            }
          />
        </RowCard>
      )}
    </Screen>
  );
}
