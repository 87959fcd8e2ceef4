import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { useAction } from '@/hooks/useAction';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useNow } from '@/hooks/useNow';
import { useStoredValue } from '@/hooks/useStoredValue';
import { useUndoOffer } from '@/hooks/useUndoOffer';
import { useAccount } from '@/providers/AccountProvider';
import { DANGER_ALERT } from '@/stores/urgentHelp/dangerAlert';

import { EmergencyNumbers } from './EmergencyNumbers';
import { SeekCareBanner } from './SeekCareBanner';

/** Shows "seek care now" from the choice of a danger sign until she dismisses it. */
export function DangerAlertBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { values } = useAccount();
  const { formatRelativeDateTime } = useDateFormatter();
  const now = useNow();
  const offerUndo = useUndoOffer();
  const alert = useStoredValue(DANGER_ALERT);

  const dismissAction = useAction(async () => {
    await values.setValue(DANGER_ALERT, null);
    offerUndo({
      message: t('urgentHelp.alert.dismissed'),
      undoChange: () => values.setValue(DANGER_ALERT, alert),
    });
  });

  if (!alert) {
    return null;
  }
  const time = formatRelativeDateTime(alert.raisedAt, now);
  return (
    <SeekCareBanner
      message={`${t('urgentHelp.alert.raisedAt', { time })} ${t('urgentHelp.seekCare.nobodyNotified')}`}
    >
      <EmergencyNumbers purposes={['medical']} />
      <Button
        variant="text"
        accent="danger"
        icon="x"
        label={t('urgentHelp.alert.dismiss')}
        onPress={dismissAction.run}
      />
    </SeekCareBanner>
  );
}
