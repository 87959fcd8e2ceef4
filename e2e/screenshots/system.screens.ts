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
