import {
  createMemberApp,
  enterPin,
  GREETING,
  listStoredKeys,
  lockApp,
  OTHER_PIN,
  PIN,
  PIN_PROMPT,
  renderGuestApp,
  renderMemberApp,
  WELCOME_TITLE,
} from '@test/privacyHelpers';
import { tapControl, typeText } from '@test/renderApp';
import { act, screen, waitFor } from '@testing-library/react-native';

async function renderColdStart(route = '/') {
  const app = await createMemberApp();
  await app.restartProcess();
  await app.renderRoute(route);
  await screen.findByText(PIN_PROMPT);
  return app;
}

/** Queries skip what is hidden from screen readers. Digits and icon glyphs are left out. */
function listReadableTexts() {
  return screen.getAllByText(/\p{L}/u).map((element) => element.props.children);
}

describe('the lock screen', () => {
  const EXPECTED_TEXTS = ['Karité', 'Urgence', PIN_PROMPT, 'Code oublié\u00a0?', 'Autre personne'];

  it.each(['/', '/cycle/history', '/settings/export'])(
    'is all that a cold start at %s shows',
    async (route) => {
      await renderColdStart(route);

      expect(listReadableTexts()).toEqual(EXPECTED_TEXTS);
    },
  );

  it('stays in place after a notification tap', async () => {
    const app = await renderColdStart();

    await act(async () => app.services.push.tapNotification('reminder'));

    expect(listReadableTexts()).toEqual(EXPECTED_TEXTS);
  });

  it("opens a deep link's screen after the PIN", async () => {
    await renderColdStart('/settings/profile');

    await enterPin();

    expect(await screen.findByDisplayValue('Afi')).toBeOnTheScreen();
  });

  it('refuses an incorrect PIN', async () => {
    await renderColdStart();

    await enterPin(OTHER_PIN);

    expect(await screen.findByText('Ce n’est pas le bon code secret.')).toBeOnTheScreen();
  });

  it('lets her delete a mistyped digit', async () => {
    await renderColdStart();
    await tapControl('9');

    await tapControl('Effacer le dernier chiffre');

    await enterPin();
    expect(await screen.findByText(GREETING)).toBeOnTheScreen();
  });

  it('shows the delay after the fifth failure', async () => {
    const app = await renderColdStart();
    await Promise.allSettled([1, 2, 3, 4].map(() => app.runtime.lock.verifyPin(OTHER_PIN)));

    for (const digit of OTHER_PIN) {
      await tapControl(digit);
    }

    expect(await screen.findByText(/^Trop d’essais. Réessayez dans \d+ s/)).toBeOnTheScreen();
  });

  it('has no fingerprint key until she chooses it', async () => {
    await renderColdStart();

    expect(screen.queryByRole('button', { name: /empreinte/ })).toBeNull();
  });

  it('dials an emergency number without the PIN', async () => {
    const app = await renderColdStart();
    await tapControl('Urgence');

    await tapControl(/118/);

    expect(app.phone.listEvents('dialer')).toEqual(['118']);
  });
});

describe('locking', () => {
  it('keeps a half-typed form', async () => {
    const app = await renderMemberApp('/settings/profile');
    await typeText('Surnom (facultatif)', 'Yawa');
    await lockApp(app);

    await enterPin();

    expect(await screen.findByDisplayValue('Yawa')).toBeOnTheScreen();
  });

  it.each([
    ['dialog', '/settings', 'Me déconnecter', /^Vous déconnecter/],
    ['date picker', '/cycle/period', /^Premier jour/, 'Picker value'],
  ])(
    'removes an open %s, which the system draws on top',
    async (_description, route, controlName, modalLabel) => {
      const app = await renderMemberApp(route);
      await tapControl(controlName);
      await screen.findByLabelText(modalLabel);

      await lockApp(app);

      expect(screen.queryAllByLabelText(modalLabel, { includeHiddenElements: true })).toHaveLength(
        0,
      );
    },
  );

  it.each(['/home', '/tracking'])(
    'leaves an external keyboard no hidden button on %s',
    async (route) => {
      const app = await renderMemberApp(route);
      const buttons = await screen.findAllByRole('button');

      await lockApp(app);

      expect(buttons.filter((button) => button.props.focusable).length).toBe(0);
    },
  );

  it('makes a hidden text field read-only', async () => {
    const app = await renderMemberApp('/settings/profile');
    const input = await screen.findByDisplayValue('Afi');

    await lockApp(app);

    expect(input.props.editable).toBe(false);
  });

  it('stops speech', async () => {
    const app = await renderMemberApp();
    const utterance = app.services.speech.speak('Vos règles approchent', 'fr');

    await lockApp(app);

    await expect(utterance).resolves.toBeUndefined();
  });

  it('dismisses the snackbar', async () => {
    const app = await renderMemberApp();
    const dismissSnackbar = jest.spyOn(app.services.system, 'dismissSnackbar');

    await lockApp(app);

    expect(dismissSnackbar).toHaveBeenCalled();
  });

  it('drops the snackbar of an action that finishes under the lock', async () => {
    const app = await renderMemberApp('/settings/pin');
    app.server.setHandler('put', '/me/pin', () => app.runtime.lock.lockApp());
    await tapControl(/^Changer le code/);
    await enterPin();
    await enterPin(OTHER_PIN);

    await enterPin(OTHER_PIN);

    await screen.findByText('Votre code vous protège', { includeHiddenElements: true });
    expect(app.phone.listEvents('snackbar')).toEqual([]);
  });
});

describe('another person', () => {
  it('does not see the public screen that was open under the lock', async () => {
    await renderColdStart('/privacy-notice');

    await tapControl('Autre personne');

    await screen.findByText('Espace 1');
    expect(screen.queryAllByText('Vos droits', { includeHiddenElements: true })).toHaveLength(0);
  });

  it('starts from Welcome', async () => {
    await renderColdStart();
    await tapControl('Autre personne');

    await tapControl('Ajouter mon espace');

    expect(await screen.findByText(WELCOME_TITLE)).toBeOnTheScreen();
  });

  it('leaves the first account to reopen offline with its PIN', async () => {
    const app = await renderColdStart();
    await app.setSwitch('network', 'offline');
    await tapControl('Autre personne');
    await tapControl('Espace 1');

    await enterPin();

    expect(await screen.findByText(GREETING)).toBeOnTheScreen();
  });
});

describe('a forgotten PIN', () => {
  it('leads a member to Sign-in and erases no record', async () => {
    const app = await renderColdStart();
    const recordKeys = listStoredKeys(app).filter((key) => key.startsWith('karite/accounts/'));
    await tapControl(/^Code oublié/);
    await tapControl('Fermer la session');

    await tapControl('Oui, continuer');

    await screen.findByText('Recevoir mon code');
    expect(listStoredKeys(app)).toEqual(expect.arrayContaining(recordKeys));
  });

  it('erases a guest after saying what is lost', async () => {
    const app = await renderGuestApp('/', PIN);
    await lockApp(app);
    await tapControl(/^Code oublié/);
    await screen.findByText(/Il n’en existe aucune copie/);
    await tapControl('Tout effacer et recommencer');

    await tapControl('Oui, continuer');

    await waitFor(() => expect(listStoredKeys(app)).toEqual(['karite/device']));
  });
});
