import { EMERGENCY_PURPOSES } from '@shared/emergencyNumbers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useHardwareBack } from '@/hooks/useGoBack';

import { EmergencyNumbers } from './EmergencyNumbers';
import { HelpScreen } from './HelpScreen';
import { SeekCareBanner } from './SeekCareBanner';

/** Urgent help for the lock screen. It uses no router, and neither reads nor writes an account. */
export function StandaloneUrgentHelp({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  useHardwareBack(true, onClose);
  return (
    <HelpScreen
      title={t('urgentHelp.title')}
      spokenText={t('urgentHelp.seekCare.title')}
      onBack={onClose}
    >
      <SeekCareBanner message={t('urgentHelp.seekCare.message')}>
        <EmergencyNumbers purposes={EMERGENCY_PURPOSES} />
      </SeekCareBanner>
    </HelpScreen>
  );
}
