import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { defineBackgroundWork, scheduleBackgroundWork } from '.';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
}));

test('the task that is registered is the one defined, and it reports how the work went', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  const failure = new Error('The disk is full');
  defineBackgroundWork(jest.fn().mockResolvedValueOnce().mockRejectedValueOnce(failure));
  await scheduleBackgroundWork();
  const [[name, task]] = defineTask.mock.calls;
  expect(registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 360 });
  expect([await task(), await task()]).toEqual([
    BackgroundTaskResult.Success,
    BackgroundTaskResult.Failed,
  ]);
  expect(logged).toHaveBeenCalledWith(failure);
});
