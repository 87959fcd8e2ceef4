import { buildEndedPregnancy } from '@test/pregnancyFactories';
import { renderSignedInApp, tapControl } from '@test/renderApp';
import { act, screen } from '@testing-library/react-native';

it('opens the baby tracker', async () => {
  await renderSignedInApp('/me');

  await tapControl(/Suivi de bébé/);

  expect(await screen.findByText('Ajouter mon bébé')).toBeOnTheScreen();
});

it('opens the pregnancy tracker while tracking is off', async () => {
  const app = await renderSignedInApp('/me');
  await act(() => app.account.records.updateSettings('preferences', { isTrackingEnabled: false }));

  await tapControl(/Suivi de grossesse/);

  expect(await screen.findByText('Suivre ma grossesse')).toBeOnTheScreen();
});

it.each([
  ['under 15', { user: { ageBand: '<15' } }],
  ['after a loss', { records: { pregnancy: [buildEndedPregnancy('loss')] } }],
])('does not offer the baby tracker %s', async (_description, options) => {
  await renderSignedInApp('/me', options);

  await screen.findByText('Suivi de grossesse');
  expect(screen.queryByText('Suivi de bébé')).toBeNull();
});
