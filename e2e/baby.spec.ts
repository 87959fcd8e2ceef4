import { buildPregnancy } from '@test/pregnancyFactories';

import { expect, test } from './support/fixtures';

test('follow-up: a birth of twins, a postnatal visit and a vaccination date recorded offline reach a second device', async ({
  device,
  openDevice,
}) => {
  await device.signIn();
  await device.setSwitch('network', 'offline');
  await device.saveRecord('pregnancy', buildPregnancy({ lmpDate: '2026-06-15' }));
  await device.tapControl('Suivi', 'tab');
  await device.tapControl('Ma grossesse est terminée');
  await device.tapControl('Mon bébé est né', 'radio');
  await device.pickValue('Date de naissance', '2027-03-19');
  await device.tapControl('2 bébés', 'radio');
  await device.page.getByLabel('Prénom du bébé 1').fill('Akoko');
  await device.page.getByLabel('Prénom du bébé 2').fill('Akoélé');
  await device.tapControl('Enregistrer');
  await device.tapControl('Voir le suivi de bébé');
  await device.getControl('J’y suis allée').first().click();
  await device.getControl('À 6 semaines').first().click();
  await device.pickValue('Date', '2027-05-03');
  await device.tapControl('Enregistrer');
  await expect(device.getText(/Lundi 3\smai à 9\sh/)).toBeVisible();

  await device.setSwitch('network', 'online');
  await device.syncNow();
  const secondDevice = await openDevice();
  await secondDevice.signIn();

  await secondDevice.tapControl(/^Akoko et Akoélé 3 jours/);
  await expect(secondDevice.getControl('Visite 2 · faite')).toBeVisible();
  await expect(secondDevice.getControl('À 6 semaines')).toHaveText([/3\smai/, /Vers le 30\savril/]);
});

test('a suggested vaccination date sends a neutral notification without being planned', async ({
  device,
}) => {
  await device.continueAsGuest();
  await device.launchApp('/tracking?section=baby');
  await device.tapControl('Ajouter mon bébé');
  await device.pickValue('Date de naissance', '2026-07-01');
  await device.tapControl('Enregistrer');
  await expect.poll(() => device.listPendingNotifications()).not.toHaveLength(0);

  await device.setTime('2027-03-31T08:00:00Z');

  expect(await device.listEvents('notification')).toMatchObject([{ body: 'Vous avez un rappel' }]);
});
