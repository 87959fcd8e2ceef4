import type { Device } from '../support/Device';
import { choosePin, completeWelcome, enterPin, verifyPhoneNumber } from '../support/onboarding';
import { test } from './fixtures';

function getPinPrompt(device: Device) {
  return device.getText(device.t('privacy.pin.enter'));
}

test('privacy: PIN offer, lock and forgotten PIN', async ({ device, captureScreen }) => {
  const { t } = device;
  await completeWelcome(device);
  await verifyPhoneNumber(device);
  await captureScreen('privacy-pin-offer', device.getText(t('privacy.offer.title')));
  await device.tapControl(t('privacy.offer.accept'));
  await enterPin(device, '12');
  await captureScreen('privacy-pin-choose', device.getText(t('privacy.pin.choose.title')));
  await enterPin(device, '34');
  await captureScreen('privacy-pin-guessable', device.getText(t('privacy.pin.guessable')));
  await enterPin(device);
  await captureScreen('privacy-pin-repeat', device.getText(t('privacy.pin.repeat.title')));
  await enterPin(device);
  await device.tapControl(t('common.tabs.me'), 'tab');
  await device.page.evaluate(() => window.preview.runtime.lock.setBiometricUnlock(true));
  await device.tapControl(t('settings.pin.lockNow'));
  await captureScreen('privacy-lock', getPinPrompt(device));
  await device.tapControl(t('common.urgentHelp'));
  await captureScreen('privacy-lock-urgent-help', device.getControl(t('common.back')));
  await device.tapControl(t('common.back'));
  await enterPin(device, '1111');
  await captureScreen('privacy-lock-incorrect', device.getText(t('errors.pin_incorrect')));
  await enterPin(device, '1111'.repeat(4));
  await captureScreen('privacy-lock-throttled', device.getText(/\d+\ss\./));
  await device.tapControl(t('privacy.lock.otherPerson'));
  await device.tapControl(t('onboarding.accounts.name', { number: 1 }));
  await device.tapControl(t('privacy.forgotten.action'));
  await captureScreen('privacy-forgotten-member', device.getText(t('privacy.forgotten.title')));
  await device.tapControl(t('privacy.forgotten.member.action'));
  await captureScreen(
    'privacy-forgotten-confirm',
    device.getControl(t('privacy.forgotten.confirm')),
  );
  await device.tapControl(t('privacy.forgotten.confirm'));
  await captureScreen('privacy-session-ended', device.getText(t('onboarding.signIn.expired')));
  await verifyPhoneNumber(device);
  await captureScreen('privacy-sign-in-pin', getPinPrompt(device));
  await device.tapControl(t('onboarding.accountPin.unknown'));
  await captureScreen('privacy-reset', device.getText(t('onboarding.reset.title')));
  await device.tapControl(t('onboarding.reset.confirm'));
  await captureScreen('privacy-reset-scheduled', device.getControl(t('common.understood')));
});

test('privacy: a guest and a second person', async ({ device, captureScreen }) => {
  const { t } = device;
  await completeWelcome(device);
  await device.tapControl(t('onboarding.signIn.guest'));
  await captureScreen('privacy-pin-offer-guest', device.getText(t('privacy.offer.title')));
  await choosePin(device);
  await device.launchApp();
  await device.tapControl(t('privacy.forgotten.action'));
  await captureScreen('privacy-forgotten-guest', device.getText(t('privacy.forgotten.title')));
  await device.tapControl(t('privacy.forgotten.retry'));
  await device.tapControl(t('privacy.lock.otherPerson'));
  await device.tapControl(t('onboarding.accounts.add'));
  await completeWelcome(device);
  await captureScreen('privacy-second-sign-in', device.getText(t('onboarding.accounts.open')));
  await verifyPhoneNumber(device);
  await captureScreen('privacy-guest-records', device.getText(t('onboarding.guestRecords.title')));
  await device.tapControl(t('onboarding.guestRecords.adopt'));
  await captureScreen('privacy-guest-records-pin', getPinPrompt(device));
  await device.tapControl(t('common.back'));
  await device.tapControl(t('onboarding.guestRecords.decline'));
  await device.tapControl(t('privacy.offer.decline'));
  await device.tapControl(t('common.tabs.me'), 'tab');
  await device.tapControl(t('settings.switchPerson.title'));
  await captureScreen('privacy-local-accounts', device.getText(t('onboarding.accounts.title')));
  await device.tapControl(t('onboarding.accounts.name', { number: 1 }));
  await getPinPrompt(device).waitFor();
  await device.setSwitch('keystore', 'unreadable');
  await device.launchApp();
  await captureScreen('privacy-unreadable-key', device.getText(t('sync.unreadable.title')));
});

test('privacy: an account that may be a relative’s', async ({ device, backend, captureScreen }) => {
  await backend.createSession({ phone: '+22890123456' });
  await completeWelcome(device);
  await verifyPhoneNumber(device);
  await captureScreen(
    'privacy-existing-account',
    device.getText(device.t('onboarding.existingAccount.text')),
  );
});
