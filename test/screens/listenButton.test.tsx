import { createTestApp, tapControl } from '@test/renderApp';
import { render, screen, waitFor } from '@testing-library/react-native';

import { ListenButton } from '@/components/ListenButton';
import { RuntimeProvider } from '@/providers/RuntimeProvider';

/** Renders one button per text, without a router. */
async function renderButtons(initialTexts = ['Bonjour.']) {
  const app = createTestApp();
  await app.runtime.ready;
  const buildTree = (texts) => (
    <RuntimeProvider runtime={app.runtime}>
      {texts.map((text, index) => (
        <ListenButton key={index} text={text} />
      ))}
    </RuntimeProvider>
  );
  const view = render(buildTree(initialTexts));
  return {
    app,
    stopSpy: jest.spyOn(app.services.speech, 'stop'),
    setTexts: (texts) => view.rerender(buildTree(texts)),
  };
}

async function startSpeaking() {
  await tapControl('Écouter');
  await screen.findByRole('button', { name: 'Arrêter' });
}

describe('ListenButton', () => {
  it("speaks its text in the app's language", async () => {
    const { app } = await renderButtons();

    await startSpeaking();

    expect(app.phone.listEvents('speech')).toEqual([{ text: 'Bonjour.', language: 'fr' }]);
  });

  it('pauses the audio player', async () => {
    const { app } = await renderButtons();
    const pauseSpy = jest.spyOn(app.services.audio, 'pause');

    await startSpeaking();

    expect(pauseSpy).toHaveBeenCalled();
  });

  it('stops on a second tap', async () => {
    await renderButtons();
    await startSpeaking();

    await tapControl('Arrêter');

    expect(await screen.findByRole('button', { name: 'Écouter' })).toBeOnTheScreen();
  });

  it('stops in the background', async () => {
    const { app, stopSpy } = await renderButtons();
    await startSpeaking();

    await app.setSwitch('app', 'background');

    expect(stopSpy).toHaveBeenCalled();
  });

  it.each([
    ['on unmount', []],
    ['when its text changes', ['Bonsoir.']],
  ])('stops %s', async (_description, nextTexts) => {
    const { stopSpy, setTexts } = await renderButtons();
    await startSpeaking();

    setTexts(nextTexts);

    expect(stopSpy).toHaveBeenCalled();
  });

  it('keeps speaking when another button unmounts', async () => {
    const { stopSpy, setTexts } = await renderButtons();
    await startSpeaking();
    setTexts(['Bonjour.', 'Bonsoir.']);

    setTexts(['Bonjour.']);

    expect(stopSpy).not.toHaveBeenCalled();
  });

  it('stops when another screen covers its own', async () => {
    const app = createTestApp();
    const stopSpy = jest.spyOn(app.services.speech, 'stop');
    await app.renderRoute('/urgent-help');
    await startSpeaking();

    await tapControl('Nouveau-né');

    await waitFor(() => expect(stopSpy).toHaveBeenCalled());
  });

  it('explains a missing voice', async () => {
    const { app } = await renderButtons();
    await app.setSwitch('voice', 'missing');

    await tapControl('Écouter');

    await waitFor(() =>
      expect(app.phone.listEvents('snackbar')).toEqual([
        { text: expect.stringContaining('pas de voix en français') },
      ]),
    );
  });
});
