import { createTestApp, renderSignedInApp, tapControl } from '@test/renderApp';
import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { DANGER_ALERT } from '@/stores/urgentHelp/dangerAlert';

const SEEK_CARE = 'Allez maintenant au centre de santé le plus proche';
const PREGNANCY_SIGNS_ROUTE = '/danger-signs?group=pregnancy';

async function renderWithAlert(route = '/') {
  const app = await renderSignedInApp(route);
  await act(() =>
    app.account.values.setValue(DANGER_ALERT, { raisedAt: '2027-03-21T20:30:00.000Z' }),
  );
  return app;
}

async function dismissAlert(app) {
  await tapControl('Fermer cette alerte');
  await waitFor(() => expect(app.phone.listEvents('snackbar')).toHaveLength(1));
}

describe('danger signs', () => {
  it.each([
    ['pregnancy', /^Bébé bouge moins/],
    ['mother', /^J’ai mal au mollet/],
    ['newborn', /^Bébé ne tète pas/],
    ['loss', /^Je saigne beaucoup/],
  ])(
    'sends her to a health centre for a sign of the group %s, without an account',
    async (group, sign) => {
      await createTestApp().renderRoute(`/danger-signs?group=${group}`);

      await tapControl(sign);

      expect(await screen.findByText(SEEK_CARE)).toBeOnTheScreen();
    },
  );

  it('offers the groups when the link names an unknown one', async () => {
    await createTestApp().renderRoute('/danger-signs?group=other');

    await tapControl('Nouveau-né');

    expect(await screen.findByText('Bébé respire vite')).toBeOnTheScreen();
  });

  it('mentions neither a baby nor a pregnancy after a loss', async () => {
    await createTestApp().renderRoute('/danger-signs?group=loss');

    await screen.findByText('Je saigne beaucoup');
    expect(screen.queryByText(/bébé|grossesse/i)).toBeNull();
  });

  it('says that nobody was notified', async () => {
    await renderSignedInApp(PREGNANCY_SIGNS_ROUTE);

    await tapControl(/^Je perds du sang/);

    expect(await screen.findByText(/Karité ne prévient personne/)).toBeOnTheScreen();
  });

  it('stores the time of the alert without the sign', async () => {
    const app = await renderSignedInApp(PREGNANCY_SIGNS_ROUTE);

    await tapControl(/^Je perds du sang/);

    await waitFor(() =>
      expect(app.account.values.getValue(DANGER_ALERT)).toEqual({
        raisedAt: expect.stringMatching(/^2027-03-22T09/),
      }),
    );
  });

  it('shows the advice when the alert cannot be stored', async () => {
    const app = await renderSignedInApp(PREGNANCY_SIGNS_ROUTE);
    jest.spyOn(app.services.keyValues, 'writeValues').mockRejectedValue(new Error('disk full'));

    await tapControl(/^Je perds du sang/);

    await waitFor(() => expect(app.phone.listEvents('snackbar')).not.toEqual([]));
    expect(screen.getByText(SEEK_CARE)).toBeOnTheScreen();
  });

  it("returns from the advice to the signs with Android's back button", async () => {
    await renderSignedInApp(PREGNANCY_SIGNS_ROUTE);
    const addListenerSpy = jest.spyOn(BackHandler, 'addEventListener');
    await tapControl(/^Je perds du sang/);
    const [, handleBackPress] = addListenerSpy.mock.lastCall;

    await act(async () => handleBackPress());

    expect(await screen.findByText('Bébé bouge moins')).toBeOnTheScreen();
  });
});

describe('danger alert', () => {
  it.each(['/home', '/tracking'])('shows on %s with its time', async (route) => {
    await renderWithAlert(route);

    expect(await screen.findByText(/Signe de danger noté hier à 20\sh\s30/)).toBeOnTheScreen();
  });

  it('disappears when dismissed', async () => {
    const app = await renderWithAlert();

    await dismissAlert(app);

    expect(screen.queryByText(SEEK_CARE)).toBeNull();
  });

  it('returns when the dismissal is undone', async () => {
    const app = await renderWithAlert();
    await dismissAlert(app);

    await act(async () => app.phone.listEvents('snackbar')[0].action.onPress());

    expect(await screen.findByText(SEEK_CARE)).toBeOnTheScreen();
  });

  it('is hidden from another account on the same phone', async () => {
    const app = await renderWithAlert();

    await app.signIn({ email: 'awa@example.org', displayName: 'Awa' });

    await screen.findByText('Bonjour Awa');
    expect(screen.queryByText(SEEK_CARE)).toBeNull();
  });
});
