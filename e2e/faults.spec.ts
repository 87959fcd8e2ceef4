import { addDays } from '@/lib/dates';
import { listEntities } from '@/lib/sync/records';

import { expect, test } from './support/fixtures';
import { createHeadlessDevice } from './support/headlessDevice';
import { completeWelcome } from './support/onboarding';

const PERIOD = { startDate: '2027-03-01', endDate: null, flow: 'medium', symptoms: [] };

async function listServerEntries(backend, token) {
  const { records } = await backend.callApi('GET', '/records', { token });
  return records.filter(({ type }) => type === 'cycleEntry').map(({ data }) => data);
}

test('a server killed in the middle of a sync neither loses nor duplicates a record', async ({
  backend,
  startTime,
}) => {
  const { token } = await backend.createSession();
  const options = { apiUrl: backend.apiUrl, token, getServerTime: () => new Date(startTime) };
  const [sender, receiver] = [
    await createHeadlessDevice(options),
    await createHeadlessDevice(options),
  ];
  for (let index = 0; index < 220; index += 1) {
    await sender.records.saveRecord('cycleEntry', {
      ...PERIOD,
      startDate: addDays('2010-01-01', 28 * index),
    });
  }
  let requestCount = 0;
  const interruptedSync = sender.syncThrough(async (url, init) => {
    const response = await fetch(url, init);
    requestCount += 1;
    if (requestCount === 2) {
      await backend.killServer();
      throw new TypeError('connection reset before the response arrived');
    }
    return response;
  });
  await expect(interruptedSync).rejects.toMatchObject({ code: 'offline' });

  await backend.restartServer(startTime);
  await sender.syncThrough();
  await receiver.syncThrough();

  expect(listEntities(receiver.records.getState(), 'cycleEntry')).toEqual(
    listEntities(sender.records.getState(), 'cycleEntry'),
  );
  expect(receiver.records.replica.getCursor()).toBe(220);
});

test('a response stalled past the timeout is reported as a slow network', async ({
  device,
  backend,
}) => {
  await completeWelcome(device);
  await device.page.route(`${backend.apiUrl}/**`, () => undefined);
  await device.page.getByLabel('Numéro de téléphone').fill('90 12 34 56');

  await device.tapControl('Recevoir mon code');

  await expect(device.getText('Le réseau est trop lent')).toBeVisible({ timeout: 30_000 });
});

test('a change made behind a captive portal stays pending, then uploads', async ({
  device,
  backend,
}) => {
  const { token } = await device.signIn();
  await device.page.route(`${backend.apiUrl}/**`, (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Achetez un forfait</h1>' }),
  );
  await device.saveRecord('cycleEntry', PERIOD);
  await expect(device.getText('Vous êtes hors ligne. 1 changement attend')).toBeVisible();

  await device.page.unrouteAll();

  await expect.poll(() => listServerEntries(backend, token)).toEqual([PERIOD]);
});

for (const wrongTime of ['2026-03-22T09:00:00Z', '2028-03-22T09:00:00Z']) {
  test(`an edit made with the phone's clock at ${wrongTime} wins, and so does the next edit elsewhere`, async ({
    device,
    openDevice,
    backend,
  }) => {
    const { token } = await device.signIn();
    const id = await device.saveRecord('cycleEntry', PERIOD);
    await device.syncNow();
    await device.setSwitch('network', 'offline');
    await device.setPhoneTime(wrongTime);
    await device.saveRecord('cycleEntry', { ...PERIOD, id, flow: 'heavy' });
    await device.setSwitch('network', 'online');
    await expect.poll(() => listServerEntries(backend, token)).toMatchObject([{ flow: 'heavy' }]);
    const secondDevice = await openDevice();
    await secondDevice.signIn();

    await secondDevice.saveRecord('cycleEntry', { ...PERIOD, id, flow: 'light' });

    await expect.poll(() => listServerEntries(backend, token)).toMatchObject([{ flow: 'light' }]);
  });
}
