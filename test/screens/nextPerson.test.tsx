import { FakeHttpError } from '@dev/fakes/fakeRouter';
import {
  createMemberApp,
  enterPin,
  GREETING,
  renderGuestApp,
  renderMemberApp,
  verifyEmail,
  WELCOME_TITLE,
} from '@test/privacyHelpers';
import { tapControl } from '@test/renderApp';
import { act, screen } from '@testing-library/react-native';

describe('after a session was ended from the lock screen', () => {
  async function renderExpiredSession() {
    const app = await renderMemberApp('/', { user: { ageBand: '15-19' } });
    await act(() => app.runtime.session.revokeSession());
    return app;
  }

  it('the member signs in again without Welcome', async () => {
    await renderExpiredSession();
    await verifyEmail();

    await enterPin();

    expect(await screen.findByText(GREETING)).toBeOnTheScreen();
  });

  it("a new guest is asked her age band and does not see the member's", async () => {
    await renderExpiredSession();
    await tapControl(/^Continuer sans compte/);

    await tapControl('Continuer');

    expect(await screen.findByRole('radio', { name: '15–19 ans' })).not.toBeChecked();
  });

  it('an identifier without an account leads to Welcome', async () => {
    const app = await renderExpiredSession();
    app.server.setHandler('post', '/auth/verify', () => {
      throw new FakeHttpError(404, 'account_not_found');
    });

    await verifyEmail('ama@example.org');

    expect(await screen.findByText(WELCOME_TITLE)).toBeOnTheScreen();
  });
});

describe('on a phone that has a guest', () => {
  it('a second person is not offered that guest as her own space', async () => {
    const app = await renderGuestApp();
    await act(() => app.runtime.session.suspendSession());
    await tapControl('Ajouter mon espace');
    await tapControl('Continuer');
    await tapControl('15–19 ans', 'radio');
    await tapControl('Continuer');

    await tapControl('J’ai compris et j’accepte');

    await screen.findByText(/^Ce téléphone a déjà un espace sans compte/);
    expect(screen.queryAllByText('Continuer sans compte')).toHaveLength(0);
  });
});

describe("when the last account's key is lost", () => {
  it('another person still opens her own account', async () => {
    const app = await createMemberApp();
    await app.runtime.session.suspendSession();
    await app.signIn({ email: 'ama@example.org' });
    await app.services.secrets.removeSecret(`encryptionKey.${app.account.id}`);
    await app.restartProcess();
    await app.renderRoute();
    await tapControl('Autre personne');
    await tapControl('Espace 1');

    await enterPin();

    expect(await screen.findByText(GREETING)).toBeOnTheScreen();
  });
});
