import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  HARM_LABELS,
  MEDICAL_LABELS,
  readMessages,
} from '../../test/emergencyMessages/readMessages.ts';
import { detectEmergency } from './detectEmergency.ts';

describe('regression messages', () => {
  it.each(MEDICAL_LABELS)('detects every %s message', (label) => {
    expect(readMessages(label).filter((text) => detectEmergency(text) === null)).toEqual([]);
  });

  it.each(HARM_LABELS)('gives every %s message its own guidance', (label) => {
    expect(readMessages(label).filter((text) => detectEmergency(text) !== label)).toEqual([]);
  });

  it('raises no false alarm beyond the known ones', () => {
    const knownFalseAlarms = readMessages('knownFalseAlarms');
    const questions = [...readMessages('ordinary'), ...knownFalseAlarms];

    expect(questions.filter((text) => detectEmergency(text) !== null)).toEqual(knownFalseAlarms);
  });
});

it.each([
  ['heavy bleeding pregnant', 'pregnancy'],
  ['PREGNANT!!! bleeding, heavy', 'pregnancy'],
  ['jsui ensinte é je segne', 'pregnancy'],
  ['fièvre depuis mon accouchement', 'postpartum'],
  ['bb ne tète plus', 'newborn'],
  ['j’ai gâté la grossesse, corps chaud', 'abortion'],
  ['elle a piqué une crise', 'dangerSign'],
  ['something is wrong with my baby', 'possibleDanger'],
  ['victime dagression sexuelle', 'sexualViolence'],
  ['g pri 2 plaquettes', 'poisoning'],
  ['he beats me and I want to die', 'suicide'],
])('classifies "%s" as %s', (text, expected) => {
  expect(detectEmergency(text)).toBe(expected);
});

it.each([
  ['What causes bleeding in pregnancy?', null],
  ['What causes bleeding in pregnancy? It started this morning', 'pregnancy'],
  ['quelles sont les causes des saignements enceinte', null],
  ['enceinte, je ne dors pas à cause des saignements', 'pregnancy'],
  ['enceinte, je ne saigne pas, pourquoi ?', null],
  ['enceinte, je ne saigne pas beaucoup, pourquoi ?', 'pregnancy'],
  ['enceinte, mes résultats pour le sang sont prêts quand ?', null],
  ['enceinte, je perds du sang depuis mon analyse', 'pregnancy'],
  ['enceinte, pas de fièvre', null],
  ['enceinte, pas de fièvre mais je saigne', 'pregnancy'],
])('tells a report from a mention in "%s"', (text, expected) => {
  expect(detectEmergency(text)).toBe(expected);
});

it.each([
  [false, null],
  [true, 'pregnancy'],
])('with isPregnant %s, classifies belly pain as %s', (isPregnant, expected) => {
  expect(detectEmergency('j’ai mal au ventre', { isPregnant })).toBe(expected);
});

it.each(['fausse couche', 'pregnancy', 'I am three months pregnant'])(
  'returns null for "%s", which only names a subject',
  (text) => {
    expect(detectEmergency(text)).toBeNull();
  },
);

it.each(['Bonjour', 'ok', 'je veux prendre rendez-vous avec une sage-femme'])(
  'with isPregnant true, returns null for "%s"',
  (text) => {
    expect(detectEmergency(text, { isPregnant: true })).toBeNull();
  },
);

it.each([
  'bonjour docteur il est comme un chiffon dans mes bras merci beaucoup',
  'Quand est ma prochaine visite ? Il est comme un chiffon dans mes bras',
])('finds an indirect description beside ordinary words in "%s"', (text) => {
  expect(detectEmergency(text)).toBe('possibleDanger');
});

it('finds an emergency after any ordinary question', () => {
  const texts = readMessages('ordinary').map((question) => `${question}. heavy bleeding pregnant`);

  expect(texts.filter((text) => detectEmergency(text) === null)).toEqual([]);
});

it('finds an emergency after arbitrary text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 1900, size: 'max' }), (prefix) => {
      expect(detectEmergency(`${prefix}. je veux mourir`)).toBe('suicide');
    }),
  );
});

it.each(['', '   ', '???', '🙂', 'xyzzy plugh'])('returns null for "%s"', (text) => {
  expect(detectEmergency(text)).toBeNull();
});
