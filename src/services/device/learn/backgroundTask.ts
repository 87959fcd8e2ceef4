import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import type { BackgroundTaskService } from '../../LearnServices';

const TASK_NAME = 'refresh';
const MINIMUM_INTERVAL_MINUTES = 6 * 60;

export const backgroundTaskService: BackgroundTaskService = {
  defineTask(runTask) {
    const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
    TaskManager.defineTask(TASK_NAME, () =>
      runTask().then(
        () => Success,
        () => Failed,
      ),
    );
  },
  setEnabled: (isEnabled) =>
    isEnabled
      ? BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES })
      : BackgroundTask.unregisterTaskAsync(TASK_NAME),
};
