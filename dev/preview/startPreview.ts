import { startApp } from '@/startApp';
import type { Runtime } from '@/stores/runtime';

import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { createFakePhone, type Disk, type FakePhone } from '../fakes/fakePhone';
import { createBrowserConsultationServices } from './consultation';
import { createBrowserLearnServices } from './learn';
import { createBrowserPrivacyServices } from './privacy';
import { dismissBrowserSnackbar, showBrowserSnackbar } from './snackbar';

const NOTIFICATION_POLL_INTERVAL_MS = 1000;

/** What the developer menu and the end-to-end tests control. */
export interface Preview {
  phone: FakePhone;
  services: FakeServices;
  runtime: Runtime;
}

declare global {
  interface Window {
    preview?: Preview;
  }
}

const browserDisk: Disk = {
  get: (key) => localStorage.getItem(key) ?? undefined,
  set: (key, value) => localStorage.setItem(key, value),
  delete: (key) => localStorage.removeItem(key),
  keys: () => Object.keys(localStorage),
};

export function startPreview(): void {
  const phone = createFakePhone(browserDisk);
  // Each end-to-end worker has a server of its own, and stores its address before the page loads.
  const apiUrl =
    browserDisk.get('phone/apiUrl') ?? process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000';
  const fakes = createFakeServices(phone, { apiUrl, fetch: (url, init) => fetch(url, init) });

  const services: FakeServices = {
    ...fakes,
    system: {
      ...fakes.system,
      showSnackbar(message) {
        fakes.system.showSnackbar(message);
        showBrowserSnackbar(message);
      },
      dismissSnackbar: dismissBrowserSnackbar,
    },
    ...createBrowserConsultationServices(phone),
    ...createBrowserLearnServices(phone),
    ...createBrowserPrivacyServices(phone),
  };

  setInterval(services.push.deliverDueNotifications, NOTIFICATION_POLL_INTERVAL_MS);
  window.preview = { phone, services, runtime: startApp(services) };
}
