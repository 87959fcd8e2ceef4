import { act, screen, waitFor } from '@testing-library/react-native';

import { buildCycleEntry } from './factories';
import { createTestApp, tapControl, typeText } from './renderApp';

export const EMAIL = 'afi@example.org';
export const PIN = '2580';
export const OTHER_PIN = '7391';
export const PIN_PROMPT = 'Entrez votre code secret';
export const WELCOME_TITLE = 'Votre santé, en toute discrétion';
/** Home's title for the member of `createMemberApp`. */
export const GREETING = 'Bonjour Afi';

/** A signed-in member with one synced period, and `pin` unless it is null. Nothing is rendered. */
export async function createMemberApp({ pin = PIN, user = {}, ...options } = {}) {
  const app = createTestApp(options);
  await app.signIn({ displayName: 'Afi', ...user });
  await app.runtime.device.updateState({ consent: { version: 1 } });
  await app.saveRecord('cycleEntry', buildCycleEntry());
  await app.syncNow();
  app.server.pins.set(EMAIL, pin);
  await app.runtime.lock.storePin(pin);
  return app;
}

export async function renderMemberApp(route = '/', options = {}) {
  const app = await createMemberApp(options);
  await app.renderRoute(route);
  return app;
}

/** A guest with one period, and `pin` unless it is null. */
export async function renderGuestApp(route = '/', pin = null) {
  const app = createTestApp();
  await app.continueAsGuest();
  await app.saveRecord('cycleEntry', buildCycleEntry());
  await app.runtime.lock.storePin(pin);
  await app.renderRoute(route);
  return app;
}

export function lockApp(app) {
  return act(async () => app.runtime.lock.lockApp());
}

/** Types `pin` and waits until it has been checked. */
export async function enterPin(pin = PIN) {
  for (const digit of pin) {
    await tapControl(digit);
  }
  await waitFor(() => {
    expect(screen.queryAllByRole('button', { name: '0', disabled: true }).length).toBe(0);
  });
}

export async function verifyEmail(email = EMAIL) {
  await tapControl('E-mail', 'tab');
  await typeText('Adresse e-mail', email);
  await tapControl('Recevoir mon code');
  await typeText('Code à 6 chiffres', '482913');
}

/** The keys of the fake disk, without the fake phone's own settings and the public article cache. */
export function listStoredKeys(app) {
  return [...app.phone.disk.keys()].filter((key) => !/^(phone|files\/library)\//.test(key));
}

export function listRequests(app, path) {
  return app.server.requests.filter((request) => request.path === path);
}
