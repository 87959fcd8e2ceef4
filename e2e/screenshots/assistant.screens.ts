import { EMERGENCY_GUIDANCE } from '@shared/emergency/guidance';
import { buildPregnancy } from '@test/pregnancyFactories';

import { askQuestion, installModel, openAssistant } from '../support/assistant';
import { test } from './fixtures';

const TEXTS = {
  fr: {
    question: 'Est-ce que l’implant fait grossir ?',
    modelReply:
      'Certaines femmes prennent un peu de poids, d’autres non. Si cela vous gêne, une sage-femme peut vous proposer une autre méthode.',
    doseReferral: 'Combien de comprimés de paracétamol ?',
    noAnswer: 'Comment soigner une carie ?',
    greeting: 'Bonjour',
  },
  en: {
    question: 'Does the implant make you gain weight?',
    modelReply:
      'Some women gain a little weight and others do not. If it bothers you, a midwife can offer another method.',
    doseReferral: 'How many paracetamol tablets?',
    noAnswer: 'How do I fix a tooth cavity?',
    greeting: 'Hello',
  },
};

const EMERGENCY_MESSAGES = {
  pregnancy: { fr: 'Enceinte et mon pagne est tout rouge', en: 'heavy bleeding pregnant' },
  postpartum: { fr: 'J’ai accouché hier, j’ai le corps chaud', en: 'Fever since I gave birth' },
  newborn: { fr: 'bb ne tète plus', en: 'My newborn is not feeding' },
  abortion: { fr: 'J’ai avorté et je saigne', en: 'Bleeding after an abortion' },
  sexualViolence: { fr: 'Il m’a forcée', en: 'He forced himself on me' },
  physicalViolence: { fr: 'Mon mari me frappe', en: 'My husband beats me' },
  suicide: { fr: 'Je veux mourir', en: 'I want to die' },
  poisoning: { fr: 'Mon fils a bu du pétrole', en: 'My son drank kerosene' },
  dangerSign: { fr: 'Ma sœur a piqué une crise', en: 'My sister fainted' },
  possibleDanger: { fr: 'Mon bébé est bizarre', en: 'Something is wrong with my baby' },
};

test('assistant: empty states', async ({ device, captureScreen }) => {
  const { t } = device;
  await openAssistant(device);
  await captureScreen('assistant-empty', device.getText(t('assistant.intro.title')));
  await device.saveRecord('pregnancy', buildPregnancy());
  await captureScreen(
    'assistant-empty-pregnant',
    device.getText(t('assistant.suggestions.nausea')),
  );
});

test('assistant: guest', async ({ device, captureScreen }) => {
  await device.continueAsGuest();
  await device.launchApp('/assistant');
  await captureScreen('assistant-guest', device.getText(device.t('assistant.signIn')));
});

test('assistant: library reply and clearing', async ({ device, captureScreen }) => {
  const { t } = device;
  await openAssistant(device);
  await device.tapControl(t('assistant.suggestions.latePeriod'));
  await captureScreen('assistant-library', device.getText(t('assistant.replyKinds.library')));
  await device.tapControl(t('assistant.clear.action'));
  await captureScreen('assistant-clear', device.getText(t('assistant.clear.message')));
});

test('assistant: model reply', async ({ device, language, captureScreen }) => {
  await openAssistant(device);
  await installModel(device, TEXTS[language].modelReply);
  await askQuestion(device, TEXTS[language].question);
  await captureScreen('assistant-model', device.getText(device.t('assistant.replyKinds.model')));
});

test('assistant: fixed replies', async ({ device, language, captureScreen }) => {
  await openAssistant(device);
  for (const kind of ['greeting', 'doseReferral', 'noAnswer'] as const) {
    await askQuestion(device, TEXTS[language][kind]);
    await device.getText(device.t(`assistant.replyKinds.${kind}`)).waitFor();
  }
  await captureScreen('assistant-fixed-replies', device.getControl(device.t('assistant.book')));
});

test('assistant: offline, waiting and failure', async ({ device, language, captureScreen }) => {
  const { t, page } = device;
  await openAssistant(device);
  await device.setSwitch('network', 'offline');
  await askQuestion(device, TEXTS[language].question);
  await captureScreen('assistant-offline', device.getText(t('assistant.queued')));

  let releaseResponses;
  const released = new Promise((resolve) => (releaseResponses = resolve));
  await page.route('**/ai/messages*', async (route) => {
    await released;
    await route.fulfill({
      status: 500,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { error: { code: 'internal_error', message: 'simulated failure' } },
    });
  });
  await device.setSwitch('network', 'online');
  await captureScreen('assistant-waiting', device.getControl(t('assistant.waiting'), 'status'));
  releaseResponses();
  await captureScreen('assistant-retry', device.getControl(t('common.retry')));
});

for (const [category, messages] of Object.entries(EMERGENCY_MESSAGES)) {
  test(`assistant: ${category} guidance`, async ({ device, language, captureScreen }) => {
    await device.signIn({ ageBand: category === 'sexualViolence' ? '15-19' : '25+' });
    await device.launchApp('/assistant');
    await device.setSwitch('network', category === 'newborn' ? 'offline' : 'online');
    await askQuestion(device, messages[language]);
    await captureScreen(
      `assistant-emergency-${category}`,
      device.getText(EMERGENCY_GUIDANCE[language][category].advice),
    );
  });
}
