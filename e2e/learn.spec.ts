import type { Device } from './support/Device';
import { expect, test } from './support/fixtures';
import {
  cutNetwork,
  openSeededLearnTab,
  SAMPLE_TITLES,
  selectSection,
  subscribeToTopics,
  waitForLibrary,
} from './support/learn';

const { episode: EPISODE, announcement: ANNOUNCEMENT } = SAMPLE_TITLES.fr;

async function expectMediaToAdvance(device: Device, tagName: 'audio' | 'video', pastSec = 1) {
  await expect
    .poll(() =>
      device.page.locator(tagName).evaluate((media: HTMLMediaElement) => media.currentTime),
    )
    .toBeGreaterThan(pastSec);
}

test('a guest finds and opens an article after a cold start without a network', async ({
  device,
}) => {
  await device.backend.seedDatabase();
  await device.continueAsGuest();
  await waitForLibrary(device);
  await device.setSwitch('network', 'offline');
  await device.launchApp('/learn');
  await device.tapControl('Chercher');
  await cutNetwork(device);

  await device.page.getByLabel('Un mot ou une question').fill('preservatf');
  await device.tapControl('Bien utiliser le préservatif');

  await expect(device.getControl('Quand consulter', 'heading')).toBeVisible();
});

test('opening the app again requests no content', async ({ device }) => {
  await openSeededLearnTab(device);
  const paths: string[] = [];
  device.page.on('request', (request) => paths.push(new URL(request.url()).pathname));

  await device.launchApp('/learn');
  await device.syncNow();

  await expect(device.getText('Pour vous cette semaine')).toBeVisible();
  expect(paths).not.toContain('/content');
});

test('the hygiene card opens the articles on periods, whatever section was open', async ({
  device,
}) => {
  await openSeededLearnTab(device);
  await selectSection(device, 'radio');
  await device.tapControl('Suivi', 'tab');

  await device.tapControl(/hygiène/i);

  await expect(device.getControl('Règles', 'radio')).toBeChecked();
});

test('a downloaded episode advances with the network cut', async ({ device }) => {
  await openSeededLearnTab(device);
  await selectSection(device, 'listen');
  await device.tapControl(EPISODE);
  await device.tapControl('Télécharger · 61 Ko');
  await expect(device.getText(/^Téléchargé/)).toBeVisible();
  await cutNetwork(device);

  await device.tapControl(`Écouter : ${EPISODE}`);

  await expectMediaToAdvance(device, 'audio', 2);
  await expect(device.getText('0:00')).toBeHidden();
});

test('an episode resumes after a restart where she moved the slider', async ({ device }) => {
  await openSeededLearnTab(device);
  await selectSection(device, 'listen');
  await device.tapControl(EPISODE);
  await device.tapControl('Position', 'slider');
  await expect(device.getText(/^0:(29|30|31)$/)).toBeVisible();
  await device.syncNow();
  await device.launchApp('/learn?section=listen');

  await device.tapControl(`Écouter : ${EPISODE}`);

  await expectMediaToAdvance(device, 'audio', 31);
});

test('radio plays on across tabs, then shows the offline state', async ({ device }) => {
  await openSeededLearnTab(device);
  await selectSection(device, 'radio');
  await device.tapControl('Écouter le direct');
  await device.tapControl('Accueil', 'tab');
  await expectMediaToAdvance(device, 'audio');
  await device.tapControl('Ouvrir le lecteur');

  await cutNetwork(device);

  await expect(device.getControl('Vous êtes hors ligne', 'heading')).toBeVisible();
  await expect(device.page.locator('audio')).toHaveCount(0);
});

test('TV plays, then shows the offline state', async ({ device }) => {
  await openSeededLearnTab(device);
  await selectSection(device, 'tv');
  await device.tapControl('Regarder le direct');
  await expect(device.getText('En direct')).toBeVisible();
  await expectMediaToAdvance(device, 'video');

  await cutNetwork(device);

  await expect(device.getControl('Vous êtes hors ligne', 'heading')).toBeVisible();
  await expect(device.page.locator('video')).toHaveCount(0);
});

test('an announcement reaches only a subscriber in its country', async ({
  backend,
  openDevice,
}) => {
  const members = [
    { email: 'subscriber@example.org', country: 'TG', topics: ['sti'] },
    { email: 'other-country@example.org', country: 'BJ', topics: ['sti'] },
    { email: 'other-topic@example.org', country: 'TG', topics: ['periods'] },
  ];
  const devices: Device[] = [];
  for (const { email, country, topics } of members) {
    const device = await openDevice();
    await device.signIn({ email, country });
    await subscribeToTopics(device, topics);
    devices.push(device);
  }

  await backend.seedDatabase();
  for (const [index, device] of devices.entries()) {
    await device.syncNow();
    await waitForLibrary(device, members[index].country);
  }
  const [subscriber] = devices;
  await expect.poll(() => subscriber.listPendingNotifications()).toHaveLength(1);
  await Promise.all(devices.map((device) => device.setPhoneTime('2027-03-22T12:00:00Z')));

  expect(await Promise.all(devices.map((device) => device.listEvents('notification')))).toEqual([
    [{ title: 'Karité', body: 'Il y a du nouveau', category: 'announcement' }],
    [],
    [],
  ]);
  await subscriber.page.evaluate(() =>
    window.preview.services.push.tapNotification('announcement'),
  );
  await expect(subscriber.getText(ANNOUNCEMENT)).toBeVisible();
});
