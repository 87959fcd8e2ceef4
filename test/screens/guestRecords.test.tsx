import {
  EMAIL,
  enterPin,
  listStoredKeys,
  OTHER_PIN,
  PIN,
  renderGuestApp,
  verifyEmail,
} from '@test/privacyHelpers';
import { tapControl } from '@test/renderApp';
import { act, screen, waitFor } from '@testing-library/react-native';

const ADOPT = 'Oui, l’ajouter à mon compte';

function waitForAccount(app) {
  return waitFor(() => expect(app.account?.isGuest).toBe(false));
}

describe('guest records at sign-in', () => {
  async function renderQuestion(guestPin) {
    const app = await renderGuestApp('/sign-in', guestPin);
    await verifyEmail();
    return app;
  }

  it('move into the account when she says that they are hers', async () => {
    const app = await renderQuestion(null);

    await tapControl(ADOPT);
    await tapControl('Plus tard');

    await waitForAccount(app);
    expect(app.listRecords('cycleEntry')).toHaveLength(1);
    expect(listStoredKeys(app).join()).not.toContain('guest');
  });

  it('stay apart and whole when she declines', async () => {
    const app = await renderQuestion(null);

    await tapControl('Non, le laisser à part');
    await tapControl('Plus tard');

    await waitForAccount(app);
    expect(app.listRecords('cycleEntry')).toEqual([]);
    await act(() => app.runtime.session.resumeSession('guest'));
    expect(app.listRecords('cycleEntry')).toHaveLength(1);
  });

  it('do not move without their PIN', async () => {
    const app = await renderQuestion(PIN);
    await tapControl(ADOPT);

    await enterPin(OTHER_PIN);

    await screen.findByText('Ce n’est pas le bon code secret.');
    expect(app.account.isGuest).toBe(true);
  });

  it('bring their PIN to an account that has none', async () => {
    const app = await renderQuestion(PIN);
    await tapControl(ADOPT);

    await enterPin();

    await waitForAccount(app);
    expect([app.listRecords('cycleEntry').length, app.server.pins.get(EMAIL)]).toEqual([1, PIN]);
  });

  it('ask for a new sign-in when the question was left open after the PIN', async () => {
    const app = await renderGuestApp('/sign-in');
    app.server.pins.set(EMAIL, PIN);
    await verifyEmail();
    await enterPin();
    await screen.findByText(ADOPT);

    await app.setPhoneTime('2027-03-22T10:00:00Z');

    expect(screen.getByText('Recevoir mon code')).toBeOnTheScreen();
  });
});
