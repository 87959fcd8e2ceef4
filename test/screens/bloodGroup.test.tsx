import { SINGLETON_RECORD_ID } from '@shared/records';
import { buildPregnancy } from '@test/pregnancyFactories';
import { renderSignedInApp, tapControl } from '@test/renderApp';
import { renderCard } from '@test/renderCard';
import { screen, waitFor } from '@testing-library/react-native';

const healthProfile = [{ id: SINGLETON_RECORD_ID, bloodGroup: 'O+' }];

async function saveBloodGroup(bloodGroup) {
  await tapControl(bloodGroup, 'radio');
  await tapControl('Enregistrer');
}

it('puts a blood group on the card without a pregnancy', async () => {
  await renderCard();
  await tapControl('Ajouter mon groupe sanguin');

  await saveBloodGroup('B-');

  expect(await screen.findByText('B- (déclaré)')).toBeOnTheScreen();
});

it('updates the active pregnancy', async () => {
  const app = await renderSignedInApp('/blood-group', {
    records: { pregnancy: [buildPregnancy({ bloodGroup: 'O+' })] },
  });

  await saveBloodGroup('B-');

  await waitFor(() => expect(app.listRecords('pregnancy')).toMatchObject([{ bloodGroup: 'B-' }]));
});

it("starts a pregnancy with the card's blood group", async () => {
  await renderSignedInApp('/pregnancy/form', { records: { healthProfile } });

  expect(await screen.findByRole('radio', { name: 'O+', checked: true })).toBeOnTheScreen();
});

it('applies a correction in the pregnancy form to the card', async () => {
  const app = await renderSignedInApp('/pregnancy/form', {
    records: { healthProfile, pregnancy: [buildPregnancy()] },
  });

  await saveBloodGroup('B-');

  await waitFor(() =>
    expect(app.listRecords('healthProfile')).toMatchObject([{ bloodGroup: 'B-' }]),
  );
});
