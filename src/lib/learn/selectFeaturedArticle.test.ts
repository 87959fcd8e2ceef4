import { buildArticle } from '@test/learnFactories';
import { buildEndedPregnancy, buildPregnancy } from '@test/pregnancyFactories';

import { selectFeaturedArticle } from './selectFeaturedArticle';

const TODAY = '2027-03-22';
const ADULT = { ageBand: '25+', pregnancies: [] };
const ARTICLES = [
  buildArticle({ id: 'nausea', topic: 'pregnancy', pregnancyWeeks: { from: 0, to: 12 } }),
  buildArticle({ id: 'movements', topic: 'pregnancy', pregnancyWeeks: { from: 20, to: 24 } }),
  buildArticle({ id: 'newborn', topic: 'baby' }),
  buildArticle({ id: 'puberty', topic: 'puberty', ageBands: ['<15'] }),
  buildArticle({ id: 'implant', topic: 'contraception', ageBands: ['25+'] }),
];

it.each([
  ['implant', 'an adult', {}],
  ['movements', 'week 24', { pregnancies: [buildPregnancy({ lmpDate: '2026-10-02' })] }],
  ['newborn', 'a recent birth', { pregnancies: [buildEndedPregnancy('birth')] }],
  ['implant', 'a loss', { pregnancies: [buildEndedPregnancy('loss')] }],
  ['puberty', 'a pregnancy under 15', { ageBand: '<15', pregnancies: [buildPregnancy()] }],
])('selects "%s" for %s', (expectedId, _name, audience) => {
  expect(selectFeaturedArticle(ARTICLES, { ...ADULT, ...audience }, TODAY).id).toBe(expectedId);
});

it('never selects a pregnancy article by age band after a loss', () => {
  const articles = [buildArticle({ topic: 'pregnancy', ageBands: ['25+'] })];
  const audience = { ...ADULT, pregnancies: [buildEndedPregnancy('loss')] };

  expect(selectFeaturedArticle(articles, audience, TODAY)).toBeUndefined();
});

it('selects another article on Monday', () => {
  const articles = ['a', 'b'].map((id) => buildArticle({ id, ageBands: ['25+'] }));

  expect(selectFeaturedArticle(articles, ADULT, TODAY)).not.toBe(
    selectFeaturedArticle(articles, ADULT, '2027-03-21'),
  );
});
