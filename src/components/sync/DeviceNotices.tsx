import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useAction } from '@/hooks/useAction';
import { useNow } from '@/hooks/useNow';
import { useStoredValue } from '@/hooks/useStoredValue';
import { isDeviceClockWrong } from '@/lib/sync/serverClock';
import { useAccount } from '@/providers/AccountProvider';
import { SERVER_CLOCK } from '@/stores/account';
import type { StoredValue } from '@/stores/valueStore';

const ACKNOWLEDGED_UNREADABLE_COUNT: StoredValue<number> = {
  key: 'acknowledgedUnreadableCount',
  initialValue: 0,
};

/** Reports a wrong device clock and stored values that could not be read. */
export function DeviceNotices(): ReactElement {
  const { t } = useTranslation();
  const { isGuest, unreadableCount, values } = useAccount();
  const isClockWrong = isDeviceClockWrong(useStoredValue(SERVER_CLOCK), useNow());
  const hasNewUnreadableValues = unreadableCount > useStoredValue(ACKNOWLEDGED_UNREADABLE_COUNT);
  const acknowledgment = useAction(() =>
    values.setValue(ACKNOWLEDGED_UNREADABLE_COUNT, unreadableCount),
  );

  return (
    <>
      {isClockWrong && (
        <Notice icon="clock" title={t('sync.clock.title')} text={t('sync.clock.message')} />
      )}
      {hasNewUnreadableValues && (
        <Notice
          icon="alert-circle"
          title={t('sync.damaged.title')}
          text={t(isGuest ? 'sync.damaged.guest' : 'sync.damaged.member')}
        >
          <Button variant="outlined" label={t('common.understood')} onPress={acknowledgment.run} />
        </Notice>
      )}
    </>
  );
}
