import { CLOCK_OFFSET_KEY, SWITCH_KEY_PREFIX } from '@dev/fakes/fakePhone';
import { test as base, expect } from '@playwright/test';

import { startBackend, type Backend } from './backend';
import { Device } from './Device';

export { expect };

/** A Monday. */
export const DEFAULT_START_TIME = '2027-03-22T09:00:00.000Z';

interface TestFixtures {
  language: 'fr' | 'en';
  startTime: string;
  /** The worker's server, on an empty database and at `startTime`. */
  backend: Backend;
  /** Launches a fresh install on another phone. Options go to `browser.newContext`. */
  openDevice(contextOptions?: object): Promise<Device>;
  device: Device;
}

export const test = base.extend<TestFixtures, { workerBackend: Backend }>({
  language: ['fr', { option: true }],
  startTime: [DEFAULT_START_TIME, { option: true }],

  workerBackend: [
    async ({}, provide) => {
      const backend = await startBackend();
      await provide(backend);
      await backend.stop();
    },
    { scope: 'worker' },
  ],

  backend: async ({ workerBackend, startTime }, provide) => {
    await workerBackend.callApi('POST', '/dev/reset');
    await workerBackend.setTime(startTime);
    workerBackend.logLines.length = 0;
    await provide(workerBackend);
  },

  openDevice: async ({ browser, backend, language, startTime }, provide) => {
    const localStorage = [
      { name: 'phone/apiUrl', value: backend.apiUrl },
      { name: CLOCK_OFFSET_KEY, value: String(Date.parse(startTime) - Date.now()) },
      { name: `${SWITCH_KEY_PREFIX}systemLanguage`, value: language },
    ];
    const contexts = [];
    const uncaughtErrors = [];

    await provide(async (contextOptions) => {
      const context = await browser.newContext({
        storageState: { cookies: [], origins: [{ origin: backend.previewUrl, localStorage }] },
        ...contextOptions,
      });
      contexts.push(context);
      context.on('weberror', (webError) => uncaughtErrors.push(webError.error()));
      const device = new Device(await context.newPage(), backend, language);
      await device.launchApp();
      return device;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },

  device: async ({ openDevice }, provide) => provide(await openDevice()),
});
