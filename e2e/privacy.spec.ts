import { execFileSync } from 'node:child_process';
import path from 'node:path';

import type { Device } from './support/Device';
import { ROOT_DIRECTORY } from './support/exportPreview';
import { expect, test } from './support/fixtures';
import {
  choosePin,
  completeWelcome,
  enterPin,
  signInByPhone,
  verifyPhoneNumber,
} from './support/onboarding';

const CYCLE_ENTRY = {
  startDate: '2027-03-22',
  endDate: null,
  flow: 'medium',
  symptoms: ['cramps'],
};
const EMPTY_HOME = 'Commencez à suivre votre cycle ou votre grossesse';

async function signUpWithPinAndPeriod(device: Device) {
  await completeWelcome(device, { ageBand: '15-19' });
  await verifyPhoneNumber(device);
  await choosePin(device);
  await device.saveRecord('cycleEntry', CYCLE_ENTRY);
  await device.syncNow();
}

/** Leaves out the fake phone's own settings and the public article cache. */
async function listStoredKeys({ page }: Device) {
  const keys = await page.evaluate(() => Object.keys(localStorage));
  return keys.filter((key) => !/^(phone|files\/library)\//.test(key));
}

async function requestDeletion(device: Device) {
  await device.tapControl('Moi', 'tab');
  await device.tapControl('Supprimer mon compte');
  await expect(device.getText('C’est définitif')).toBeVisible();
  await device.tapControl('Supprimer mon compte');
  await device.tapControl('Oui, tout supprimer');
}

/** The operator's list prints "requested" for a user whose deletionRequestedAt is set. */
function listPendingDeletions({ backend }: Device) {
  return execFileSync(
    process.execPath,
    ['--import', 'tsx', 'src/cli/main.ts', 'deletions', 'list'],
    {
      cwd: path.join(ROOT_DIRECTORY, 'server'),
      env: { ...process.env, DATABASE_URL: backend.databaseUrl },
      encoding: 'utf8',
    },
  );
}

test('acceptance 11: a deletion request signs her out, empties local data and sets deletionRequestedAt', async ({
  device,
}) => {
  const { user } = await device.signIn();
  await device.saveRecord('cycleEntry', CYCLE_ENTRY);
  await expect.poll(() => device.listPendingNotifications()).not.toEqual([]);

  await requestDeletion(device);

  await expect(device.getText('Le compte est supprimé')).toBeVisible();
  await expect(device.getText('Votre santé, en toute discrétion')).toBeVisible();
  expect(await listStoredKeys(device)).toEqual(['karite/device']);
  expect(await device.listPendingNotifications()).toEqual([]);
  expect(listPendingDeletions(device)).toContain(`${user.id}  member  requested 2027-03-22`);
});

test('a deletion made offline wipes her other phone once it is sent', async ({
  device,
  openDevice,
}) => {
  await device.signIn();
  const otherDevice = await openDevice();
  await otherDevice.signIn();
  await device.setSwitch('network', 'offline');
  await requestDeletion(device);
  await expect(device.getText('Demande pas encore envoyée')).toBeVisible();

  await device.setSwitch('network', 'online');

  await expect(device.getText('Le compte est supprimé')).toBeVisible();
  await otherDevice.launchApp();
  await expect.poll(() => listStoredKeys(otherDevice)).toEqual(['karite/device']);
});

test('someone with the SIM but not the PIN gets none of the history, even after "start again"', async ({
  device,
  openDevice,
}) => {
  await signUpWithPinAndPeriod(device);
  await device.page.close();
  const relative = await openDevice();
  await completeWelcome(relative);
  await verifyPhoneNumber(relative);
  await enterPin(relative, '2011');
  await expect(relative.getText('Ce n’est pas le bon code secret.')).toBeVisible();
  await relative.tapControl('Je n’ai pas ce code');
  await relative.tapControl('Supprimer dans 30 jours');
  await relative.tapControl('J’ai compris');
  await relative.setTime('2027-04-22T09:00:00Z');

  await signInByPhone(relative);

  await expect(relative.getControl('Accueil', 'tab')).toBeVisible();
  await relative.syncNow();
  await expect(relative.getText(EMPTY_HOME)).toBeVisible();
});

test('her PIN brings her history to a new phone', async ({ device, openDevice }) => {
  await signUpWithPinAndPeriod(device);
  const newDevice = await openDevice();
  await completeWelcome(newDevice);
  await verifyPhoneNumber(newDevice);

  await enterPin(newDevice);

  await expect(newDevice.getText('Jour 1')).toBeVisible();
});

test('two people take turns on one phone, and each sees only her own data', async ({ device }) => {
  await signUpWithPinAndPeriod(device);
  await device.launchApp();
  await device.tapControl('Autre personne');
  await device.tapControl('Ajouter mon espace');
  await completeWelcome(device, { ageBand: '25+' });
  await signInByPhone(device, '91 00 00 00');
  await expect(device.getText(EMPTY_HOME)).toBeVisible();

  await device.tapControl('Moi', 'tab');
  await device.tapControl('Changer de personne');
  await device.tapControl('Espace 1');
  await enterPin(device);

  await expect(device.getText('Jour 1')).toBeVisible();
});

test('a deep link gives a screen reader only the lock screen', async ({ device }) => {
  await signUpWithPinAndPeriod(device);

  await device.launchApp('/cycle/history');

  await expect(device.getText('Entrez votre code secret')).toBeVisible();
  const accessibilityTree = await device.page.locator('body').ariaSnapshot();
  expect(accessibilityTree).toBe(await device.page.getByRole('main').ariaSnapshot());
});

test('the lock screen looks the same over any screen', async ({ device }) => {
  await signUpWithPinAndPeriod(device);
  async function captureLockScreen(route: string) {
    await device.launchApp(route);
    await expect(device.getText('Entrez votre code secret')).toBeVisible();
    return device.page.screenshot();
  }

  const homeImage = await captureLockScreen('/');
  const historyImage = await captureLockScreen('/cycle/history');

  expect(homeImage.equals(historyImage)).toBe(true);
});

test('a bottom sheet is hidden by the lock and is still open after the PIN', async ({ device }) => {
  await signUpWithPinAndPeriod(device);
  await device.launchApp('/book?topic=advice');
  await enterPin(device);
  await device.tapControl(/Togo/);
  const sheetChoice = device.getControl('Bénin', 'radio');
  await expect(sheetChoice).toBeInViewport();

  await device.setPhoneTime('2027-03-22T10:00:00Z');

  await expect(sheetChoice).toBeHidden();
  await enterPin(device);
  await expect(sheetChoice).toBeInViewport();
});

test('a revoked device returns to Sign-in', async ({ device, openDevice }) => {
  await device.signIn();
  const otherDevice = await openDevice();
  await completeWelcome(otherDevice);
  await otherDevice.signIn();
  await device.launchApp('/settings/devices');
  await device.tapControl('Déconnecter');

  await device.tapControl('Oui, le déconnecter');

  await expect(device.getText(/^Utilisé/)).toBeHidden();
  await otherDevice.launchApp();
  await expect(otherDevice.getControl('Recevoir mon code')).toBeVisible();
});

test('the app contacts no host but its server', async ({ device, backend }) => {
  const origins = new Set();
  device.page.on('request', (request) => origins.add(new URL(request.url()).origin));
  await device.launchApp();
  await device.signIn();

  for (const tabName of ['Suivi', 'Consulter', 'Apprendre', 'Moi']) {
    await device.tapControl(tabName, 'tab');
  }

  expect(origins).toEqual(new Set([backend.previewUrl, backend.apiUrl]));
});
