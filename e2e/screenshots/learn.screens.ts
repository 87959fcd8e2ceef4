import { buildPregnancy } from '@test/pregnancyFactories';

import type { Device } from '../support/Device';
import {
  openSeededLearnTab,
  SAMPLE_TITLES,
  selectSection,
  subscribeToTopics,
} from '../support/learn';
import { test } from './fixtures';

const CONTENT_URL = '**/content?*';
const MEDIA_URL = '**/dev/media/*';

function tapDownload(device: Device, action: 'start' | 'retry' = 'start') {
  return device
    .getControl(device.t(`learn.download.${action}`, { size: '' }))
    .first()
    .click();
}

test('learn: reading and search', async ({ device, captureScreen }) => {
  const { t } = device;
  await openSeededLearnTab(device);
  await captureScreen('learn-read', device.getText(t('learn.featured.overline')));
  await device.tapControl(t('learn.search.title'));
  await captureScreen('learn-search', device.getText(t('learn.search.topics')));
  const input = device.page.getByLabel(t('learn.search.label'));
  await input.fill('implant');
  await captureScreen('learn-search-results', device.getText(t('learn.availableOffline')));
  await input.fill('xylophone');
  await captureScreen('learn-search-empty', device.getText(t('learn.search.empty.title')));
  await input.fill('');
  await device.tapControl(t('learn.topics.rights'));
  await captureScreen('learn-read-topic', device.getControl(t('learn.topics.rights'), 'radio'));
  await device.launchApp('/article/condoms');
  await captureScreen('learn-article', device.getText(t('common.disclaimer')));
  await device.launchApp('/article/help-in-togo');
  await device.getText(t('common.disclaimer')).scrollIntoViewIfNeeded();
  await captureScreen('learn-article-help', device.getText(t('common.disclaimer')));
  await device.launchApp('/article/unknown');
  await captureScreen('learn-article-missing', device.getText(t('learn.empty.item.title')));
});

test('learn: pregnancy and announcements', async ({ device, captureScreen }) => {
  const { t, language } = device;
  await openSeededLearnTab(device);
  await device.saveRecord('pregnancy', buildPregnancy());
  await subscribeToTopics(device, ['sti', 'pregnancy']);
  await selectSection(device, 'radio');
  await device.tapControl(t('learn.station.radio.play'));
  await selectSection(device, 'read');
  await captureScreen('learn-read-pregnant', device.getText(t('learn.player.status.live')));
  await device.tapControl(t('learn.announcements.title'));
  await captureScreen('learn-announcements', device.getText(SAMPLE_TITLES[language].announcement));
  await device.launchApp('/settings/notifications');
  await captureScreen('learn-topics', device.getText(t('learn.announcements.topicsTitle')));
});

test('learn: reviewed article', async ({ device, captureScreen }) => {
  const review = { reviewer: 'Dr Exemple', date: '2027-03-02' };
  await device.page.route(CONTENT_URL, async (route) => {
    const response = await route.fetch();
    const page = await response.json();
    const items = page.items.map((item) => ({ ...item, review }));
    await route.fulfill({ response, json: { ...page, items } });
  });
  await openSeededLearnTab(device);
  await device.launchApp('/article/reusable-cloths');
  await captureScreen('learn-article-reviewed', device.getText(review.reviewer));
});

test('learn: episodes', async ({ device, captureScreen }) => {
  const { t } = device;
  const title = SAMPLE_TITLES[device.language].episode;
  await openSeededLearnTab(device);
  await selectSection(device, 'listen');
  await device.setSwitch('storage', 'full');
  await tapDownload(device);
  await captureScreen('learn-listen-full', device.getText(t('learn.download.storageFull')));
  await device.setSwitch('storage', 'writable');
  await device.setSwitch('network', 'offline');
  await device.tapControl(title);
  await tapDownload(device, 'retry');
  await device.tapControl(t('learn.player.play', { title }));
  await captureScreen('learn-player-offline', device.getText(t('learn.download.interrupted')));
  await device.setSwitch('network', 'online');
  await device.page.route(MEDIA_URL, (route) => route.abort());
  await device.tapControl(t('learn.player.play', { title }));
  await captureScreen('learn-player-error', device.getText(t('learn.player.problems.error')));
  await device.page.unroute(MEDIA_URL);
  await tapDownload(device, 'retry');
  await device.getControl(t('learn.download.delete')).waitFor();
  await device.tapControl(t('learn.player.play', { title }));
  await device.tapControl(t('learn.player.forward', { seconds: 15 }));
  await captureScreen('learn-player', device.getControl(t('learn.player.pause', { title })));
  await device.tapControl(t('common.back'));
  await device.setSwitch('downloads', 'stalled');
  await tapDownload(device);
  await captureScreen('learn-listen', device.getText(/^50/));
  await device.tapControl(t('learn.download.delete'));
  await captureScreen(
    'learn-listen-delete',
    device.getText(t('learn.download.confirmDeletion.title')),
  );
});

for (const kind of ['radio', 'tv'] as const) {
  test(`learn: ${kind}`, async ({ device, captureScreen }) => {
    const { t, page } = device;
    await openSeededLearnTab(device);
    await selectSection(device, kind);
    await captureScreen(`learn-${kind}`, device.getText(t(`learn.station.${kind}.play`)));
    const heldRoutes = [];
    await page.route(MEDIA_URL, (route) => heldRoutes.push(route));
    await device.tapControl(t(`learn.station.${kind}.play`));
    await captureScreen(
      `learn-${kind}-buffering`,
      device.getText(t('learn.player.status.buffering')),
    );
    await Promise.all(heldRoutes.map((route) => route.fulfill({ status: 404 })));
    await captureScreen(`learn-${kind}-error`, device.getText(t('learn.station.error')));
    await page.unroute(MEDIA_URL);
    await device.tapControl(t('common.retry'));
    const liveTag = device.getText(new RegExp(`^${t('learn.player.status.live')}$`));
    await captureScreen(`learn-${kind}-live`, liveTag);
    await device.setSwitch('network', 'offline');
    await captureScreen(`learn-${kind}-offline`, device.getText(t('common.offline.message')));
  });
}

test('learn: nothing published', async ({ device, captureScreen }) => {
  await device.continueAsGuest();
  await device.launchApp('/learn');
  for (const section of ['read', 'listen', 'radio', 'tv'] as const) {
    await selectSection(device, section);
    await captureScreen(
      `learn-${section}-empty`,
      device.getText(device.t(`learn.empty.${section}.title`)),
    );
  }
});

test('learn: first connection', async ({ device, captureScreen }) => {
  const { t, page } = device;
  await device.backend.seedDatabase();
  await device.setSwitch('network', 'offline');
  await device.continueAsGuest();
  await device.launchApp('/learn');
  await captureScreen('learn-read-offline', device.getText(t('learn.library.firstConnection')));
  await page.route(CONTENT_URL, () => undefined);
  await device.setSwitch('network', 'online');
  await captureScreen('learn-read-loading', device.getControl(t('common.loading'), 'progressbar'));
  await captureScreen('learn-read-error', device.getText(t('errors.timeout')));
  await page.route(CONTENT_URL, (route) =>
    route.request().url().endsWith('cursor=0') ? route.continue() : route.abort(),
  );
  await device.launchApp('/learn');
  await captureScreen('learn-read-partial', device.getText(t('learn.library.incomplete')));
  await page.unroute(CONTENT_URL);
  await device.setSwitch('storage', 'full');
  await device.tapControl(t('common.retry'));
  await captureScreen('learn-read-unsaved', device.getText(t('learn.library.unsaved')));
});
