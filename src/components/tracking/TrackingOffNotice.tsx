import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useSettings, useSettingsUpdate } from '@/hooks/useRecords';

/** A link can open a tracker while tracking is off, when its visits have no reminders. */
export function TrackingOffNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { isTrackingEnabled } = useSettings('preferences');
  const updatePreferences = useSettingsUpdate('preferences');
  if (isTrackingEnabled) {
    return null;
  }
  return (
    <Notice icon="bell-off" text={t('pregnancy.trackingOff.message')}>
      <Button
        variant="outlined"
        label={t('pregnancy.trackingOff.action')}
        onPress={() => updatePreferences({ isTrackingEnabled: true })}
      />
    </Notice>
  );
}
