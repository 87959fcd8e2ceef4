import { buildCycleEntry } from '@test/factories';
import {
  EMAIL,
  listStoredKeys,
  renderGuestApp,
  renderMemberApp,
  WELCOME_TITLE,
} from '@test/privacyHelpers';
import { tapControl } from '@test/renderApp';
import { screen, waitFor } from '@testing-library/react-native';

import { getThreadStore } from '@/stores/assistant/threadStore';

const SHARE = 'Créer et partager le fichier';
const SERVER_DATA = { bookings: [{ topic: 'advice' }] };

async function renderExport(user = {}) {
  const app = await renderMemberApp('/settings/export', { pin: null, user });
  app.server.setHandler('get', '/me/export', () => SERVER_DATA);
  return app;
}

async function readSharedFile({ phone }) {
  await waitFor(() => expect(phone.listEvents('share')).toHaveLength(1));
  return JSON.parse(phone.listEvents('share')[0].content);
}

describe('export', () => {
  it("holds the device's and the server's data", async () => {
    const app = await renderExport();

    await tapControl(SHARE);

    expect(await readSharedFile(app)).toMatchObject({
      format: 'karite-export',
      isComplete: true,
      device: { profile: { email: EMAIL }, records: [{ data: { startDate: '2027-03-01' } }] },
      server: SERVER_DATA,
    });
  });

  it('holds values that exist only on the device', async () => {
    const app = await renderExport();
    await app.account.values.setValue({ key: 'draft', initialValue: '' }, 'Bonjour');

    await tapControl(SHARE);

    expect((await readSharedFile(app)).device.values.draft).toBe('Bonjour');
  });

  it("leaves out the members' data that a professional's phone has cached", async () => {
    const app = await renderExport({ role: 'pro' });
    await app.account.values.setValue({ key: 'transcript', initialValue: '' }, 'Bonjour');

    await tapControl(SHARE);

    expect((await readSharedFile(app)).device.values).toEqual({});
  });

  it('holds no session token', async () => {
    const app = await renderExport();

    await tapControl(SHARE);

    expect(JSON.stringify(await readSharedFile(app))).not.toContain(app.account.token);
  });

  it("offers the device's part offline, and marks it as incomplete", async () => {
    const app = await renderExport();
    await app.setSwitch('network', 'offline');
    await tapControl(SHARE);

    await tapControl('Exporter cette partie');

    expect(await readSharedFile(app)).toMatchObject({ isComplete: false, server: null });
  });

  it('is complete without the server for a guest', async () => {
    const app = await renderGuestApp('/settings/export');

    await tapControl(SHARE);

    expect(await readSharedFile(app)).toMatchObject({ isComplete: true, server: null });
  });

  it('removes the temporary file', async () => {
    const app = await renderExport();

    await tapControl(SHARE);

    await readSharedFile(app);
    expect(listStoredKeys(app)).not.toContain('files/export');
  });

  it('removes a file that an ended process left', async () => {
    const app = await renderExport();
    await app.services.exportFiles.shareFile('karite.json', '{}');

    await app.restartProcess();

    expect(listStoredKeys(app)).not.toContain('files/export');
  });
});

describe('deletion', () => {
  it.each([
    ['online', 'Le compte est supprimé'],
    ['offline', 'Demande pas encore envoyée'],
  ])('when %s, ends on "%s"', async (networkState, expectedText) => {
    const app = await renderMemberApp('/settings/delete', { pin: null });
    await app.setSwitch('network', networkState);
    await tapControl('Supprimer mon compte');

    await tapControl('Oui, tout supprimer');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it("erases a guest's data", async () => {
    const app = await renderGuestApp('/settings/delete');
    await tapControl('Effacer mes données');

    await tapControl('Oui, tout supprimer');

    await screen.findByText(WELCOME_TITLE);
    expect(listStoredKeys(app)).toEqual(['karite/device']);
  });
});

describe('sign-out', () => {
  it.each([
    ['an unsynced record', (app) => app.saveRecord('cycleEntry', buildCycleEntry('2027-02-01'))],
    ['an assistant thread cleared offline', (app) => getThreadStore(app.account).clearThread()],
  ])('warns about %s', async (_description, makeChange) => {
    const app = await renderMemberApp('/settings');
    await app.setSwitch('network', 'offline');
    await makeChange(app);

    await tapControl('Me déconnecter');

    expect(screen.getByText(/^1 changement n’est pas encore sauvegardé/)).toBeOnTheScreen();
  });

  it('wipes the phone and shows Welcome', async () => {
    const app = await renderMemberApp('/me');
    await tapControl('Me déconnecter');

    await tapControl('Oui, me déconnecter');

    await screen.findByText(WELCOME_TITLE);
    expect(listStoredKeys(app)).toEqual(['karite/device']);
  });
});
