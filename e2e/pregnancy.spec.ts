import { buildCycleEntry } from '@test/factories';
import { buildPregnancy, buildVisit } from '@test/pregnancyFactories';

import type { Device } from './support/Device';
import { expect, test } from './support/fixtures';

async function enterLmpDate(device: Device, lmpDate: string) {
  await device.pickValue('Premier jour des dernières règles', lmpDate);
  await device.tapControl('Enregistrer');
}

test.describe('on 1 March 2026', () => {
  test.use({ startTime: '2026-03-01T09:00:00.000Z' });

  test('acceptance 4: an LMP of 1 January 2026 gives the due date 8 October 2026, and a future LMP is rejected', async ({
    device,
  }) => {
    await device.signIn();
    await device.tapControl('Suivi', 'tab');
    await device.tapControl('Grossesse', 'tab');
    await device.tapControl('Suivre ma grossesse');

    await enterLmpDate(device, '2026-03-02');
    await expect(device.getText('Cette date n’est pas encore arrivée')).toBeVisible();

    await enterLmpDate(device, '2026-01-01');
    await expect(device.getText('Mes visites')).toBeVisible();
    await expect(device.getText('Naissance prévue le 8 octobre 2026')).toBeVisible();
  });
});

test('acceptance 5: an active pregnancy hides the fertile window on the cycle tracker', async ({
  device,
}) => {
  await device.signIn();
  await device.saveRecord('cycleEntry', buildCycleEntry('2027-03-01'));
  await device.tapControl('Suivi', 'tab');
  await expect(device.getControl(/jour fertile/)).toHaveCount(7);
  await device.tapControl('Grossesse', 'tab');
  await device.tapControl('Suivre ma grossesse');
  await enterLmpDate(device, '2027-03-01');

  await device.tapControl('Cycle', 'tab');

  await expect(device.getControl('15 mars')).toBeVisible();
  await expect(device.getControl(/jour fertile|règles prévues/)).toHaveCount(0);
});

test('a visit planned offline sends neutral notifications 24 h and 2 h before', async ({
  device,
}) => {
  await device.signIn();
  await device.setSwitch('network', 'offline');
  await device.saveRecord('pregnancy', buildPregnancy());
  await device.tapControl('Suivi', 'tab');
  await device.tapControl('Visite 3');
  await device.pickValue('Heure', '10:30');
  await device.tapControl('Enregistrer');
  await expect.poll(() => device.listPendingNotifications()).toHaveLength(2);

  await device.setTime('2027-04-01T10:30:00Z');
  expect(await device.listEvents('notification')).toHaveLength(1);
  await device.setTime('2027-04-02T08:30:00Z');

  const expectedNotification = { title: 'Karité', body: 'Vous avez un rappel' };
  expect(await device.listEvents('notification')).toMatchObject([
    expectedNotification,
    expectedNotification,
  ]);
});

test('two devices that each start a pregnancy offline keep both visits after she picks the dates', async ({
  device,
  openDevice,
}) => {
  const secondDevice = await openDevice();
  for (const [phone, lmpDate, visitName] of [
    [device, '2026-10-02', 'Visite 3'],
    [secondDevice, '2026-10-09', 'Visite 4'],
  ] as const) {
    await phone.signIn();
    await phone.setSwitch('network', 'offline');
    await phone.tapControl('Suivre ma grossesse');
    await enterLmpDate(phone, lmpDate);
    await phone.tapControl('Suivi', 'tab');
    await phone.tapControl(visitName);
    await phone.tapControl('Enregistrer');
    await expect(phone.getControl(`${visitName} · dans`)).toBeVisible();
  }
  for (const phone of [device, secondDevice]) {
    await phone.setSwitch('network', 'online');
    await phone.syncNow();
  }

  await secondDevice.tapControl('Naissance prévue le 9 juillet 2027');
  await expect(secondDevice.getText('Quelle date est la bonne')).toBeHidden();
  await secondDevice.syncNow();
  await device.syncNow();

  for (const phone of [device, secondDevice]) {
    await expect(phone.getControl(/^Visite [34] · dans/)).toHaveCount(2);
    await expect(phone.getText(/^Naissance prévue/)).toHaveText([/9\sjuillet 2027/]);
  }
});

test('a link to the visits of an ended pregnancy opens Home', async ({ device }) => {
  const pregnancy = buildPregnancy({
    status: 'ended',
    endedReason: 'loss',
    endedDate: '2027-03-20',
  });
  await device.signIn();
  await device.saveRecord('pregnancy', pregnancy);
  await device.saveRecord('visit', buildVisit({ pregnancyId: pregnancy.id }));

  await device.launchApp(`/visits?kind=prenatal&ownerId=${pregnancy.id}`);

  await expect(device.getText('Bonjour')).toBeVisible();
});
