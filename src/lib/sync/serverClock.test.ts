import { isDeviceClockWrong } from './serverClock';

it.each([
  ['2010-01-01T00:00:00Z', true],
  ['2027-03-22T09:00:00Z', false],
])('on a device that never synced, the time %s gives isDeviceClockWrong %s', (time, isWrong) => {
  expect(isDeviceClockWrong({ serverTimeMs: 0, offsetMs: 0 }, new Date(time))).toBe(isWrong);
});
