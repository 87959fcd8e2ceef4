import { buildChild, buildEndedPregnancy, buildPregnancy } from '@test/pregnancyFactories';
import { renderSignedInApp, tapControl } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

it.each([
  ['/pregnancy/end', 'Le suivi est arrêté'],
  ['/tracking?section=pregnancy', 'Prenez le temps qu’il vous faut'],
])('%s is neutral after she removed the child of that birth', async (route, expectedText) => {
  await renderSignedInApp(route, { records: { pregnancy: [buildEndedPregnancy('birth')] } });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('shows the loss that she just entered, not a birth entered by mistake on that day', async () => {
  const mistakenPregnancy = buildEndedPregnancy('birth', {
    lmpDate: '2026-10-09',
    endedDate: '2027-03-22',
  });
  await renderSignedInApp('/pregnancy/end', {
    records: {
      pregnancy: [buildPregnancy(), mistakenPregnancy],
      child: [buildChild({ birthId: mistakenPregnancy.id })],
    },
  });
  await tapControl(/perdu/, 'radio');

  await tapControl('Enregistrer');

  expect(await screen.findByText('Nous sommes de tout cœur avec vous')).toBeOnTheScreen();
});
