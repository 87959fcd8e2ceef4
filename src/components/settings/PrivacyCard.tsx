import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/Card';
import { IconCircle } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { useLockState } from '@/hooks/privacy/useLock';
import { useAction } from '@/hooks/useAction';
import { useDeviceState } from '@/hooks/useDeviceState';
import { useAccount } from '@/providers/AccountProvider';
import { useRuntime } from '@/providers/RuntimeProvider';

import { LinkRow } from './LinkRow';

export function PrivacyCard(): ReactElement {
  const { t } = useTranslation();
  const { lock, session } = useRuntime();
  const { id, isGuest } = useAccount();
  const { hasPin } = useLockState();
  const { localAccounts } = useDeviceState();
  const number = localAccounts.find((account) => account.id === id)?.number;
  const suspension = useAction(session.suspendSession);

  return (
    <RowCard>
      {hasPin && (
        <ListRow
          leading={<IconCircle name="lock" />}
          title={t('settings.pin.lockNow')}
          onPress={lock.lockApp}
        />
      )}
      <LinkRow
        icon={hasPin ? 'key' : 'unlock'}
        accent={hasPin ? 'primary' : 'warning'}
        title={t('privacy.pin.header')}
        subtitle={t(hasPin ? 'settings.pin.enabled' : 'settings.pin.disabled')}
        href="/settings/pin"
      />
      {!isGuest && (
        <LinkRow icon="smartphone" title={t('settings.devices.title')} href="/settings/devices" />
      )}
      {(hasPin || localAccounts.length > 1) && (
        <ListRow
          leading={<IconCircle name="users" />}
          title={t('settings.switchPerson.title')}
          subtitle={t('settings.switchPerson.hint', { number })}
          onPress={suspension.run}
        />
      )}
    </RowCard>
  );
}
