import { expect, test } from './support/fixtures';

test('follow-up: a pill chosen and marked as taken offline reaches a second device with its daily reminder', async ({
  device,
  openDevice,
}) => {
  await device.signIn();
  await device.setSwitch('network', 'offline');
  await device.tapControl('Moi', 'tab');
  await device.tapControl('Ma contraception');
  await device.tapControl('Choisir ma méthode');
  await device.pickValue('Heure du rappel', '21:30');
  await device.tapControl('Enregistrer');
  await device.tapControl('Ma pilule', 'checkbox');
  await expect(device.getControl('lundi 22 mars', 'checkbox')).toBeChecked();

  await device.setSwitch('network', 'online');
  await device.syncNow();

  const secondDevice = await openDevice();
  await secondDevice.signIn();
  await expect(secondDevice.getControl('Ma pilule', 'checkbox')).toBeChecked();
  await expect
    .poll(() => secondDevice.listPendingNotifications())
    .toMatchObject([
      { body: 'Vous avez un rappel', repeatsDaily: true, fireAt: new Date('2027-03-23T21:30:00Z') },
    ]);
});
