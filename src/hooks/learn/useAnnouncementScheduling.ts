import { useEffect } from 'react';

import { useShowError } from '@/hooks/useAction';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useToday } from '@/hooks/useNow';
import { useSettings } from '@/hooks/useRecords';
import { useAccount } from '@/providers/AccountProvider';
import { useRuntime } from '@/providers/RuntimeProvider';
import { scheduleAnnouncements } from '@/stores/learn/scheduleAnnouncements';

import { useAudience } from './useAudience';
import { useLibrary } from './useLibrary';

/** Plans announcement notifications again whenever one of their inputs changes. Mount it once. */
export function useAnnouncementScheduling(): void {
  const runtime = useRuntime();
  const account = useAccount();
  const { library, isLoaded } = useLibrary();
  const { notificationTopics } = useSettings('preferences');
  const { permission } = useNotificationPermission();
  const audience = useAudience();
  const today = useToday();
  const showError = useShowError();

  useEffect(() => {
    if (isLoaded) {
      scheduleAnnouncements(runtime, account).catch(showError);
    }
  }, [
    runtime,
    account,
    isLoaded,
    library,
    notificationTopics,
    permission,
    audience,
    today,
    showError,
  ]);

  // Without a subscription, a background request would spend her data for nothing.
  const hasTopics = notificationTopics.length > 0;
  useEffect(() => {
    runtime.services.backgroundTask.setEnabled(hasTopics).catch(showError);
  }, [runtime, hasTopics, showError]);
}
