import { FakeHttpError } from '@dev/fakes/fakeRouter';
import {
  createMemberApp,
  EMAIL,
  enterPin,
  listRequests,
  listStoredKeys,
  OTHER_PIN,
  PIN,
  renderMemberApp,
  verifyEmail,
  WELCOME_TITLE,
} from '@test/privacyHelpers';
import { createTestApp, tapControl, typeText } from '@test/renderApp';
import { screen, waitFor } from '@testing-library/react-native';

const HOME_PROMPT = 'Commencez à suivre votre cycle ou votre grossesse';

async function renderWelcome(route = '/') {
  const app = createTestApp();
  await app.renderRoute(route);
  return app;
}

async function renderSignIn({ accountPin = null } = {}) {
  const app = createTestApp();
  await app.runtime.ready;
  await app.runtime.device.updateState({
    country: 'TG',
    ageBand: '20-24',
    consent: { version: 1 },
  });
  app.server.pins.set(EMAIL, accountPin);
  await app.renderRoute();
  return app;
}

async function requestSmsCode() {
  await typeText('Numéro de téléphone', '90 12 34 56');
  await tapControl('Recevoir mon code');
}

function refuseRequests(app, path, code) {
  app.server.setHandler('post', path, () => {
    throw new FakeHttpError(400, code);
  });
}

describe('Welcome', () => {
  it('asks for the country before it continues', async () => {
    await renderWelcome();

    await tapControl('Continuer');

    expect(screen.getByText('Choisissez votre pays pour continuer.')).toBeOnTheScreen();
  });

  it('switches to English', async () => {
    await renderWelcome();

    await tapControl('English');

    expect(await screen.findByRole('button', { name: 'Continue' })).toBeOnTheScreen();
  });

  it('comes before a deep link to Sign-in', async () => {
    await renderWelcome('/sign-in');

    expect(await screen.findByText(WELCOME_TITLE)).toBeOnTheScreen();
  });

  it('sends its answers and the consent with a sign-in by phone', async () => {
    const app = await renderWelcome();
    await tapControl('Bénin', 'radio');
    await tapControl('Continuer');
    await tapControl('15–19 ans', 'radio');
    await tapControl('Continuer');
    await tapControl('J’ai compris et j’accepte');
    await requestSmsCode();

    await typeText('Code à 6 chiffres', '482913');

    const body = { identifier: '90 12 34 56', country: 'BJ', ageBand: '15-19', consentVersion: 1 };
    await waitFor(() => expect(listRequests(app, '/auth/verify')).toMatchObject([{ body }]));
  });
});

describe('Sign-in', () => {
  it('opens Home after an e-mail code and a declined PIN offer', async () => {
    await renderSignIn();
    await verifyEmail();

    await tapControl('Plus tard');

    expect(await screen.findByText(HOME_PROMPT)).toBeOnTheScreen();
  });

  it('sets the offered PIN on the server and on the phone', async () => {
    const app = await renderSignIn();
    await verifyEmail();
    await tapControl('Choisir mon code');

    await enterPin();
    await enterPin();

    await screen.findByText(HOME_PROMPT);
    expect([app.server.pins.get(EMAIL), app.runtime.lock.getState().hasPin]).toEqual([PIN, true]);
  });

  it("warns that an existing account without a PIN may be a relative's", async () => {
    const app = await renderSignIn();
    app.server.createSession({ createdAt: '2026-11-03T10:00:00.000Z' });

    await verifyEmail();

    expect(await screen.findByText('Ce compte date du 3 novembre 2026')).toBeOnTheScreen();
  });

  it('offers a new code only after the countdown', async () => {
    const app = await renderSignIn();
    await requestSmsCode();
    await screen.findByText(/^Nouveau code possible dans/);
    await app.setPhoneTime('2027-03-22T09:04:00Z');

    await tapControl('Renvoyer le code');

    await waitFor(() => expect(listRequests(app, '/auth/request-code')).toHaveLength(2));
  });

  it('suggests e-mail when SMS is unavailable', async () => {
    refuseRequests(await renderSignIn(), '/auth/request-code', 'sms_unavailable');

    await requestSmsCode();

    expect(await screen.findByText(/Utilisez une adresse e-mail/)).toBeOnTheScreen();
  });

  it('follows a 401, and says that her data is kept', async () => {
    const app = await renderMemberApp();
    app.server.revokeSessions();

    await app.syncNow();

    expect(await screen.findByText(/^Votre session est terminée/)).toBeOnTheScreen();
  });
});

describe('Sign-in to an account with a PIN', () => {
  async function renderPinStep() {
    const app = await renderSignIn({ accountPin: PIN });
    await verifyEmail();
    await screen.findByText(/^Ce compte est protégé/);
    return app;
  }

  it('stores nothing of the account after an incorrect PIN', async () => {
    const app = await renderPinStep();

    await enterPin(OTHER_PIN);

    await screen.findByText('Ce n’est pas le bon code secret.');
    expect(listStoredKeys(app)).toEqual(['karite/device']);
  });

  it('protects this phone with the same PIN', async () => {
    const app = await renderPinStep();

    await enterPin();

    await screen.findByText(HOME_PROMPT);
    await expect(app.runtime.lock.verifyPin(PIN)).resolves.toBeUndefined();
  });

  it('returns to the identifier when the code has expired', async () => {
    refuseRequests(await renderPinStep(), '/auth/verify', 'code_expired');

    await enterPin();

    expect(await screen.findByDisplayValue(EMAIL)).toBeOnTheScreen();
  });

  it('gives the date on which "start again" frees the identifier', async () => {
    const app = await renderPinStep();
    app.server.setHandler('post', '/auth/account-reset', () => ({
      deletionScheduledFor: '2027-04-21T09:00:00.000Z',
    }));
    await tapControl('Je n’ai pas ce code');

    await tapControl('Supprimer dans 30 jours');

    expect(await screen.findByText('Revenez après le 21 avril 2027')).toBeOnTheScreen();
  });
});

describe('without an account', () => {
  it('sets the offered PIN offline', async () => {
    const app = await renderSignIn();
    await app.setSwitch('network', 'offline');
    await tapControl(/^Continuer sans compte/);
    await tapControl('Choisir mon code');

    await enterPin();
    await enterPin();

    await screen.findByText(HOME_PROMPT);
    expect(app.runtime.lock.getState()).toMatchObject({ hasPin: true, isLocked: false });
  });
});

describe('an unreadable key', () => {
  it('says that nothing was erased', async () => {
    const app = await createMemberApp();
    await app.setSwitch('keystore', 'unreadable');
    await app.restartProcess();

    await app.renderRoute();

    expect(await screen.findByText(/Rien n’a été effacé/)).toBeOnTheScreen();
  });
});
