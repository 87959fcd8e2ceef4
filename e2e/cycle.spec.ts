import { expect, test } from './support/fixtures';

const MARCH_PERIOD = {
  startDate: '2027-03-01',
  endDate: '2027-03-05',
  flow: 'medium',
  symptoms: [],
};

test('acceptance 2: a first period on 1 March predicts 29 March as an estimate, fertile from 10 to 16 March', async ({
  device,
}) => {
  await device.signIn();
  await device.tapControl('Suivi', 'tab');

  await device.tapControl('Noter mes règles');
  await device.pickValue('Premier jour', '2027-03-01');
  await device.pickValue('Dernier jour', '2027-03-05');
  await device.tapControl('Enregistrer');

  await expect(device.getControl(/, règles$/)).toHaveText(['1', '2', '3', '4', '5']);
  await expect(device.getControl(/règles prévues/)).toHaveText(['29', '30', '31', '1', '2']);
  await expect(device.getControl(/mars, jour fertile/)).toHaveText([
    '10',
    '11',
    '12',
    '13',
    '14',
    '15',
    '16',
  ]);
  await expect(device.getText('estimation')).toBeVisible();
});

test('acceptance 3: a neutral notification appears on 27 March at 08:00 for a period predicted on 29 March', async ({
  device,
}) => {
  await device.signIn();
  await device.saveRecord('cycleEntry', MARCH_PERIOD);
  await expect.poll(() => device.listPendingNotifications()).toHaveLength(1);
  await device.setTime('2027-03-27T07:58:00Z');
  expect(await device.listEvents('notification')).toEqual([]);

  await device.setTime('2027-03-27T08:00:00Z');

  expect(await device.listEvents('notification')).toEqual([
    { title: 'Karité', body: 'Vous avez un rappel', category: 'reminder' },
  ]);
});

test('a period logged offline survives a restart and reaches a second device', async ({
  device,
  openDevice,
}) => {
  await device.signIn();
  await device.setSwitch('network', 'offline');
  await device.tapControl('Noter mes règles');
  await device.tapControl('Enregistrer');
  await expect(device.getText('Jour 1')).toBeVisible();
  await device.launchApp();
  await expect(device.getText('1 changement attend sur ce téléphone')).toBeVisible();

  const uploaded = device.page.waitForResponse((response) => response.request().method() === 'PUT');
  await device.setSwitch('network', 'online');
  await uploaded;

  const secondDevice = await openDevice();
  await secondDevice.signIn();
  await expect(secondDevice.getText('les prochaines vers le 19 avril')).toBeVisible();
});

test('swiping the calendar to the left shows the next month', async ({ device }) => {
  await device.signIn();
  await device.tapControl('Suivi', 'tab');
  await device.getControl('20 mars').hover();

  await device.page.mouse.down();
  await device.page.mouse.move(40, (await device.getControl('20 mars').boundingBox()).y + 20, {
    steps: 8,
  });
  await device.page.mouse.up();

  await expect(device.getText('Avril 2027')).toBeVisible();
});

for (const [timezoneId, expectedFireAt] of [
  ['UTC', '2027-03-27T08:00:00Z'],
  ['America/Phoenix', '2027-03-27T15:00:00Z'],
]) {
  test(`a phone that moves from UTC+1 to ${timezoneId} keeps its dates and its reminder at 08:00 local`, async ({
    openDevice,
  }) => {
    const deviceInBenin = await openDevice({ timezoneId: 'Africa/Porto-Novo' });
    await deviceInBenin.signIn();
    await deviceInBenin.saveRecord('cycleEntry', MARCH_PERIOD);
    await expect.poll(() => deviceInBenin.listPendingNotifications()).toHaveLength(1);

    const movedDevice = await openDevice({
      timezoneId,
      storageState: await deviceInBenin.page.context().storageState(),
    });

    await expect(movedDevice.getText('vers le 29 mars')).toBeVisible();
    await expect
      .poll(() => movedDevice.listPendingNotifications())
      .toMatchObject([{ fireAt: new Date(expectedFireAt) }]);
  });
}
