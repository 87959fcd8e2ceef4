import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import { useServices } from '@/providers/RuntimeProvider';
import type { NotificationPermission } from '@/services/PushService';

const QUERY_KEY = ['notificationPermission'];

interface NotificationPermissionState {
  /** Undefined until the system has answered. */
  permission: NotificationPermission | undefined;
  requestPermission(): Promise<void>;
}

export function useNotificationPermission(): NotificationPermissionState {
  const { push, lifecycle } = useServices();
  const queryClient = useQueryClient();
  const { data: permission, refetch } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => push.getPermission(),
  });

  // The user may come back from the system settings with another answer.
  useEffect(() => lifecycle.subscribe(() => void refetch()), [lifecycle, refetch]);

  const requestPermission = useCallback(async () => {
    queryClient.setQueryData(QUERY_KEY, await push.register());
  }, [push, queryClient]);

  return { permission, requestPermission };
}
