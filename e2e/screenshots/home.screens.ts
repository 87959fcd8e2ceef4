import { test } from './fixtures';

test('home: tracking off', async ({ device, captureScreen }) => {
  const { t } = device;
  await device.signIn({ displayName: 'Kossi' });
  await device.tapControl(t('common.tabs.me'), 'tab');
  await captureScreen('me', device.getText(t('home.me.card')));
  await device.tapControl(t('settings.tracking.title'), 'switch');
  await device.tapControl(t('home.me.baby'));
  await captureScreen('home-tracker-while-off', device.getText(t('pregnancy.trackingOff.message')));
  await device.tapControl(t('common.tabs.home'), 'tab');
  await captureScreen('home-tracking-off', device.getText(t('home.shortcuts.learn.subtitle')));
});

test('home: under 15', async ({ device, captureScreen }) => {
  await device.signIn({ ageBand: '<15' });
  await captureScreen(
    'home-under-15',
    device.getText(device.t('cycle.noPrediction.noEntriesUnder15.message')),
  );
});
