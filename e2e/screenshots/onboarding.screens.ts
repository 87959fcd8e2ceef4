import { test } from './fixtures';

test('onboarding', async ({ device, captureScreen }) => {
  const { t, page } = device;
  await device.tapControl(t('common.continue'));
  await captureScreen(
    'onboarding-welcome-error',
    device.getText(t('onboarding.welcome.countryRequired')),
  );
  await device.tapControl('Togo', 'radio');
  await captureScreen('onboarding-welcome', device.getText(t('onboarding.welcome.title')));
  await device.tapControl(t('common.continue'));
  await device.tapControl(t('common.ageBands.<15'), 'radio');
  await captureScreen('onboarding-age', device.getText(t('onboarding.age.under15')));
  await device.tapControl(t('common.continue'));
  await captureScreen('onboarding-consent', device.getText(t('onboarding.consent.header')));
  await device.tapControl(t('onboarding.consent.readNotice'));
  await captureScreen(
    'onboarding-privacy-notice',
    device.getText(t('onboarding.notice.rights.title')),
  );
  await device.tapControl(t('common.back'));
  await device.tapControl(t('onboarding.consent.accept'));
  await captureScreen('onboarding-sign-in', device.getText(t('onboarding.signIn.guest')));
  await page.getByLabel(t('onboarding.signIn.phone.label')).fill('90 12');
  await device.tapControl(t('onboarding.signIn.requestCode'));
  await captureScreen('onboarding-sign-in-error', device.getText(t('errors.phone_invalid')));
  await page.getByLabel(t('onboarding.signIn.phone.label')).fill('90 12 34 56');
  await device.tapControl(t('onboarding.signIn.requestCode'));
  await page.getByLabel(t('onboarding.code.label')).fill('000000');
  await captureScreen('onboarding-code-error', device.getText(t('errors.code_incorrect')));
});
