import type { Device } from './Device';
import { expect } from './fixtures';

/** Titles from the development seed. */
export const SAMPLE_TITLES = {
  fr: { episode: 'Parlons des règles', announcement: 'Pensez au dépistage' },
  en: { episode: 'Let’s talk about periods', announcement: 'Think about getting tested' },
};

export async function waitForLibrary(device: Device, country = 'TG') {
  const fileName = `${country}-${device.language}.json`;
  await expect
    .poll(async () => {
      const text = await device.page.evaluate(
        (name) => window.preview.services.files.readLibraryFile(name),
        fileName,
      );
      return JSON.parse(text)?.isComplete;
    })
    .toBe(true);
}

export async function selectSection(device: Device, section: 'read' | 'listen' | 'radio' | 'tv') {
  await device.tapControl(device.t(`learn.sections.${section}`), 'tab');
}

/** Seeds the server, signs in, waits until the library is cached and opens the Learn tab. */
export async function openSeededLearnTab(device: Device, userFields: object = {}) {
  await device.backend.seedDatabase();
  await device.signIn({ email: 'reader@example.org', ...userFields });
  await waitForLibrary(device);
  await device.tapControl(device.t('common.tabs.learn'), 'tab');
}

export async function subscribeToTopics(device: Device, notificationTopics: string[]) {
  await device.setSwitch('notifications', 'granted');
  await device.page.evaluate(
    (patch) =>
      window.preview.runtime.session
        .getState()
        .account.records.updateSettings('preferences', patch),
    { notificationTopics },
  );
}

/** Cuts the browser's network as well as the phone's, so that no stream can bypass the switch. */
export async function cutNetwork(device: Device) {
  await device.page.context().setOffline(true);
  await device.setSwitch('network', 'offline');
}
