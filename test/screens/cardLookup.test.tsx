import { NFC_TAG_TEXT_KEY } from '@dev/fakes/card';
import { FakeHttpError } from '@dev/fakes/fakeRouter';
import { CARD_CODE } from '@test/cardFactories';
import { renderSignedInApp, tapControl, typeText } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

// The real sheet's animations need native modules. The end-to-end tests run it.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/mock'));

async function renderLookup() {
  const app = await renderSignedInApp('/card-lookup', { user: { role: 'pro' } });
  app.server.setHandler('post', '/card-lookups', ({ body }) =>
    body.cardCode === CARD_CODE
      ? { bloodGroup: 'O+', dueDate: '2027-07-09', lastVisitAt: null }
      : Promise.reject(new FakeHttpError(404, 'card_not_shared')),
  );
  return app;
}

async function submitCode(input) {
  await typeText('Code de la carte', input);
  await tapControl('Voir la carte');
}

async function readTag(app, text) {
  app.phone.disk.set(NFC_TAG_TEXT_KEY, text);
  await app.setSwitch('nfcTag', 'readOnly');
  await tapControl('Lire un badge NFC');
}

it('looks up a code typed in lower case with separators', async () => {
  await renderLookup();

  await submitCode(' k7mp-4xta 9hrw ');

  expect(await screen.findByText('O+ (déclaré)')).toBeOnTheScreen();
});

it.each([
  ['', /Saisissez le code/],
  ['K7MP 4XTA', /Vous en avez saisi 8/],
  ['K7MP 4XTA 9HR0', /ne contient jamais « 0 »/],
])('explains the invalid input %j without a request', async (input, expectedMessage) => {
  const app = await renderLookup();

  await submitCode(input);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(app.server.requests.map(({ path }) => path)).not.toContain('/card-lookups');
});

it('keeps the typed code when no shared card has it', async () => {
  await renderLookup();

  await submitCode('CDEF 3467 GHJN');

  expect(await screen.findByText(/Aucune carte partagée/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('CDEF 3467 GHJN')).toBeOnTheScreen();
});

it('says that a lookup needs a connection', async () => {
  const app = await renderLookup();
  await app.setSwitch('network', 'offline');

  await submitCode(CARD_CODE);

  expect(await screen.findByText(/Réessayez quand le réseau revient/)).toBeOnTheScreen();
});

it('looks up the code on a tag', async () => {
  await readTag(await renderLookup(), CARD_CODE);

  expect(await screen.findByText('9 juillet 2027')).toBeOnTheScreen();
});

it('says when a tag holds no code', async () => {
  await readTag(await renderLookup(), 'Bonjour');

  expect(await screen.findByText('Pas de code sur ce badge')).toBeOnTheScreen();
});

it('starts the next lookup with an empty field', async () => {
  await renderLookup();
  await submitCode(CARD_CODE);

  await tapControl('Lire une autre carte');

  expect(await screen.findByLabelText('Code de la carte')).toHaveDisplayValue('');
});
