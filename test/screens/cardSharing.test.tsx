import { FakeHttpError } from '@dev/fakes/fakeRouter';
import { buildPregnancy } from '@test/pregnancyFactories';
import { tapControl } from '@test/renderApp';
import { renderCard } from '@test/renderCard';
import { screen } from '@testing-library/react-native';

function buildAccess(professionalName) {
  const accessedAt = '2027-03-21T10:30:00.000Z';
  return { id: crypto.randomUUID(), professionalName, specialty: 'midwife', accessedAt };
}

async function renderSharedCard(options = {}) {
  const app = await renderCard(options);
  await tapControl('Partager ma carte');
  await screen.findByText('Le partage s’arrête dans 30 min.');
  return app;
}

it('counts down the share window', async () => {
  const app = await renderSharedCard();

  await app.setTime('2027-03-22T09:20:00.000Z');

  expect(await screen.findByText(/s’arrête dans 1\d min/)).toBeOnTheScreen();
});

it('shows the window as ended after it expires offline', async () => {
  const app = await renderSharedCard();
  await app.setSwitch('network', 'offline');

  await app.setTime('2027-03-22T09:35:00.000Z');

  expect(await screen.findByRole('button', { name: 'Partager ma carte' })).toBeOnTheScreen();
});

it('lists a lookup made just before she stops sharing', async () => {
  const accesses = [];
  await renderSharedCard({ accesses });
  accesses.push(buildAccess('Akossiwa Mensah'));

  await tapControl('Arrêter le partage');

  expect(await screen.findByText('Akossiwa Mensah')).toBeOnTheScreen();
});

it('stops sharing', async () => {
  await renderSharedCard();

  await tapControl('Arrêter le partage');

  expect(await screen.findByRole('button', { name: 'Partager ma carte' })).toBeOnTheScreen();
});

it('still shows the card as shared when stopping fails', async () => {
  const app = await renderSharedCard();
  await app.setSwitch('network', 'offline');

  await tapControl('Arrêter le partage');

  expect(await screen.findByText(/Réessayez quand le réseau revient/)).toBeOnTheScreen();
  expect(screen.getByText('Carte partagée')).toBeOnTheScreen();
});

it('does not share while her latest records cannot be uploaded', async () => {
  const app = await renderCard();
  app.server.setHandler('put', '/records', () =>
    Promise.reject(new FakeHttpError(500, 'internal_error')),
  );
  await app.saveRecord('pregnancy', buildPregnancy({ bloodGroup: 'B-' }));

  await tapControl('Partager ma carte');

  expect(await screen.findByText(/Un problème est survenu/)).toBeOnTheScreen();
  expect(screen.queryByText('Carte partagée')).toBeNull();
});

it('asks for a new code when hers is duplicated', async () => {
  const app = await renderCard();
  app.server.setHandler('put', '/me/card-share', () =>
    Promise.reject(new FakeHttpError(409, 'card_code_duplicated')),
  );

  await tapControl('Partager ma carte');

  expect(await screen.findByText(/Un autre compte a utilisé ce code/)).toBeOnTheScreen();
});

it('shows who looked, offline after a restart', async () => {
  const app = await renderCard({ accesses: [buildAccess('Akossiwa Mensah')] });
  await screen.findByText('Akossiwa Mensah');
  await app.setSwitch('network', 'offline');

  await app.restartProcess();
  await app.renderRoute('/card');

  expect(await screen.findByText('Sage-femme · hier à 10 h 30')).toBeOnTheScreen();
});

it('shows older accesses on request', async () => {
  await renderCard({ accesses: ['Afi', 'Ama', 'Awa', null].map(buildAccess) });

  await tapControl('Voir les plus anciennes');

  expect(await screen.findByText('Compte supprimé')).toBeOnTheScreen();
});
