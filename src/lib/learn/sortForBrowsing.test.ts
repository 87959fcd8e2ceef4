import { buildArticle } from '@test/learnFactories';

import { sortForBrowsing } from './sortForBrowsing';

const ARTICLES = [
  buildArticle({ id: 'grief', topic: 'loss' }),
  buildArticle({ id: 'labour', topic: 'pregnancy' }),
  buildArticle({ id: 'cramps', topic: 'periods' }),
  buildArticle({ id: 'first-period', topic: 'periods', ageBands: ['<15'] }),
];

function listSortedIds(ageBand) {
  return sortForBrowsing(ARTICLES, { ageBand, pregnancies: [] }).map((article) => article.id);
}

it('alternates topics and ends with loss', () => {
  expect(listSortedIds('25+')).toEqual(['cramps', 'labour', 'first-period', 'grief']);
});

it('leads with her age band and moves pregnancy down under 15', () => {
  expect(listSortedIds('<15')).toEqual(['first-period', 'cramps', 'labour', 'grief']);
});
