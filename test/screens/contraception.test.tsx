import { SINGLETON_RECORD_ID } from '@shared/records';
import { buildCycleEntry } from '@test/factories';
import { buildPregnancy } from '@test/pregnancyFactories';
import { pickValue, renderSignedInApp, tapControl } from '@test/renderApp';
import { screen, waitFor } from '@testing-library/react-native';

function renderWithMethod(route, method, renewalDate = null) {
  const contraception = [{ id: SINGLETON_RECORD_ID, method, renewalDate, startDate: '2027-01-01' }];
  return renderSignedInApp(route, { records: { contraception, cycleEntry: [buildCycleEntry()] } });
}

async function choosePill() {
  const app = await renderSignedInApp('/contraception/method');
  await pickValue('Heure du rappel', '21:30');
  await tapControl('Enregistrer');
  await waitFor(() => expect(app.services.push.listPending()).toHaveLength(1));
  return app;
}

it('marks the pill as taken with one tap on Home', async () => {
  await choosePill();

  await tapControl(/Ma pilule/, 'checkbox');

  expect(
    await screen.findByRole('checkbox', { name: /lundi 22/, checked: true }),
  ).toBeOnTheScreen();
});

it('keeps firing the daily reminder while the app stays closed for six weeks', async () => {
  const app = await choosePill();
  await app.restartProcess();

  app.phone.setTime('2027-05-03T09:00:00Z');

  expect(app.phone.listEvents('notification')).toHaveLength(42);
});

it('cancels the daily reminder when she turns it off', async () => {
  const app = await choosePill();
  await tapControl(/Prochain rappel/);
  await tapControl(/Ma pilule/);

  await tapControl(/chaque jour/, 'switch');

  await waitFor(() => expect(app.services.push.listPending()).toEqual([]));
});

it('asks for the renewal date of an injection', async () => {
  await renderSignedInApp('/contraception/method');
  await tapControl('Injection', 'radio');

  await tapControl('Enregistrer');

  expect(await screen.findByText('Indiquez la date donnée par votre soignant.')).toBeOnTheScreen();
});

it('refuses an injection date that is a year ahead', async () => {
  await renderWithMethod('/contraception/method', 'injection', '2027-04-01');
  await pickValue('Date de renouvellement', '2028-04-01');

  await tapControl('Enregistrer');

  expect(await screen.findByText(/trop lointaine/)).toBeOnTheScreen();
});

it.each([
  ['2027-03-29', /le 29 mars au plus tard/],
  ['2027-03-21', 'La date de renouvellement est passée'],
])('shows a renewal due on %s on Home', async (renewalDate, expectedText) => {
  await renderWithMethod('/', 'injection', renewalDate);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('keeps a renewal more than 7 days ahead off Home', async () => {
  await renderWithMethod('/', 'injection', '2027-03-30');

  await screen.findByText('Bonjour');
  expect(screen.queryByText(/renouveler/)).toBeNull();
});

it('hides the fertile window for a hormonal method, and says why', async () => {
  await renderWithMethod('/tracking', 'implant', '2029-01-01');

  await screen.findByText(/contient des hormones/);
  expect(screen.queryAllByRole('button', { name: /jour fertile/ })).toEqual([]);
});

it('keeps the fertile window for a copper IUD', async () => {
  await renderWithMethod('/tracking', 'copperIud', '2035-01-01');

  expect(await screen.findAllByRole('button', { name: /jour fertile/ })).toHaveLength(7);
});

it('does not reuse the renewal date of an implant for an IUD', async () => {
  await renderWithMethod('/contraception/method', 'implant', '2029-01-01');
  await tapControl('Stérilet hormonal', 'radio');

  await tapControl('Enregistrer');

  expect(await screen.findByText('Indiquez la date donnée par votre soignant.')).toBeOnTheScreen();
});

it('does not open the method form during a pregnancy', async () => {
  await renderSignedInApp('/contraception/method', { records: { pregnancy: [buildPregnancy()] } });

  expect(await screen.findByText('En pause pendant la grossesse')).toBeOnTheScreen();
});
