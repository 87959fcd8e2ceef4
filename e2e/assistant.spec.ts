import { askQuestion, installModel, openAssistant } from './support/assistant';
import type { Backend } from './support/backend';
import { expect, test } from './support/fixtures';

const GUIDANCE = 'Allez tout de suite au centre de santé le plus proche.';
const MODEL_REPLY = 'Les règles durent le plus souvent moins d’une semaine.';
const ORDINARY_QUESTION = 'Combien de temps durent les règles ?';
const LIBRARY_ANSWER = /Les règles durent jusqu’à 8\sjours/;

function countLogLines(backend: Backend, text: string) {
  return backend.logLines.filter((line) => line.includes(text)).length;
}

test('acceptance 9: an emergency gets fixed guidance and logs no model call', async ({
  device,
  backend,
}) => {
  await openAssistant(device);
  await installModel(device, MODEL_REPLY);

  await askQuestion(device, 'heavy bleeding pregnant');

  await expect(device.getText(GUIDANCE)).toBeVisible();
  // The request line is logged last, so a model call would be in the log by then.
  await expect.poll(() => countLogLines(backend, 'sendAiMessage')).toBe(1);
  expect(countLogLines(backend, 'model call')).toBe(0);
  expect(await backend.callApi('GET', '/dev/chat-model/calls')).toEqual([]);
});

test('control for check 9: an ordinary question logs a model call', async ({ device, backend }) => {
  await openAssistant(device);
  await installModel(device, MODEL_REPLY);

  await askQuestion(device, 'how long does period bleeding last?');

  await expect(device.getText(MODEL_REPLY)).toBeVisible();
  await expect.poll(() => countLogLines(backend, 'model call')).toBe(1);
});

test('an offline member can call the number of her country from the guidance', async ({
  device,
}) => {
  await openAssistant(device, { country: 'CI' });
  await device.setSwitch('network', 'offline');

  await askQuestion(device, 'bb ne tète plus');
  await device.tapControl(/SAMU/);

  await expect.poll(async () => JSON.stringify(await device.listEvents('dialer'))).toContain('185');
});

test('long guidance opens on its first instruction on a small phone', async ({ openDevice }) => {
  const device = await openDevice({ viewport: { width: 320, height: 568 } });
  await openAssistant(device, { ageBand: '15-19' });

  await askQuestion(device, 'on m’a violée');

  await expect(device.getText(/^Mettez-vous en sécurité/)).toBeInViewport({ ratio: 1 });
});

test('without a model, a library passage answers and links to its article', async ({ device }) => {
  await openAssistant(device);

  await askQuestion(device, ORDINARY_QUESTION);
  await expect(device.getText('Extrait de la bibliothèque')).toBeVisible();
  await device.tapControl(/Comprendre son cycle/, 'link');

  await expect(device.getControl('Comprendre son cycle', 'heading')).toBeVisible();
});

test('a question asked offline is answered when the network returns', async ({ device }) => {
  await openAssistant(device);
  await device.setSwitch('network', 'offline');
  await askQuestion(device, ORDINARY_QUESTION);
  await expect(device.getText('En attente')).toBeVisible();

  await device.setSwitch('network', 'online');

  await expect(device.getText(LIBRARY_ANSWER)).toBeVisible();
});

test('the thread follows her to another phone, from Home', async ({ device, openDevice }) => {
  await openAssistant(device);
  await askQuestion(device, ORDINARY_QUESTION);
  await expect(device.getText(LIBRARY_ANSWER)).toBeVisible();
  const otherDevice = await openDevice();
  await otherDevice.signIn({ email: 'akouvi@example.org' });

  await otherDevice.tapControl('Assistant');

  await expect(otherDevice.getText(LIBRARY_ANSWER)).toBeVisible();
});

test('Consulter leads to the assistant', async ({ device }) => {
  await device.signIn();
  await device.launchApp('/consult');

  await device.tapControl(/assistant/i);

  await expect(device.getText(device.t('assistant.disclaimer'))).toBeVisible();
});

for (const language of ['fr', 'en'] as const) {
  test.describe(language, () => {
    test.use({ language });

    test('the library answers every suggested question', async ({ device, backend }) => {
      const { token } = await openAssistant(device);
      const questions = Object.values(device.t('assistant.suggestions', { returnObjects: true }));

      const turns = await Promise.all(
        questions.map((body) =>
          backend.callApi('POST', '/ai/messages', {
            token,
            body: { id: crypto.randomUUID(), body, isPregnant: true },
          }),
        ),
      );

      expect(turns.filter((turn) => turn.reply.kind !== 'library')).toEqual([]);
    });
  });
}
