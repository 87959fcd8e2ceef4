import { useEffect } from 'react';

import { useAccount } from '@/providers/AccountProvider';
import { useRuntime } from '@/providers/RuntimeProvider';
import { startPendingDelivery } from '@/stores/consultation/pendingDelivery';

/** Delivers the messages and notes left unsent in closed rooms. Without any, it makes no request. */
export function usePendingMessageDelivery(): void {
  const account = useAccount();
  const { connection, services, i18n } = useRuntime();
  useEffect(
    () =>
      startPendingDelivery(account, connection, (kind) =>
        services.system.showSnackbar({ text: i18n.t(`consultation.refused.${kind}`) }),
      ),
    [account, connection, services, i18n],
  );
}
