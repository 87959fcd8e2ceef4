import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import { backgroundTaskService } from './backgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

it.each([
  ['Success', () => Promise.resolve()],
  ['Failed', () => Promise.reject(new Error('storage is closed'))],
])('reports %s to the system', async (expectedResult, runTask) => {
  backgroundTaskService.defineTask(runTask);
  const [, executeTask] = TaskManager.defineTask.mock.lastCall;

  expect(await executeTask()).toBe(BackgroundTask.BackgroundTaskResult[expectedResult]);
});

it('registers the task with an interval of 6 hours', async () => {
  await backgroundTaskService.setEnabled(true);

  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith('refresh', {
    minimumInterval: 360,
  });
});

it('unregisters the task', async () => {
  await backgroundTaskService.setEnabled(false);

  expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalledWith('refresh');
});
