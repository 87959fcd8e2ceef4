import { createTestApp, renderSignedInApp, tapControl } from '@test/renderApp';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { StandaloneUrgentHelp } from '@/components/urgentHelp/StandaloneUrgentHelp';
import { RuntimeProvider } from '@/providers/RuntimeProvider';

const SEEK_CARE = 'Allez maintenant au centre de santé le plus proche';
const DANGER_SIGNS = 'Reconnaître un signe de danger';
const PROTECTION = 'Quelqu’un vous fait du mal\u00a0?';

async function listSectionTitles() {
  const [, ...sectionHeadings] = await screen.findAllByRole('heading');
  return sectionHeadings.map((heading) => heading.props.children);
}

async function renderWithSelectedCountry(name) {
  await createTestApp().renderRoute('/urgent-help');
  const [choice] = await screen.findAllByRole('radio', { name });
  fireEvent.press(choice);
}

describe('urgent help', () => {
  it('shows the numbers of a country selected before Welcome', async () => {
    await renderWithSelectedCountry('Burkina Faso');

    expect(await screen.findByText('80 00 12 87')).toBeOnTheScreen();
  });

  it('lets her correct the selected country', async () => {
    await renderWithSelectedCountry('Burkina Faso');

    fireEvent.press(screen.getAllByRole('button', { name: /· changer$/ })[0]);
    await tapControl('Bénin', 'radio');

    expect(await screen.findByText('138')).toBeOnTheScreen();
  });

  it("leaves an account's country to Settings", async () => {
    await renderSignedInApp('/urgent-help');

    await screen.findByText(SEEK_CARE);
    expect(screen.queryByText(/· changer$/)).toBeNull();
  });

  it('opens the dialer with the tapped number', async () => {
    const app = await renderSignedInApp('/urgent-help', { user: { country: 'CI' } });

    await tapControl(/^Appeler le 185/);

    await waitFor(() => expect(app.phone.listEvents('dialer')).toEqual(['185']));
  });

  it('gives the number to dial when the dialer fails', async () => {
    const openDialer = () => Promise.reject(new Error('no dialer'));
    await renderSignedInApp('/urgent-help', {
      user: { country: 'TG' },
      overrideServices: ({ system }) => ({ system: { ...system, openDialer } }),
    });

    await tapControl(/^Appeler le 118/);

    expect(await screen.findByText(/Composez le 118/)).toBeOnTheScreen();
  });

  it.each([
    ['TG', /1014.*la police qui répond/],
    ['BF', /15.*Ouagadougou et Bobo-Dioulasso/],
  ])('includes the caveat of a line in %s in its label', async (country, name) => {
    await renderSignedInApp('/urgent-help', { user: { country } });

    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  it.each([
    ['20-24', [SEEK_CARE, DANGER_SIGNS, PROTECTION]],
    ['<15', [SEEK_CARE, PROTECTION, DANGER_SIGNS]],
  ])('orders its sections for the age band %s', async (ageBand, expectedTitles) => {
    await renderSignedInApp('/urgent-help', { user: { ageBand } });

    expect(await listSectionTitles()).toEqual(expectedTitles);
  });

  it('uses the age band given on Welcome before an account exists', async () => {
    const app = createTestApp();
    await app.runtime.ready;
    await app.runtime.device.updateState({ ageBand: '<15' });

    await app.renderRoute('/urgent-help');

    expect(await listSectionTitles()).toEqual([SEEK_CARE, PROTECTION, DANGER_SIGNS]);
  });

  it('reads the health centre first, then every number', async () => {
    const app = await renderSignedInApp('/urgent-help', { user: { country: 'TG' } });

    await tapControl('Écouter');

    await waitFor(() =>
      expect(app.phone.listEvents('speech')[0].text).toMatch(
        /^Allez maintenant.*118.*117.*1014.*1011/,
      ),
    );
  });
});

describe('StandaloneUrgentHelp', () => {
  async function renderStandalone() {
    const app = createTestApp();
    await app.continueAsGuest();
    const onClose = jest.fn();
    render(
      <RuntimeProvider runtime={app.runtime}>
        <StandaloneUrgentHelp onClose={onClose} />
      </RuntimeProvider>,
    );
    return { app, onClose };
  }

  it('closes from its first page', async () => {
    const { onClose } = await renderStandalone();

    await tapControl('Retour');

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('returns from help after sex to its first page', async () => {
    await renderStandalone();
    await tapControl(/^Après un rapport non protégé/);

    await tapControl('Retour');

    expect(await screen.findByText(DANGER_SIGNS)).toBeOnTheScreen();
  });

  it('writes nothing when a danger sign is selected', async () => {
    const { app } = await renderStandalone();
    const initialDisk = new Map(app.phone.disk);
    await tapControl('Pendant la grossesse');

    await tapControl(/^Je perds du sang/);

    await screen.findByText(SEEK_CARE);
    expect(app.phone.disk).toEqual(initialDisk);
  });
});
