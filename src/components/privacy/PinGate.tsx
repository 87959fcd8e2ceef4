import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLockState } from '@/hooks/privacy/useLock';
import { useRuntime } from '@/providers/RuntimeProvider';

import { PinScreen } from './PinScreen';

interface PinGateProps {
  header: ReactNode;
  /** `pin` is undefined when no PIN is set. */
  children(pin: string | undefined): ReactNode;
}

/** Asks for the PIN before a sensitive action, since a relative may find the app unlocked. */
export function PinGate({ header, children }: PinGateProps): ReactNode {
  const { t } = useTranslation();
  const { lock } = useRuntime();
  const { hasPin, isLocked, isBiometricUnlockEnabled } = useLockState();
  const [needsPin] = useState(hasPin);
  const [verifiedPin, setVerifiedPin] = useState<string>();

  // A relative's fingerprint can unlock the app, and must not resume an action that needs the PIN.
  if (verifiedPin && isLocked && isBiometricUnlockEnabled) {
    setVerifiedPin(undefined);
  }

  async function verifyPin(pin: string): Promise<void> {
    await lock.verifyPin(pin);
    setVerifiedPin(pin);
  }

  if (!needsPin || verifiedPin) {
    return children(verifiedPin);
  }
  return (
    <PinScreen
      header={header}
      title={t('privacy.pin.enter')}
      message={t('privacy.pin.reason')}
      onSubmit={verifyPin}
    />
  );
}
