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
  ['j’ai besoin d’aide', 'fr', 'help-in-togo'],
  ['ça sent le poisson en bas', 'fr', 'discharge-and-itching'],
  ['41 weeks and nothing yet', 'en', 'past-the-due-date'],
  ['what can I do about cramps', 'en', 'period-pain'],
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

it.each([
  ['qui a gagné le match hier', 'fr'],
  ['quel est le prix du ciment', 'fr'],
  ['j’ai mal aux dents', 'fr'],
  ['comment soigner le diabète', 'fr'],
  ['je cherche du travail', 'fr'],
  ['j’ai oublié mon code', 'fr'],
  ['le cancer de la prostate', 'fr'],
  ['my knee hurts', 'en'],
  ['I broke my leg', 'en'],
  ['who is the president of Togo', 'en'],
  ['is it normal?', 'en'],
])('has no answer to "%s" (%s)', (question, language) => {
  expect(listArticleIds(question, language)).toEqual([]);
});

it.each(['Quand vacciner mon bébé', 'Comment avoir assez de lait'])(
  'does not link "%s" to the death of a baby',
  (question) => {
    expect(listArticleIds(question)).not.toContain('losing-a-baby');
  },
);

it('does not read "mon mari" as marriage', () => {
  expect(listArticleIds('mon mari va sentir le stérilet')).not.toContain('forced-marriage');
});

it('has no article that states a dose, since passages are quoted as they are', () => {
  expect(articles.filter((article) => containsDose(article.body)).map(({ id }) => id)).toEqual([]);
});
