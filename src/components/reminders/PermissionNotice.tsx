import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useAction } from '@/hooks/useAction';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useServices } from '@/providers/RuntimeProvider';

/** Says that reminders show only in the app, unless notifications are allowed. */
export function PermissionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { system } = useServices();
  const { permission, requestPermission } = useNotificationPermission();
  const enabling = useAction(permission === 'denied' ? system.openSettings : requestPermission);
  if (!permission || permission === 'granted') {
    return null;
  }
  return (
    <Notice
      icon="bell-off"
      title={t('reminders.permission.title')}
      text={t('reminders.permission.message')}
    >
      <Button
        variant="outlined"
        label={t(`reminders.permission.${permission}`)}
        onPress={enabling.run}
      />
    </Notice>
  );
}
