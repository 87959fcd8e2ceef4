import { expect, test } from './support/fixtures';
import { completeWelcome, signInByPhone, verifyPhoneNumber } from './support/onboarding';

test('acceptance 1: after Welcome for Togo, in French, aged 20-24, Home shows the empty tracking prompt', async ({
  device,
}) => {
  await completeWelcome(device, { country: 'TG', ageBand: '20-24' });
  await signInByPhone(device);

  await expect(device.getText('Commencez à suivre votre cycle ou votre grossesse')).toBeVisible();
});

test('a period logged without an account moves into the account at sign-in', async ({
  device,
  openDevice,
}) => {
  await completeWelcome(device);
  await device.tapControl('Continuer sans compte');
  await device.tapControl('Plus tard');
  await device.tapControl('Noter mes règles');
  await device.tapControl('Enregistrer');
  await device.tapControl('Moi', 'tab');
  await device.tapControl('Me connecter');
  await verifyPhoneNumber(device);

  await device.tapControl('Oui, l’ajouter à mon compte');
  await device.tapControl('Plus tard');

  await expect(device.getControl('Accueil', 'tab')).toBeVisible();
  await device.syncNow();
  const secondDevice = await openDevice();
  await completeWelcome(secondDevice);
  await signInByPhone(secondDevice, '+228 90123456');
  await expect(secondDevice.getText('Jour 1')).toBeVisible();
});
