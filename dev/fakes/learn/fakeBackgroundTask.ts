import type { BackgroundTaskService } from '@/services/LearnServices';

import { subscribeToSwitch, type FakePhone } from '../fakePhone';

/** Setting the `backgroundTask` switch to `running` runs an enabled task, then resets the switch. */
export function createFakeBackgroundTask(phone: FakePhone): BackgroundTaskService {
  let runTask: (() => Promise<void>) | undefined;
  let isTaskEnabled = false;

  phone.defineSwitch('backgroundTask', ['idle', 'running']);
  subscribeToSwitch(phone, 'backgroundTask', async (value) => {
    if (value === 'running') {
      await (isTaskEnabled && runTask?.());
      phone.setSwitch('backgroundTask', 'idle');
    }
  });

  return {
    defineTask(task) {
      runTask = task;
    },
    async setEnabled(isEnabled) {
      isTaskEnabled = isEnabled;
    },
  };
}
