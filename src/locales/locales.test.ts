import { createI18n } from '@/lib/i18n';

import { en } from './en';
import { fr } from './fr';

function listTexts(node, key = '') {
  return typeof node === 'string'
    ? [[key, node]]
    : Object.entries(node).flatMap(([name, child]) => listTexts(child, `${key}.${name}`));
}

function listPlaceholders(locale) {
  return Object.fromEntries(
    listTexts(locale).map(([key, text]) => [key, new Set(text.match(/{{\w+}}/g))]),
  );
}

it('uses the same placeholders in both languages', () => {
  expect(listPlaceholders(en)).toEqual(listPlaceholders(fr));
});

it('puts U+00A0, which the fonts have, before French double punctuation', () => {
  expect(listTexts(fr).filter(([, text]) => /\u202f| [?!:;»]|« /.test(text))).toEqual([]);
});

it('uses the singular for zero in French', () => {
  expect(createI18n('fr').t('common.days', { count: 0 })).toBe('0 jour');
});
