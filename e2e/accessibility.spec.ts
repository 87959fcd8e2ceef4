import AxeBuilder from '@axe-core/playwright';

import type { Device } from './support/Device';
import { expect, test } from './support/fixtures';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const PREGNANCY = {
  lmpDate: '2026-10-02',
  dueDate: '2027-07-09',
  status: 'active',
  endedReason: null,
  endedDate: null,
  bloodGroup: 'O+',
};

/** Opens each route, waits for its text, and returns one line for each violation. */
async function listViolations(device: Device, textsByRoute: Record<string, string | RegExp>) {
  const lines: string[] = [];
  for (const [route, text] of Object.entries(textsByRoute)) {
    await device.launchApp(route);
    await expect(device.getText(text).first()).toBeVisible();
    const { violations } = await new AxeBuilder({ page: device.page })
      .withTags(WCAG_TAGS)
      .analyze();
    lines.push(
      ...violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html }) => `${route} ${id}: ${html.slice(0, 200)}`),
      ),
    );
  }
  return lines;
}

test.slow();

test('axe finds no violation on the screens before sign-in', async ({ device }) => {
  const violations = await listViolations(device, {
    '/welcome': 'Où vivez-vous',
    '/consent': 'Votre accord',
    '/urgent-help': 'Aide urgente',
    '/danger-signs?group=pregnancy': 'Je perds du sang',
  });

  expect(violations).toEqual([]);
});

test("axe finds no violation on a member's main screens", async ({ device, backend }) => {
  await backend.seedDatabase();
  const { token } = await device.signIn({ email: 'member@karite.test' });
  await device.saveRecord('cycleEntry', {
    startDate: '2027-03-01',
    endDate: null,
    flow: 'light',
    symptoms: [],
  });
  const { bookings } = await backend.callApi('GET', '/bookings', { token });

  const violations = await listViolations(device, {
    '/home': 'Règles dans',
    '/tracking': 'Mars 2027',
    '/cycle/period': 'Premier jour',
    '/consult': 'Rejoindre',
    '/book?topic=contraception': /^Libre/,
    '/assistant': 'Assistant',
    '/learn': 'sans réseau',
    '/me': 'Ma carte de santé',
    '/card': 'Groupe sanguin',
    [`/consultation/${bookings[0].id}`]: 'Vous êtes au bon endroit',
  });

  expect(violations).toEqual([]);
});

test('axe finds no violation on the pregnancy tracker in the dark theme', async ({
  openDevice,
}) => {
  const device = await openDevice({ colorScheme: 'dark' });
  await device.signIn();
  await device.saveRecord('pregnancy', PREGNANCY);

  expect(await listViolations(device, { '/tracking': 'Mes visites' })).toEqual([]);
});

test("axe finds no violation on a professional's tabs", async ({ device, backend }) => {
  await backend.seedDatabase();
  await device.signIn({ email: 'midwife.tg@karite.test' });

  const violations = await listViolations(device, {
    '/day': 'Rejoindre',
    '/requests': 'Demandes',
    '/slots': 'Libre · Vidéo',
    '/profile': 'Me déconnecter',
  });

  expect(violations).toEqual([]);
});
