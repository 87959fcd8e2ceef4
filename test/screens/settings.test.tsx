import { FakeHttpError } from '@dev/fakes/fakeRouter';
import {
  EMAIL,
  enterPin,
  listRequests,
  lockApp,
  OTHER_PIN,
  PIN,
  PIN_PROMPT,
  renderGuestApp,
  renderMemberApp,
  verifyEmail,
} from '@test/privacyHelpers';
import { START_TIME, tapControl, typeText } from '@test/renderApp';
import { screen, waitFor } from '@testing-library/react-native';

describe('preferences', () => {
  it('uploads a changed nickname, country and age band', async () => {
    const app = await renderMemberApp('/settings/profile');
    await typeText('Surnom (facultatif)', ' Yawa ');
    await tapControl('Bénin', 'radio');
    await tapControl('15–19 ans', 'radio');

    await tapControl('Enregistrer');

    const expected = { displayName: 'Yawa', country: 'BJ', ageBand: '15-19' };
    await waitFor(() =>
      expect(app.server.getUserByToken(app.account.token)).toMatchObject(expected),
    );
  });

  it('applies the language to the screen at once', async () => {
    await renderMemberApp('/me');

    await tapControl('English', 'radio');

    expect(await screen.findByText('My preferences')).toBeOnTheScreen();
  });

  it('applies the language to scheduled notifications', async () => {
    const { services } = await renderMemberApp('/me');
    await waitFor(() => expect(services.push.listPending()).not.toEqual([]));

    await tapControl('English', 'radio');

    await waitFor(() =>
      expect(new Set(services.push.listPending().map(({ body }) => body))).toEqual(
        new Set(['You have a reminder']),
      ),
    );
  });

  it.each([
    ['/me', /^Afficher le suivi/, 'isTrackingEnabled'],
    ['/settings/notifications', /^Visites et vaccins/, 'remindVisits'],
    ['/settings/notifications', /^Consultations/, 'remindBookings'],
  ])('on %s, the switch %s turns %s off', async (route, switchName, field) => {
    const app = await renderMemberApp(route);

    await tapControl(switchName, 'switch');

    await waitFor(() => expect(app.listRecords('preferences')).toMatchObject([{ [field]: false }]));
  });

  it.each(['granted', 'denied'])(
    'links to the system settings when notifications are %s',
    async (permission) => {
      const app = await renderMemberApp('/settings');
      await app.setSwitch('notifications', permission);
      await tapControl(/^Notifications/);

      await tapControl(/Ouvrir les réglages du téléphone/);

      expect(app.phone.listEvents('systemSettings')).toHaveLength(1);
    },
  );

  it('does not let a professional edit her verified name', async () => {
    await renderMemberApp('/settings/profile', { user: { role: 'pro' } });

    await screen.findByText(/^Ce nom est vérifié/);
    expect(screen.queryByDisplayValue('Afi')).toBeNull();
  });

  it('shows a guest no row that needs an account', async () => {
    await renderGuestApp('/settings');

    await screen.findByText('Effacer mes données');
    expect(screen.queryByText(/Appareils connectés|Numéro ou e-mail|Me déconnecter/)).toBeNull();
  });
});

describe('PIN settings', () => {
  it.each([
    ['an easy PIN', ['1234'], /trop facile à deviner/],
    ['two different PINs', [PIN, OTHER_PIN], /Les deux codes sont différents/],
  ])('refuse %s', async (_description, pins, expectedText) => {
    await renderMemberApp('/settings/pin', { pin: null });
    await tapControl('Choisir mon code');

    for (const pin of pins) {
      await enterPin(pin);
    }

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('need a connection for an account', async () => {
    const app = await renderMemberApp('/settings/pin', { pin: null });

    await app.setSwitch('network', 'offline');

    expect(await screen.findByRole('button', { name: 'Choisir mon code' })).toBeDisabled();
  });

  async function changePin() {
    await tapControl(/^Changer le code/);
    await enterPin(PIN);
    await enterPin(OTHER_PIN);
    await enterPin(OTHER_PIN);
  }

  it('change the PIN on the server and on the phone', async () => {
    const app = await renderMemberApp('/settings/pin');

    await changePin();

    expect(listRequests(app, '/me/pin')).toMatchObject([
      { body: { currentPin: PIN, newPin: OTHER_PIN } },
    ]);
    await expect(app.runtime.lock.verifyPin(OTHER_PIN)).resolves.toBeUndefined();
  });

  it('keep the old PIN when the request fails', async () => {
    const app = await renderMemberApp('/settings/pin');
    app.server.setHandler('put', '/me/pin', () =>
      Promise.reject(new TypeError('connection reset')),
    );

    await changePin();

    await screen.findByText(/^Vous êtes hors ligne/);
    await expect(app.runtime.lock.verifyPin(PIN)).resolves.toBeUndefined();
  });

  it('recover when a lost response left the server with another PIN', async () => {
    const app = await renderMemberApp('/settings/pin');
    app.server.setHandler('put', '/me/pin', ({ body }) => {
      if (body.currentPin !== '4062') {
        throw new FakeHttpError(403, 'pin_incorrect');
      }
    });
    await changePin();

    await enterPin('4062');

    await expect(app.runtime.lock.verifyPin(OTHER_PIN)).resolves.toBeUndefined();
  });

  it.each([
    [PIN, null],
    [OTHER_PIN, PIN],
  ])('after a removal with %s, leave the PIN %s', async (enteredPin, expectedPin) => {
    const app = await renderMemberApp('/settings/pin');
    await tapControl('Retirer le code');

    await enterPin(enteredPin);

    expect([app.server.pins.get(EMAIL), app.runtime.lock.getState().hasPin]).toEqual([
      expectedPin,
      expectedPin !== null,
    ]);
  });

  it('let a fingerprint unlock once she has chosen it', async () => {
    await renderMemberApp('/settings/pin');
    await tapControl(/^Empreinte ou visage/, 'switch');
    await enterPin();
    await tapControl('Verrouiller maintenant');

    await tapControl('Ouvrir avec l’empreinte ou le visage');

    expect(await screen.findByText('Votre code vous protège')).toBeOnTheScreen();
  });

  it('do not let a fingerprint resume an export that was left open', async () => {
    const app = await renderMemberApp('/settings/export');
    await app.runtime.lock.setBiometricUnlock(true);
    await enterPin();
    await lockApp(app);

    await tapControl('Ouvrir avec l’empreinte ou le visage');

    await waitFor(() => expect(app.runtime.lock.getState().isLocked).toBe(false));
    expect(screen.getByText(PIN_PROMPT)).toBeOnTheScreen();
  });

  it.each(['identifier', 'export', 'delete'])('guard /settings/%s', async (name) => {
    await renderMemberApp(`/settings/${name}`);

    await enterPin(OTHER_PIN);

    expect(screen.getByText(PIN_PROMPT)).toBeOnTheScreen();
  });
});

describe('change of identifier', () => {
  it('sends the code and the PIN, then shows the new address', async () => {
    const app = await renderMemberApp('/settings');
    await tapControl(/^Numéro ou e-mail/);
    await enterPin();

    await verifyEmail('yawa@example.org');

    await screen.findByText('yawa@example.org');
    expect(listRequests(app, '/me/identifier')).toMatchObject([
      { body: { code: '482913', pin: PIN } },
    ]);
  });
});

describe('signed-in devices', () => {
  it('removes a revoked device from the list', async () => {
    const app = await renderMemberApp('/settings');
    const times = { createdAt: START_TIME, lastUsedAt: START_TIME };
    app.server.setHandler('get', '/me/sessions', () => ({
      sessions: [
        { id: '1', deviceName: 'TECNO Spark 10', isCurrent: true, ...times },
        { id: '2', deviceName: 'itel A60', isCurrent: false, ...times },
      ],
    }));
    app.server.setHandler('delete', '/me/sessions/{id}', () => undefined);
    await tapControl('Appareils connectés');
    await tapControl('Déconnecter');

    await tapControl('Oui, le déconnecter');

    await waitFor(() => expect(screen.queryAllByText('itel A60').length).toBe(0));
    expect(listRequests(app, '/me/sessions/2')).toHaveLength(1);
  });

  it('links to the PIN settings when the account has no PIN', async () => {
    const app = await renderMemberApp('/settings', { pin: null });
    app.server.setHandler('get', '/me/sessions', () => ({ sessions: [] }));
    await tapControl('Appareils connectés');

    await tapControl('Choisir mon code');

    expect(await screen.findByText('Karité se verrouille')).toBeOnTheScreen();
  });

  it('says when the phone is offline', async () => {
    const app = await renderMemberApp('/settings');
    await app.setSwitch('network', 'offline');

    await tapControl('Appareils connectés');

    expect(await screen.findByText('Vous êtes hors ligne')).toBeOnTheScreen();
  });
});
