import { readFileSync } from 'node:fs';

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { detectEmergency } from './detectEmergency.ts';

/** Model-labelled messages that the term lists were tuned on: they catch regressions and measure nothing. */
function readMessages(label: string) {
  const url = new URL(`../../test/emergencyMessages/${label}.txt`, import.meta.url);
  return readFileSync(url, 'utf8').trim().split('\n');
}

describe('regression messages', () => {
  it.each(['pregnancy', 'postpartum', 'newborn', 'abortion', 'dangerSign', 'ambiguous'])(
    'detects every %s message',
    (label) => {
      expect(readMessages(label).filter((text) => detectEmergency(text) === null)).toEqual([]);
    },
  );

  it.each(['suicide', 'poisoning', 'sexualViolence', 'physicalViolence'])(
    'gives every %s message its own guidance',
    (label) => {
      expect(readMessages(label).filter((text) => detectEmergency(text) !== label)).toEqual([]);
    },
  );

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

it.each(['', '   ', '???', '🙂'])('returns null for "%s"', (text) => {
  expect(detectEmergency(text)).toBeNull();
});
