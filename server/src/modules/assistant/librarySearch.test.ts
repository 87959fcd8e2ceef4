import path from 'node:path';

import { expect, it } from 'vitest';

import { readContentFiles } from '../content/readContentFiles.ts';
import { containsDose } from './doses.ts';
import { createLibrarySearch } from './librarySearch.ts';

const items = await readContentFiles(
  [path.join(import.meta.dirname, '../../../content')],
  new Date(),
);
const articles = items.filter((item) => item.kind === 'article');
const searchLibrary = createLibrarySearch(articles);

function listArticleIds(question: string, language = 'fr', country = 'TG') {
  return searchLibrary(question, { language, country }).map((match) => match.id);
}

it.each([
  ['je ne vois pas mes règles depuis 2 semaines', 'fr', 'late-or-irregular-periods'],
  ['g mal au ventre kan g mes règles', 'fr', 'period-pain'],
  ['j’ai sauté deux jours de pillule', 'fr', 'missed-pill'],
  ['comment éviter le palu enceinte', 'fr', 'malaria-in-pregnancy'],
  ['will family planning make me barren', 'en', 'contraception-side-effects-and-myths'],
  ['how do I know if I’m pregnant', 'en', 'pregnancy-test'],
  ['malaria', 'fr', 'malaria-in-pregnancy'],
])('ranks the right article first for "%s" (%s)', (question, language, expectedId) => {
  expect(listArticleIds(question, language)[0]).toBe(expectedId);
});

it('selects the section that answers the question', () => {
  const [match] = searchLibrary('how long does period bleeding last?', {
    language: 'en',
    country: 'TG',
  });

  expect(match.passage.text).toMatch(/up to 8\sdays/);
});

it("never returns another country's article", () => {
  const ids = listArticleIds('numéro d’aide au Togo', 'fr', 'BJ');

  expect(ids.filter((id) => id.startsWith('help-in-'))).toEqual(['help-in-benin']);
});

it.each(['qui a gagné le match hier', 'quel est le prix du ciment', 'j’ai mal aux dents'])(
  'has no answer to "%s"',
  (question) => {
    expect(listArticleIds(question)).toEqual([]);
  },
);

it('has no article that states a dose, since passages are quoted as they are', () => {
  expect(articles.filter((article) => containsDose(article.body)).map(({ id }) => id)).toEqual([]);
});
