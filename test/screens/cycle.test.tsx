import { buildCycleEntry, buildCycleHistory } from '@test/factories';
import { pickValue, renderSignedInApp, tapControl } from '@test/renderApp';
import { act, screen, waitFor } from '@testing-library/react-native';

function renderWithEntries(route, entries, options = {}) {
  return renderSignedInApp(route, { records: { cycleEntry: entries }, ...options });
}

describe('Home', () => {
  it("logs today's period in two taps", async () => {
    await renderSignedInApp();

    await tapControl('Noter mes règles');
    await tapControl('Enregistrer');

    expect(await screen.findByText('Jour 1')).toBeOnTheScreen();
  });

  it('leads with Learn after the member declines tracking', async () => {
    await renderSignedInApp();

    await tapControl('Je n’ai rien à suivre');

    expect(await screen.findByText(/Des réponses simples/)).toBeOnTheScreen();
  });

  it('does not mention pregnancy to a member under 15', async () => {
    await renderSignedInApp('/', { user: { ageBand: '<15' } });

    await screen.findByText('Commencez à suivre votre cycle');
    expect(screen.queryByText(/grossesse|enceinte/i)).toBeNull();
  });

  it.each([
    ['the days until the next period', [buildCycleEntry('2027-03-01')], '7 jours'],
    ['how late a period is', [buildCycleEntry('2027-02-19')], '3 jours de retard'],
    [
      'a suggestion to test from 7 days late',
      [buildCycleEntry('2027-02-15')],
      /faites un test de grossesse/,
    ],
    ['why an old entry gives no prediction', [buildCycleEntry('2026-10-01')], /plus de 90 jours/],
    ['a question about a missed entry', buildCycleHistory([28, 56, 28]), /Des règles non notées/],
    [
      'a suggestion to consult for long cycles',
      buildCycleHistory([50, 52, 51]),
      'Vos cycles sont longs',
    ],
  ])('shows %s', async (_description, entries, expectedText) => {
    await renderWithEntries('/', entries);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('period form', () => {
  it('explains a future start beside the field', async () => {
    await renderSignedInApp('/cycle/period');

    await pickValue('Premier jour', '2027-03-23');
    await tapControl('Enregistrer');

    expect(screen.getByText('Le premier jour ne peut pas être dans le futur.')).toBeOnTheScreen();
  });

  it('saves a changed flow and symptom, and keeps an unknown symptom', async () => {
    const entry = buildCycleEntry('2027-03-01', { symptoms: ['futureSymptom'] });
    const app = await renderWithEntries(`/cycle/period?id=${entry.id}`, [entry]);

    await tapControl('Abondant', 'radio');
    await tapControl('Fatigue', 'checkbox');
    await tapControl('Enregistrer');

    await waitFor(() =>
      expect(app.listRecords('cycleEntry')).toEqual([
        { ...entry, flow: 'heavy', symptoms: ['futureSymptom', 'fatigue'] },
      ]),
    );
  });

  it('offers to make bleeding on 13-14 and 17 October one period', async () => {
    const entry = buildCycleEntry('2026-10-13', { endDate: '2026-10-14' });
    const app = await renderWithEntries('/cycle/period', [entry], { time: '2026-10-17T09:00:00Z' });

    await tapControl('Enregistrer');
    await tapControl('Oui, ce sont les mêmes');

    await waitFor(() =>
      expect(app.listRecords('cycleEntry')).toEqual([{ ...entry, endDate: '2026-10-17' }]),
    );
  });

  it('restores a deleted period on undo', async () => {
    const entry = buildCycleEntry();
    const app = await renderWithEntries(`/cycle/period?id=${entry.id}`, [entry]);
    await tapControl('Supprimer ces règles');
    await screen.findByText(/Commencez à suivre/);

    await act(async () => app.phone.listEvents('snackbar')[0].action.onPress());

    await waitFor(() => expect(app.listRecords('cycleEntry')).toEqual([entry]));
  });

  it('stays open with an explanation when the device write fails', async () => {
    const app = await renderSignedInApp('/cycle/period');
    await app.setSwitch('storage', 'full');

    await tapControl('Enregistrer');

    await waitFor(() =>
      expect(app.phone.listEvents('snackbar')).toContainEqual({
        text: expect.stringContaining('Libérez de la place'),
      }),
    );
    expect(screen.getByText('Premier jour')).toBeOnTheScreen();
  });

  it('asks before discarding changes', async () => {
    await renderSignedInApp('/cycle/period');
    await tapControl('Fatigue', 'checkbox');

    await tapControl('Retour');

    expect(await screen.findByText(/Quitter sans enregistrer/)).toBeOnTheScreen();
  });
});

describe('history', () => {
  it('shows the likely range of the next start', async () => {
    await renderWithEntries('/cycle/history', buildCycleHistory([26, 32, 29]));

    expect(await screen.findByText('Entre le 26 mars et le 3 avril')).toBeOnTheScreen();
  });
});

describe('cycle settings', () => {
  it('moves an estimated prediction with the usual cycle length', async () => {
    await renderWithEntries('/cycle/settings', [buildCycleEntry('2027-03-01')]);

    await tapControl(/Augmenter.*du cycle/);
    await tapControl('Retour');

    expect(await screen.findByText('vers le 30 mars')).toBeOnTheScreen();
  });
});

it.each(['9999-12-31', '2027-02-30', 'tomorrow'])(
  'starts a period today when a link has the date %s',
  async (date) => {
    await renderSignedInApp(`/cycle/period?date=${date}`);

    expect(
      await screen.findByRole('button', { name: /^Premier jour, 22\smars 2027/ }),
    ).toBeOnTheScreen();
  },
);
