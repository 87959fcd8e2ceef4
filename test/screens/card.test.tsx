import { NFC_TAG_TEXT_KEY } from '@dev/fakes/card';
import {
  buildHealthCard,
  CARD_CODE,
  FORMATTED_CARD_CODE,
  FORMATTED_CODE_PATTERN,
} from '@test/cardFactories';
import { buildEndedPregnancy, buildPregnancy, buildVisit } from '@test/pregnancyFactories';
import { createTestApp, START_TIME, tapControl } from '@test/renderApp';
import { renderCard } from '@test/renderCard';
import { screen, waitFor } from '@testing-library/react-native';

// The real sheet's animations need native modules. The end-to-end tests run it.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/mock'));

function getCard(app) {
  return app.listRecords('healthCard')[0];
}

async function syncCodeFromOtherDevice(app) {
  const { id, ...data } = buildHealthCard({ cardCode: 'CDEF3467GHJN', replacedAt: START_TIME });
  app.server
    .getRecordLog(app.account.id)
    .push({ type: 'healthCard', id, data, updatedAt: START_TIME });
  await app.syncNow();
}

async function replaceCode(app) {
  await tapControl('Changer de code');
  await tapControl('Oui, changer');
  await waitFor(() => expect(app.phone.listEvents('snackbar')).toHaveLength(1));
}

describe('card', () => {
  it('asks a guest to sign in', async () => {
    const app = createTestApp();
    await app.continueAsGuest();

    await app.renderRoute('/card');

    expect(await screen.findByText(/Avec un compte, vous avez une carte/)).toBeOnTheScreen();
  });

  it('keeps the code that it created offline after a restart', async () => {
    const app = await renderCard({ records: {}, switches: { network: 'offline' } });
    const firstCode = (await screen.findByText(FORMATTED_CODE_PATTERN)).props.children;

    await app.restartProcess();
    await app.renderRoute('/card');

    expect(await screen.findByText(firstCode)).toBeOnTheScreen();
  });

  it('shows no code that it could not store', async () => {
    await renderCard({ records: {}, switches: { storage: 'full' } });

    expect(await screen.findByText(/Libérez de la place/)).toBeOnTheScreen();
    expect(screen.queryByText(FORMATTED_CODE_PATTERN)).toBeNull();
  });

  it('shows the summary', async () => {
    const pregnancy = buildPregnancy({ bloodGroup: 'O+' });
    const visit = buildVisit({
      pregnancyId: pregnancy.id,
      dateTime: '2027-02-19T09:00:00Z',
      done: true,
    });

    await renderCard({ records: { pregnancy, visit } });

    expect(await screen.findByText('O+ (déclaré)')).toBeOnTheScreen();
    expect(screen.getByText('9 juillet 2027')).toBeOnTheScreen();
    expect(screen.getByText('19 février 2027')).toBeOnTheScreen();
  });

  it('does not mention a birth after a loss', async () => {
    await renderCard({ records: { pregnancy: buildEndedPregnancy('loss') } });
    await screen.findByText('Groupe sanguin');

    expect(screen.queryByText('Naissance prévue')).toBeNull();
  });
});

describe('replacement', () => {
  it('stores a new code that is on no tag, offline', async () => {
    const healthCard = buildHealthCard({ nfcWrittenAt: START_TIME });
    const app = await renderCard({ records: { healthCard }, switches: { network: 'offline' } });

    await replaceCode(app);

    expect(getCard(app)).toMatchObject({
      cardCode: expect.not.stringMatching(CARD_CODE),
      nfcWrittenAt: null,
    });
  });

  it('is dated after the previous one, even with a clock that is behind', async () => {
    const healthCard = buildHealthCard({ replacedAt: '2030-01-01T00:00:00.000Z' });
    const app = await renderCard({ records: { healthCard } });

    await replaceCode(app);

    expect(getCard(app).replacedAt).toBe('2030-01-01T00:00:00.001Z');
  });

  it('is announced when another device made it', async () => {
    const app = await renderCard();
    await screen.findByText('Personne pour le moment');

    await syncCodeFromOtherDevice(app);

    expect(
      await screen.findByText(new RegExp(`${FORMATTED_CARD_CODE} ne marche plus`)),
    ).toBeOnTheScreen();
  });

  it('is announced until she acknowledges it', async () => {
    const app = await renderCard();
    await screen.findByText('Personne pour le moment');
    await syncCodeFromOtherDevice(app);

    await tapControl('J’ai compris');

    await waitFor(() => expect(screen.queryByText('Le code a changé')).toBeNull());
  });

  it('is not announced when she made it on this device', async () => {
    await replaceCode(await renderCard());

    expect(screen.queryByText('Le code a changé')).toBeNull();
  });
});

describe('tag', () => {
  async function startTagWrite(switches = {}) {
    const app = await renderCard({ switches });
    await tapControl('Écrire sur un badge');
    return app;
  }

  it('receives only the code', async () => {
    const app = await startTagWrite({ nfcTag: 'writable' });
    await screen.findByText('Votre badge est prêt');

    expect(app.phone.disk.get(NFC_TAG_TEXT_KEY)).toBe(CARD_CODE);
  });

  it('records nfcWrittenAt', async () => {
    const app = await startTagWrite({ nfcTag: 'writable' });
    await screen.findByText('Votre badge est prêt');

    expect(getCard(app).nfcWrittenAt).toMatch(/^2027-03-22T/);
  });

  it.each([
    ['readOnly', 'Ce badge est verrouillé'],
    ['unformatted', 'Ce badge n’est pas reconnu'],
    ['tooSmall', 'Ce badge manque de place'],
    ['connectionLost', 'Le contact a été perdu'],
    ['timeout', 'Aucun badge trouvé'],
  ])('records no write after the failure %s', async (nfcTag, expectedTitle) => {
    const app = await startTagWrite({ nfcTag });

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
    expect(getCard(app).nfcWrittenAt).toBeNull();
  });

  it('is not written after she cancels', async () => {
    const app = await startTagWrite();

    await tapControl('Annuler');
    await app.setSwitch('nfcTag', 'writable');

    expect(app.phone.disk.get(NFC_TAG_TEXT_KEY)).toBeUndefined();
  });

  it('does not mark a code that arrived during the write as written', async () => {
    const app = await startTagWrite();
    await screen.findByText('Approchez le badge');
    await syncCodeFromOtherDevice(app);

    await app.setSwitch('nfcTag', 'writable');

    expect(await screen.findByText('Écrivez le badge à nouveau')).toBeOnTheScreen();
    expect(getCard(app)).toMatchObject({ cardCode: 'CDEF3467GHJN', nfcWrittenAt: null });
  });

  it('leads to the settings when NFC is off', async () => {
    const app = await startTagWrite({ nfc: 'disabled' });

    await tapControl('Ouvrir les réglages');

    expect(app.phone.listEvents('nfcSettings')).toHaveLength(1);
  });

  it('is not offered without NFC', async () => {
    await renderCard({ switches: { nfc: 'missing' } });
    await screen.findByText(/Ce téléphone n’a pas le NFC/);

    expect(screen.queryByRole('button', { name: 'Écrire sur un badge' })).toBeNull();
  });
});
