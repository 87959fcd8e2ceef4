import MiniSearch from 'minisearch';
import { expect, it } from 'vitest';

import { normalizeText, splitPhrases } from './normalizeText.ts';
import { SEARCH_OPTIONS } from './searchOptions.ts';
import { SYNONYMS } from './synonyms.ts';

function searchTitles(query: string) {
  const titles = ['Le préservatif', 'Le paludisme', 'Retard de règles', 'Breastfeeding'];
  const index = new MiniSearch(SEARCH_OPTIONS);
  index.addAll(titles.map((title) => ({ id: title, title, keywords: '', body: '' })));
  return index.search(query).map((result) => result.id);
}

it.each([
  ['PRESERVATIFS', 'Le préservatif'],
  ['prezervatif', 'Le préservatif'],
  ['capote', 'Le préservatif'],
  ['condom', 'Le préservatif'],
  ['c koi le palu', 'Le paludisme'],
  ['je ne vois pa mes regles', 'Retard de règles'],
  ['breastf', 'Breastfeeding'],
])('finds one article for "%s"', (query, expectedTitle) => {
  expect(searchTitles(query)).toEqual([expectedTitle]);
});

it('finds nothing for stop words alone', () => {
  expect(searchTitles('le de la')).toEqual([]);
});

it.each([
  ['G bcp MAL à la tête', 'j ai beaucoup mal a la tete'],
  ['C’est ma sœur, c grave', 'c est ma soeur c est grave'],
  ["I can't, baby's sooo hot", 'i can not baby so hot'],
  ['7mois', '7 mois'],
  ['constructor', 'constructor'],
])('normalizes "%s"', (text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});

it('lists each synonym in its normalized form, the only one that can match', () => {
  const phrases = Object.values(SYNONYMS).flatMap(splitPhrases);

  expect(phrases.filter((phrase) => normalizeText(phrase) !== phrase)).toEqual([]);
});
