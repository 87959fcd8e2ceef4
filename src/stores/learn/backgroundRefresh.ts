import { getSettings } from '@/lib/sync/records';

import type { Runtime } from '../runtime';
import { getActiveAccount } from '../sessionStore';
import { getLibraryStore } from './libraryStore';
import { scheduleAnnouncements } from './scheduleAnnouncements';

/** Lets announcements reach a subscriber who does not open the app. */
export function registerBackgroundRefresh(runtime: Runtime): void {
  const { backgroundTask } = runtime.services;
  backgroundTask.defineTask(async () => {
    await runtime.ready;
    const account = getActiveAccount(runtime.session.getState());
    const preferences = account && getSettings(account.records.getState(), 'preferences');
    if (!account || !preferences?.notificationTopics.length) {
      await backgroundTask.setEnabled(false);
      return;
    }
    await getLibraryStore(runtime, account.getProfile()).refreshLibrary();
    await scheduleAnnouncements(runtime, account);
  });
}
