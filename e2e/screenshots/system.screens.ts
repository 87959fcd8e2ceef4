import { buildCycleEntry } from '@test/factories';

import { test } from './fixtures';

test('system: offline, wrong clock and unknown link', async ({ device, captureScreen }) => {
  const { t } = device;
  await device.signIn();
  await device.setSwitch('network', 'offline');
  await device.saveRecord('cycleEntry', {
    startDate: '2027-03-01',
    endDate: null,
    flow: 'light',
    symptoms: [],
  });
  await captureScreen('system-offline', device.getText(t('sync.offline')));
  await device.setPhoneTime('2027-03-18T09:00:00Z');
  await captureScreen('system-wrong-clock', device.getText(t('sync.clock.title')));
  await device.launchApp('/unknown');
  await captureScreen('system-not-found', device.getText(t('common.notFound.title')));
});

test('system: unreadable data', async ({ device, captureScreen }) => {
  const { t } = device;
  const { user } = await device.signIn();
  await device.page.evaluate(
    (userId) => localStorage.setItem(`karite/accounts/${userId}/damaged`, 'AAAA'),
    user.id,
  );
  await device.launchApp();
  await captureScreen('system-damaged-value', device.getText(t('sync.damaged.title')));
  await device.setSwitch('keystore', 'unreadable');
  await device.launchApp();
  await captureScreen('system-unreadable-key', device.getText(t('sync.unreadable.title')));
});

test('system: rejected record', async ({ device, captureScreen }) => {
  await device.signIn();
  await device.saveRecord('cycleEntry', buildCycleEntry('2027-02-01'));
  await device.saveRecord(
    'cycleEntry',
    buildCycleEntry('2027-03-01', { symptoms: ['not an enum value'] }),
  );
  await device.launchApp('/cycle/history');
  await captureScreen('system-rejected-record', device.getText(device.t('sync.rejectedTag')));
});

test('system: error boundary', async ({ device, captureScreen }) => {
  await device.continueAsGuest();
  // No form accepts this date, and date arithmetic throws on it.
  await device.saveRecord('cycleEntry', { ...buildCycleEntry(), startDate: '2027-02-30' });
  await captureScreen('system-error-boundary', device.getText(device.t('common.crash.title')));
});
