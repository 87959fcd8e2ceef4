import { choosePin, enterPin } from '../support/onboarding';
import { test } from './fixtures';

test('settings: menu, profile, notifications and PIN', async ({ device, captureScreen }) => {
  const { t } = device;
  await device.signIn({ displayName: 'Afi', ageBand: '15-19', phone: '+22890123456' });
  await device.launchApp('/settings/profile');
  await captureScreen('settings-profile', device.getText(t('settings.profile.nickname')));
  await device.launchApp('/settings/identifier');
  await captureScreen('settings-identifier', device.getText(t('settings.identifier.message')));
  for (const permission of ['denied', 'granted']) {
    await device.setSwitch('notifications', permission);
    await device.launchApp('/settings/notifications');
    await captureScreen(
      `settings-notifications-${permission}`,
      device.getText(t('reminders.permission.denied')),
    );
  }
  await device.launchApp('/settings/pin');
  await device.setSwitch('network', 'offline');
  await captureScreen('settings-pin-offline', device.getText(t('settings.pin.offline')));
  await device.setSwitch('network', 'online');
  await choosePin(device);
  await device.tapControl(t('settings.pin.lockNow'));
  await enterPin(device);
  await captureScreen('settings-pin', device.getText(t('settings.pin.biometrics.title')));
  await device.tapControl(t('settings.pin.biometrics.title'), 'switch');
  await captureScreen(
    'settings-pin-biometrics',
    device.getText(t('settings.pin.enableBiometrics.message')),
  );
  await device.tapControl(t('common.back'));
  await device.tapControl(t('settings.pin.remove.header'));
  await captureScreen('settings-pin-remove', device.getText(t('settings.pin.remove.message')));
  await device.launchApp('/settings');
  await enterPin(device);
  await captureScreen('settings-menu', device.getText(t('settings.sections.privacy')));
  await device.tapControl(t('settings.export.action'));
  await captureScreen('settings-pin-check', device.getText(t('privacy.pin.reason')));
});

test('settings: a PIN that only the server received', async ({
  device,
  backend,
  captureScreen,
}) => {
  const { token } = await device.signIn();
  await backend.callApi('PUT', '/me/pin', { token, body: { newPin: '7391' } });
  await device.launchApp('/settings/pin');
  await choosePin(device);
  await captureScreen(
    'settings-pin-recovery',
    device.getText(device.t('settings.pin.serverPin.title')),
  );
});

test('settings: devices', async ({ device, backend, captureScreen }) => {
  const { t, page } = device;
  await backend.createSession({ language: device.language });
  await device.signIn();
  await device.launchApp('/settings/devices');
  await captureScreen('settings-devices', device.getText(t('settings.devices.current')));
  await device.tapControl(t('settings.devices.revoke'));
  await captureScreen('settings-devices-revoke', device.getControl(t('settings.devices.confirm')));
  await page.route('**/me/sessions', () => undefined);
  await device.launchApp('/settings/devices');
  await captureScreen('settings-devices-loading', page.getByRole('progressbar'));
  await device.setSwitch('network', 'offline');
  await device.launchApp('/settings/devices');
  await captureScreen('settings-devices-offline', device.getText(t('common.offline.title')));
});

test('settings: export, sign-out and deletion', async ({ device, captureScreen }) => {
  const { t } = device;
  await device.signIn();
  await device.launchApp('/settings/delete');
  await captureScreen('settings-deletion', device.getText(t('settings.deletion.title')));
  await device.launchApp('/settings/export');
  await captureScreen('settings-export', device.getText(t('settings.export.title')));
  await device.setSwitch('network', 'offline');
  await device.tapControl(t('settings.export.share'));
  await captureScreen(
    'settings-export-offline',
    device.getText(t('settings.export.offline.message')),
  );
  await device.saveRecord('cycleEntry', {
    startDate: '2027-03-01',
    endDate: null,
    flow: 'light',
    symptoms: [],
  });
  await device.launchApp('/settings');
  await device.tapControl(t('settings.signOut.action'));
  await captureScreen('settings-sign-out', device.getControl(t('settings.signOut.confirm')));
  await device.launchApp('/settings/delete');
  await captureScreen('settings-deletion-offline', device.getText(t('settings.deletion.offline')));
  await device.tapControl(t('settings.deletion.account.action'));
  await captureScreen(
    'settings-deletion-confirm',
    device.getControl(t('settings.deletion.confirm')),
  );
  await device.tapControl(t('settings.deletion.confirm'));
  await captureScreen(
    'settings-deletion-pending',
    device.getText(t('privacy.deletion.pending.title')),
  );
  await device.setSwitch('network', 'online');
  await captureScreen('settings-deletion-sent', device.getText(t('privacy.deletion.sent.title')));
});

test('settings: a deletion whose session had ended', async ({ device, backend, captureScreen }) => {
  const { token } = await device.signIn();
  await device.setSwitch('network', 'offline');
  await device.page.evaluate(() => window.preview.runtime.session.deleteAccount());
  await backend.callApi('POST', '/auth/sign-out', { token });
  await device.setSwitch('network', 'online');
  await captureScreen(
    'settings-deletion-refused',
    device.getText(device.t('privacy.deletion.refused.title')),
  );
});

test('settings: guest', async ({ device, captureScreen }) => {
  const { t } = device;
  await device.continueAsGuest();
  await device.launchApp('/settings');
  await captureScreen('settings-menu-guest', device.getText(t('settings.sections.privacy')));
  await device.tapControl(t('settings.deletion.guest.action'));
  await captureScreen('settings-deletion-guest', device.getText(t('settings.deletion.title')));
});

test('settings: professional', async ({ device, captureScreen }) => {
  const { t } = device;
  await device.signIn({ role: 'pro', displayName: 'Akossiwa Mensah' });
  await device.launchApp('/settings');
  await captureScreen('settings-menu-pro', device.getText(t('settings.sections.privacy')));
  await device.tapControl(t('settings.profile.title'));
  await captureScreen('settings-profile-pro', device.getText(t('settings.profile.nameHint')));
  await device.launchApp('/settings/pin');
  await choosePin(device);
  await device.tapControl(t('settings.pin.lockNow'));
  await device.tapControl(t('privacy.forgotten.action'));
  await captureScreen('privacy-forgotten-pro', device.getText(t('privacy.forgotten.title')));
});
