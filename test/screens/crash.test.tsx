import { createTestApp, tapControl } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

function throwError() {
  throw new Error('native module is missing');
}

it('dials an emergency number after a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const app = createTestApp({ overrideServices: () => ({ hideFromAppSwitcher: throwError }) });
  await app.signIn();
  await app.renderRoute();
  await screen.findByText('L’application a eu un problème');
  await tapControl('Urgence');

  await tapControl(/118/);

  expect(app.phone.listEvents('dialer')).toEqual(['118']);
});
