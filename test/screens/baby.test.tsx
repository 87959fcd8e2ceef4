import { buildCycleEntry } from '@test/factories';
import { buildChild, buildPregnancy, buildTwins } from '@test/pregnancyFactories';
import { pickValue, renderSignedInApp, tapControl, typeText } from '@test/renderApp';
import { screen, waitFor } from '@testing-library/react-native';

function renderWithChildren(route, child = [buildChild()]) {
  return renderSignedInApp(route, { records: { child } });
}

describe('Home', () => {
  it("shows the baby's age", async () => {
    await renderWithChildren('/');

    expect(await screen.findByText('3 jours')).toBeOnTheScreen();
  });

  it('does not ask a new mother to log a period', async () => {
    await renderWithChildren('/');

    await screen.findByText('Kodjo');
    expect(screen.queryByText('Noter mes règles')).toBeNull();
  });

  it('shows the cycle again once her period has returned', async () => {
    await renderSignedInApp('/', {
      records: {
        child: [buildChild({ birthDate: '2026-10-01' })],
        cycleEntry: [buildCycleEntry()],
      },
    });

    expect(await screen.findByText('Noter mes règles')).toBeOnTheScreen();
  });

  it('shows the reminder of a suggested vaccination on the day before', async () => {
    await renderWithChildren('/', [buildChild({ birthDate: '2026-06-23' })]);

    expect(await screen.findByText('Vaccination')).toBeOnTheScreen();
  });
});

describe('birth form', () => {
  it("adds twins with the schedule of the profile's country", async () => {
    const app = await renderSignedInApp('/baby/form', { user: { country: 'BF' } });
    await pickValue('Date de naissance', '2027-03-01');
    await tapControl('2 bébés', 'radio');
    await typeText('Prénom du bébé 2 (facultatif)', 'Poko');

    await tapControl('Enregistrer');

    await waitFor(() =>
      expect(app.listRecords('child')).toMatchObject([
        { name: null, country: 'BF' },
        { name: 'Poko', country: 'BF' },
      ]),
    );
  });

  it('rejects a future birth date', async () => {
    await renderSignedInApp('/baby/form');
    await pickValue('Date de naissance', '2027-03-23');

    await tapControl('Enregistrer');

    expect(await screen.findByText('Cette date n’est pas encore arrivée.')).toBeOnTheScreen();
  });

  it('warns that the birth will end the active pregnancy', async () => {
    await renderSignedInApp('/baby/form', { records: { pregnancy: [buildPregnancy()] } });

    await pickValue('Date de naissance', '2027-03-21');

    expect(await screen.findByText(/terminera le suivi de votre grossesse/)).toBeOnTheScreen();
  });

  it('renames a child without creating another', async () => {
    const child = buildChild({ name: null });
    const app = await renderWithChildren(`/baby/form?birthId=${child.birthId}`, [child]);
    await typeText('Prénom (facultatif)', 'Afi');

    await tapControl('Enregistrer');

    await waitFor(() => expect(app.listRecords('child')).toEqual([{ ...child, name: 'Afi' }]));
  });

  it('removes one twin and keeps the other', async () => {
    const twins = buildTwins();
    const app = await renderWithChildren(`/baby/form?birthId=${twins[0].birthId}`, twins);
    await tapControl('Retirer Akoko du suivi');

    await tapControl('Oui, retirer');

    await waitFor(() => expect(app.listRecords('child')).toEqual([twins[1]]));
  });
});

describe('tracker', () => {
  it('explains that fertility can return before the first period', async () => {
    await renderWithChildren('/tracking');

    expect(await screen.findByText(/possible avant le retour des règles/)).toBeOnTheScreen();
  });

  it.each([
    ['Pour bébé', /Nouveau-né/],
    ['Pour moi', /Maman, après la naissance/],
  ])('opens the danger signs from "%s"', async (label, expectedGroup) => {
    await renderWithChildren('/tracking');

    await tapControl(label);

    expect(await screen.findByText(expectedGroup)).toBeOnTheScreen();
  });

  it('switches to an older child', async () => {
    await renderWithChildren('/tracking', [
      buildChild(),
      buildChild({ name: 'Ama', birthDate: '2025-09-01' }),
    ]);

    await tapControl('Ama', 'radio');

    expect(await screen.findByText('18 mois')).toBeOnTheScreen();
  });

  it('replaces the pregnancy section when she goes back after a birth', async () => {
    await renderSignedInApp('/tracking?section=pregnancy', {
      records: { pregnancy: [buildPregnancy()] },
    });
    await tapControl('Ma grossesse est terminée');
    await tapControl('Mon bébé est né', 'radio');
    await tapControl('Enregistrer');
    await screen.findByText(/Félicitations/);

    await tapControl('Retour');

    expect(await screen.findByText('Vaccinations')).toBeOnTheScreen();
  });

  it('returns to the cycle after she removes her only child', async () => {
    await renderWithChildren('/tracking?section=baby');
    await tapControl('Modifier le prénom ou la date');
    await tapControl('Retirer Kodjo du suivi');

    await tapControl('Oui, retirer');

    expect(await screen.findByText('Noter mes règles')).toBeOnTheScreen();
  });
});
