import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Header } from '@/components/Header';
import { SheaBranch } from '@/components/illustrations/SheaBranch';
import { StandaloneUrgentHelp } from '@/components/urgentHelp/StandaloneUrgentHelp';
import { UrgentHelpButton } from '@/components/urgentHelp/UrgentHelpButton';
import { SPACING } from '@/constants/theme';
import { useBackgroundTimeout } from '@/hooks/privacy/useBackgroundTimeout';
import { useHasBiometrics } from '@/hooks/privacy/useHasBiometrics';
import { useLockState } from '@/hooks/privacy/useLock';
import { useAction } from '@/hooks/useAction';
import { useHardwareBack } from '@/hooks/useGoBack';
import { useRuntime } from '@/providers/RuntimeProvider';

import { ForgottenPinHelp } from './ForgottenPinHelp';
import { PinScreen } from './PinScreen';

type LockView = 'keypad' | 'urgentHelp' | 'forgottenPin';

function UnlockForm({ onOpenView }: { onOpenView(view: LockView): void }): ReactElement {
  const { t } = useTranslation();
  const { lock, session } = useRuntime();
  const { isBiometricUnlockEnabled } = useLockState();
  const hasBiometrics = useHasBiometrics();
  const [hasBiometricsFailed, setHasBiometricsFailed] = useState(false);
  const suspension = useAction(session.suspendSession);
  const biometricUnlock = useAction(async () => {
    const labels = {
      promptMessage: t('privacy.lock.biometricPrompt'),
      cancelLabel: t('common.cancel'),
    };
    setHasBiometricsFailed(!(await lock.unlockWithBiometrics(labels)));
  });
  // Without this, the back button would close the hidden screens one by one.
  useHardwareBack(true, () => BackHandler.exitApp());

  return (
    <PinScreen
      header={
        <Header
          title={t('common.appName')}
          leading={<SheaBranch size={40} />}
          actions={<UrgentHelpButton onPress={() => onOpenView('urgentHelp')} />}
        />
      }
      title={t('privacy.pin.enter')}
      error={hasBiometricsFailed ? t('privacy.lock.biometricFailure') : undefined}
      onSubmit={lock.unlockWithPin}
      onBiometricPress={isBiometricUnlockEnabled && hasBiometrics ? biometricUnlock.run : undefined}
    >
      <View style={styles.links}>
        <Button
          variant="text"
          label={t('privacy.forgotten.action')}
          onPress={() => onOpenView('forgottenPin')}
          style={styles.link}
        />
        <Button
          variant="text"
          label={t('privacy.lock.otherPerson')}
          onPress={suspension.run}
          style={styles.link}
        />
      </View>
    </PinScreen>
  );
}

/** Shows nothing about the account: no name, identifier or state. */
export function LockScreen(): ReactElement {
  const [view, setView] = useState<LockView>('keypad');
  useBackgroundTimeout(() => setView('keypad'));

  if (view === 'urgentHelp') {
    return <StandaloneUrgentHelp onClose={() => setView('keypad')} />;
  }
  if (view === 'forgottenPin') {
    return <ForgottenPinHelp onBack={() => setView('keypad')} />;
  }
  return <UnlockForm onOpenView={setView} />;
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap' },
  link: { flexGrow: 1, paddingHorizontal: SPACING.xs },
});
