import { FakeHttpError } from '@dev/fakes/fakeRouter';
import { createMemberApp, listRequests, listStoredKeys } from '@test/privacyHelpers';
import { waitFor } from '@testing-library/react-native';

import { getNotificationId } from '@/lib/reminders/reminderIds';

function waitForStatus(app, expectedStatus) {
  return waitFor(() => expect(app.runtime.deletions.getState().status).toBe(expectedStatus));
}

function answerWith401(app, method, path, code) {
  app.server.setHandler(method, path, () => {
    throw new FakeHttpError(401, code);
  });
}

async function deleteAccountOffline() {
  const app = await createMemberApp();
  const { token } = app.account;
  await app.setSwitch('network', 'offline');
  await app.runtime.session.deleteAccount();
  return { app, token };
}

describe('deletion online', () => {
  it('leaves no record, key, token, PIN or export', async () => {
    const app = await createMemberApp();
    await app.services.exportFiles.shareFile('karite.json', '{}');

    await app.runtime.session.deleteAccount();

    await waitForStatus(app, 'sent');
    expect(listStoredKeys(app)).toEqual(['karite/device']);
  });

  it('cancels her notifications and keeps another account’s', async () => {
    const app = await createMemberApp();
    const otherId = getNotificationId('other-account', { key: 'daily' });
    for (const id of [getNotificationId(app.account.id, { key: 'daily' }), otherId]) {
      await app.services.push.schedule({
        id,
        category: 'reminder',
        fireAt: new Date('2028-01-01'),
      });
    }

    await app.runtime.session.deleteAccount();

    expect(app.services.push.listPending()).toMatchObject([{ id: otherId }]);
  });
});

describe('deletion offline', () => {
  it('keeps only the token', async () => {
    const { app, token } = await deleteAccountOffline();

    expect(listStoredKeys(app)).toEqual(['karite/device', 'secret/deletionTokens']);
    expect(app.phone.disk.get('secret/deletionTokens')).toBe(JSON.stringify([token]));
  });

  it('is still pending after a restart', async () => {
    const { app } = await deleteAccountOffline();

    await app.restartProcess();

    expect(app.runtime.deletions.getState().status).toBe('pending');
  });

  it("keeps another person's request that could not be read at the start", async () => {
    const { app, token } = await deleteAccountOffline();
    await app.setSwitch('keystore', 'unreadable');
    await app.restartProcess();
    await app.setSwitch('keystore', 'readable');

    await app.runtime.deletions.queueRequest('other-token');

    expect(app.runtime.deletions.hasRequest(token)).toBe(true);
  });

  it('sends the request when the network returns', async () => {
    const { app, token } = await deleteAccountOffline();

    await app.setSwitch('network', 'online');

    await waitForStatus(app, 'sent');
    expect(listRequests(app, '/me/deletion')).toMatchObject([{ token }]);
  });

  it.each([
    ['account_deleted', 'sent'],
    ['unauthorized', 'refused'],
  ])('reports the answer %s as %s', async (code, expectedStatus) => {
    const { app } = await deleteAccountOffline();
    answerWith401(app, 'post', '/me/deletion', code);
    await app.setSwitch('network', 'online');

    await app.runtime.deletions.sendRequests();

    expect(app.runtime.deletions.getState().status).toBe(expectedStatus);
  });
});

describe('deletion on another device', () => {
  it('wipes this one at its next sync', async () => {
    const app = await createMemberApp();
    answerWith401(app, 'get', '/records', 'account_deleted');

    await app.syncNow();

    await waitFor(() => expect(listStoredKeys(app)).toEqual(['karite/device']));
  });
});
