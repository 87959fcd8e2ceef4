import { createTestApp, renderSignedInApp, tapControl } from '@test/renderApp';
import { screen, waitFor } from '@testing-library/react-native';

describe('help after unprotected or forced sex', () => {
  it.each([
    [/^Il y a moins d’un jour/, 'Allez maintenant au centre de santé ou à l’hôpital'],
    [/^Il y a 4 ou 5 jours/, 'Allez maintenant à la pharmacie ou au centre de santé'],
    [/^Il y a plus de 5 jours/, 'Allez au centre de santé dès aujourd’hui'],
  ])('names where to go for the answer %s', async (answer, expectedDestination) => {
    await createTestApp().renderRoute('/after-sex');

    await tapControl(answer);

    expect(await screen.findByText(expectedDestination)).toBeOnTheScreen();
  });

  it('lists what is still possible before what has expired', async () => {
    await createTestApp().renderRoute('/after-sex');

    await tapControl(/^Il y a 4 ou 5 jours/);

    const headings = await screen.findAllByRole('heading', { name: /^(Éviter|Faire)/ });
    expect(headings.map((heading) => heading.props.children)).toEqual([
      'Éviter une grossesse',
      'Faire des tests',
      'Éviter le VIH',
    ]);
  });

  it('lets her change her answer', async () => {
    await createTestApp().renderRoute('/after-sex');
    await tapControl(/^Je ne sais pas/);

    await tapControl('Retour');

    expect(await screen.findByText(/C’était quand/)).toBeOnTheScreen();
  });

  it('reads both time limits and the support lines aloud', async () => {
    const app = await renderSignedInApp('/after-sex', { user: { country: 'CI' } });
    await tapControl(/^Il y a 1 à 3 jours/);

    await tapControl('Écouter');

    await waitFor(() =>
      expect(app.phone.listEvents('speech')[0].text).toMatch(/72 heures.*120 heures.*1308/),
    );
  });

  it('writes nothing to the storage of an open account', async () => {
    const app = await renderSignedInApp('/after-sex');
    const initialDisk = new Map(app.phone.disk);

    await tapControl(/^Il y a moins d’un jour/);

    await screen.findByText('Éviter le VIH');
    expect(app.phone.disk).toEqual(initialDisk);
  });
});
