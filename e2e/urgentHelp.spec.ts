import type { Device } from './support/Device';
import { expect, test } from './support/fixtures';
import { completeWelcome } from './support/onboarding';

const SEEK_CARE = 'Allez maintenant au centre de santé le plus proche';

function readStorage(device: Device) {
  return device.page.evaluate(() => ({ ...localStorage }));
}

test('urgent help opens from Sign-in, offline, and dials the number of her country', async ({
  device,
}) => {
  await device.setSwitch('network', 'offline');
  await completeWelcome(device, { country: 'CI' });

  await device.tapControl('J’ai besoin d’aide maintenant');
  await device.tapControl('Appeler le 185');

  await expect.poll(() => device.listEvents('dialer')).toEqual(['185']);
});

test('urgent help is one tap away from every member tab', async ({ device }) => {
  await device.signIn();

  for (const tabName of ['Accueil', 'Suivi', 'Consulter', 'Apprendre', 'Moi']) {
    await device.tapControl(tabName, 'tab');
    await device.tapControl('Urgence');
    await expect(device.getText(SEEK_CARE)).toBeVisible();
    await device.tapControl('Retour');
  }
});

test('a danger sign raises an alert that outlasts a restart, until she dismisses it', async ({
  device,
}) => {
  await device.signIn({ country: 'TG' });
  await device.setSwitch('network', 'offline');
  await device.launchApp('/danger-signs?group=pregnancy');
  await device.tapControl('Je perds du sang');
  await device.tapControl('Retour');
  await device.tapControl('Retour');
  await expect(device.getControl('Fermer cette alerte')).toBeVisible();

  await device.launchApp();
  await expect(device.getControl('Appeler le 118')).toBeVisible();
  await device.tapControl('Suivi', 'tab');
  await device.tapControl('Fermer cette alerte');
  await expect(device.getText(SEEK_CARE)).toBeHidden();

  await device.launchApp();
  await expect(device.getText('Bonjour')).toBeVisible();
  await expect(device.getText(SEEK_CARE)).toBeHidden();
});

test('follow-up: after unprotected or forced sex, she gets help offline without an account, and nothing is stored', async ({
  device,
}) => {
  await expect(device.getControl('J’ai besoin d’aide maintenant')).toBeVisible();
  await device.setSwitch('network', 'offline');
  await device.page.context().setOffline(true);
  const initialStorage = await readStorage(device);

  await device.tapControl('J’ai besoin d’aide maintenant');
  await device.tapControl('Après un rapport non protégé ou forcé');
  await device.tapControl('Il y a 1 à 3 jours');
  await device.tapControl('Togo', 'radio');
  await device.tapControl('Appeler le 1014');

  await expect(device.getText('Allez maintenant au centre de santé ou à l’hôpital')).toBeVisible();
  await expect(device.getText('Au plus tard 72 heures')).toBeVisible();
  await expect(device.getText('Au plus tard 120 heures')).toBeVisible();
  await expect(device.getText('Faire des tests')).toBeVisible();
  await expect.poll(() => device.listEvents('dialer')).toEqual(['1014']);
  await expect(device.page).toHaveURL(/\/after-sex$/);
  expect(await readStorage(device)).toEqual(initialStorage);
});
