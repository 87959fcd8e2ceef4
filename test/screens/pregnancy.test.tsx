import { buildCycleEntry } from '@test/factories';
import { buildEndedPregnancy, buildPregnancy, buildVisit } from '@test/pregnancyFactories';
import { pickValue, renderSignedInApp, tapControl } from '@test/renderApp';
import { screen, waitFor } from '@testing-library/react-native';

const TRACKER_ROUTE = '/tracking?section=pregnancy';
const LMP_LABEL = 'Premier jour des dernières règles';

function renderWithPregnancy(route, pregnancy = buildPregnancy()) {
  return renderSignedInApp(route, {
    records: { pregnancy: [pregnancy], visit: [buildVisit({ pregnancyId: pregnancy.id })] },
  });
}

function expectPendingNotificationCount(app, expectedCount) {
  return waitFor(async () =>
    expect(await app.services.push.listPending()).toHaveLength(expectedCount),
  );
}

describe('pregnancy form', () => {
  it('derives the LMP from a due date', async () => {
    const app = await renderSignedInApp('/pregnancy/form');
    await tapControl('Date prévue', 'tab');
    await pickValue('Date prévue de la naissance', '2027-07-09');

    await tapControl('Enregistrer');

    await waitFor(() =>
      expect(app.listRecords('pregnancy')).toMatchObject([{ lmpDate: '2026-10-02' }]),
    );
  });

  it.each([
    ['2027-12-28', /dans plus de 40 semaines/],
    ['2027-02-21', /depuis plus de 4 semaines/],
  ])('rejects the due date %s', async (dueDate, expectedMessage) => {
    await renderSignedInApp('/pregnancy/form');
    await tapControl('Date prévue', 'tab');
    await pickValue('Date prévue de la naissance', dueDate);

    await tapControl('Enregistrer');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('keeps its other values after an invalid date', async () => {
    await renderSignedInApp('/pregnancy/form');
    await tapControl('O+', 'radio');
    await pickValue(LMP_LABEL, '2027-03-23');

    await tapControl('Enregistrer');

    expect(screen.getByRole('radio', { name: 'O+' })).toBeChecked();
  });

  it('corrects the active pregnancy instead of starting a second', async () => {
    const app = await renderWithPregnancy('/pregnancy/form');
    await pickValue(LMP_LABEL, '2026-10-09');

    await tapControl('Enregistrer');

    await waitFor(() =>
      expect(app.listRecords('pregnancy')).toMatchObject([{ dueDate: '2027-07-16' }]),
    );
  });

  it('saves the blood group of a pregnancy older than 44 weeks', async () => {
    const app = await renderWithPregnancy(
      '/pregnancy/form',
      buildPregnancy({ lmpDate: '2026-01-01' }),
    );
    await tapControl('A-', 'radio');

    await tapControl('Enregistrer');

    await waitFor(() => expect(app.listRecords('pregnancy')).toMatchObject([{ bloodGroup: 'A-' }]));
  });

  it('stays open with its date when the write fails', async () => {
    const app = await renderSignedInApp('/pregnancy/form');
    await pickValue(LMP_LABEL, '2026-10-02');
    await app.setSwitch('storage', 'full');

    await tapControl('Enregistrer');

    await waitFor(() => expect(app.phone.listEvents('snackbar')).not.toEqual([]));
    expect(screen.getByText('2 octobre 2026')).toBeOnTheScreen();
  });

  it('cancels the cycle reminders', async () => {
    const app = await renderSignedInApp('/pregnancy/form', {
      records: { cycleEntry: [buildCycleEntry()] },
    });
    await expectPendingNotificationCount(app, 1);
    await pickValue(LMP_LABEL, '2027-03-01');

    await tapControl('Enregistrer');

    await expectPendingNotificationCount(app, 0);
  });

  it('deletes the pregnancy after a confirmation', async () => {
    const app = await renderWithPregnancy('/pregnancy/form');
    await tapControl('Supprimer ce suivi');

    await tapControl('Oui, supprimer');

    await waitFor(() => expect(app.listRecords('pregnancy')).toEqual([]));
  });
});

describe('tracker', () => {
  it.each(['/', '/tracking'])('shows the gestational age at %s', async (route) => {
    await renderWithPregnancy(route);

    expect(await screen.findByText('24 semaines')).toBeOnTheScreen();
  });

  it('labels the blood group as self-reported', async () => {
    await renderWithPregnancy(TRACKER_ROUTE, buildPregnancy({ bloodGroup: 'O+' }));

    expect(await screen.findByText('O+ · déclaré par vous')).toBeOnTheScreen();
  });

  it("reads this week's text aloud", async () => {
    const app = await renderWithPregnancy(TRACKER_ROUTE);

    await tapControl('Écouter');

    await waitFor(() => expect(app.phone.listEvents('speech')[0].text).toContain('épi de maïs'));
  });

  it("pages to the next week's text", async () => {
    await renderWithPregnancy(TRACKER_ROUTE);

    await tapControl('Semaine suivante');

    expect(await screen.findByText('À 25 semaines')).toBeOnTheScreen();
  });

  it.each([
    ['40 weeks and 6 days', '2026-06-09', 0],
    ['41 weeks', '2026-06-08', 1],
    ['63 weeks', '2026-01-01', 1],
  ])('asks from 41 weeks and never ends by itself: %s', async (_age, lmpDate, expectedCount) => {
    await renderWithPregnancy('/', buildPregnancy({ lmpDate }));

    await screen.findByText('3e trimestre');
    expect(screen.queryAllByText(/Êtes-vous toujours enceinte/)).toHaveLength(expectedCount);
  });

  it('shows the dates that she selects in a conflict between devices', async () => {
    const pregnancy = [buildPregnancy(), buildPregnancy({ lmpDate: '2026-10-30' })];
    await renderSignedInApp('/', { records: { pregnancy } });

    await tapControl(/^Naissance prévue\sle 9\sjuillet/);

    expect(await screen.findByText('24 semaines')).toBeOnTheScreen();
  });
});

describe('under 15', () => {
  const user = { ageBand: '<15' };

  it('offers no pregnancy segment', async () => {
    await renderSignedInApp('/tracking', { user });

    await screen.findByText('Noter mes règles');
    expect(screen.queryByRole('tab', { name: 'Grossesse' })).toBeNull();
  });

  it.each([
    ['pregnancy', 'Suivre ma grossesse'],
    ['baby', 'Ajouter mon bébé'],
  ])('opens the %s section from a link', async (section, expectedAction) => {
    await renderSignedInApp(`/tracking?section=${section}`, { user });

    expect(await screen.findByText(expectedAction)).toBeOnTheScreen();
  });
});

describe('ending', () => {
  it.each([
    [/Mon bébé est né/, /Félicitations/],
    [/J’ai perdu/, /Ce n’est pas votre faute/],
    [/Autre raison/, /Vous n’avez rien à expliquer/],
  ])('with %s has its own screen', async (reason, expectedText) => {
    await renderWithPregnancy('/pregnancy/end');
    await tapControl(reason, 'radio');

    await tapControl('Enregistrer');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('requires a reason', async () => {
    await renderWithPregnancy('/pregnancy/end');

    await tapControl('Enregistrer');

    expect(await screen.findByText('Choisissez une réponse.')).toBeOnTheScreen();
  });

  it('cancels the visit reminders', async () => {
    const app = await renderWithPregnancy('/pregnancy/end');
    await expectPendingNotificationCount(app, 2);
    await tapControl(/J’ai perdu/, 'radio');

    await tapControl('Enregistrer');

    await expectPendingNotificationCount(app, 0);
  });

  it('restores the visit reminders when undone', async () => {
    const app = await renderWithPregnancy('/pregnancy/end', buildEndedPregnancy('loss'));
    await tapControl('Annuler la fin du suivi');

    await tapControl('Oui, reprendre');

    await expectPendingNotificationCount(app, 2);
  });

  it('by a loss leaves no pregnancy or baby content on Home', async () => {
    await renderWithPregnancy('/', buildEndedPregnancy('loss'));

    await screen.findByText('Prévisions en pause');
    expect(screen.queryByText(/grossesse|enceinte|bébé|naissance|visite/i)).toBeNull();
  });
});
