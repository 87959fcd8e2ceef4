import { buildPregnancy, buildVisit } from '@test/pregnancyFactories';
import { pickValue, renderSignedInApp, tapControl, typeText } from '@test/renderApp';
import { act, screen, waitFor } from '@testing-library/react-native';

function renderTimeline(visits = [], pregnancy = buildPregnancy()) {
  return renderSignedInApp(`/visits?kind=prenatal&ownerId=${pregnancy.id}`, {
    records: {
      pregnancy: [pregnancy],
      visit: visits.map((fields) => buildVisit({ pregnancyId: pregnancy.id, ...fields })),
    },
  });
}

async function tapSnackbarAction(app) {
  await waitFor(() => expect(app.phone.listEvents('snackbar')).toHaveLength(1));
  await act(async () => app.phone.listEvents('snackbar')[0].action.onPress());
}

it('collapses the earlier contacts for a start at week 28', async () => {
  await renderTimeline([], buildPregnancy({ lmpDate: '2026-09-07' }));

  await screen.findByText('Visite 3 · à faire');
  expect(screen.queryByText(/^Visite [12]/)).toBeNull();
});

it('records an earlier contact as done', async () => {
  await renderTimeline();
  await tapControl(/Des visites déjà faites/);
  await tapControl(/^Visite 1/);

  await tapControl('Enregistrer');

  expect(await screen.findByText('Visite 1 · faite')).toBeOnTheScreen();
});

it('adds a visit with its place and note', async () => {
  const app = await renderTimeline();
  await tapControl('Ajouter une autre visite');
  await pickValue('Date', '2027-03-30');
  await typeText('Lieu (facultatif)', ' CHR de Kara ');
  await typeText('Note (facultative)', 'Échographie');

  await tapControl('Enregistrer');

  await waitFor(() =>
    expect(app.listRecords('visit')).toMatchObject([
      {
        dateTime: '2027-03-30T09:00:00.000Z',
        place: 'CHR de Kara',
        note: 'Échographie',
        done: false,
      },
    ]),
  );
});

it('shows an edited date in the timeline', async () => {
  await renderTimeline([{ contactNumber: 3 }]);
  await tapControl(/^Visite 3/);
  await pickValue('Date', '2027-03-23');

  await tapControl('Enregistrer');

  expect(await screen.findByText('Visite 3 · demain')).toBeOnTheScreen();
});

it('rejects a future visit marked done', async () => {
  await renderTimeline([{ contactNumber: 3 }]);
  await tapControl(/^Visite 3/);
  await tapControl('Cette visite est faite', 'checkbox');

  await tapControl('Enregistrer');

  expect(await screen.findByText(/ne peut pas être déjà faite/)).toBeOnTheScreen();
});

it('asks before discarding a typed note', async () => {
  await renderTimeline();
  await tapControl(/^Visite 3/);
  await typeText('Note (facultative)', 'Mal au dos');

  await tapControl('Retour');

  expect(await screen.findByText(/Quitter sans enregistrer/)).toBeOnTheScreen();
});

it('marks the due contact done in one tap', async () => {
  await renderTimeline();

  await tapControl('J’y suis allée');

  expect(await screen.findByText('Visite 2 · faite')).toBeOnTheScreen();
});

it('undoes a done mark without losing the visit', async () => {
  const app = await renderTimeline([{ contactNumber: 2, dateTime: '2027-03-19T09:00:00.000Z' }]);
  await tapControl('J’y suis allée');

  await tapSnackbarAction(app);

  await waitFor(() => expect(app.listRecords('visit')).toMatchObject([{ done: false }]));
});

it('undoes a deletion', async () => {
  const app = await renderTimeline([{ contactNumber: 3 }]);
  await tapControl(/^Visite 3/);
  await tapControl('Supprimer cette visite');
  await screen.findByText('Visite 3 · à planifier');

  await tapSnackbarAction(app);

  expect(await screen.findByText('Visite 3 · dans 11 jours')).toBeOnTheScreen();
});
