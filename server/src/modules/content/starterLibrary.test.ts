import path from 'node:path';

import { describe, expect, it } from 'vitest';

import { CONTENT_TOPICS } from '../../shared/content.ts';
import { AGE_BANDS, COUNTRIES } from '../../shared/profile.ts';
import { readContentFiles } from './readContentFiles.ts';

const LAST_HEADINGS = { fr: '## Quand consulter', en: '## When to see a health worker' };
const DOSE_PATTERN =
  /\d\s*(mg|mcg|µg|ml|UI|IU|milligramm?es?|microgramm?es?|comprimés?|tablets?)\b/i;

const articles = await readContentFiles(
  [path.join(import.meta.dirname, '../../../content')],
  new Date(),
);

describe('the starter library', () => {
  it('has at least 40 articles', () => {
    expect(new Set(articles.map((article) => article.id)).size).toBeGreaterThanOrEqual(40);
  });

  it('ships no station, episode or announcement', () => {
    expect(articles.filter((article) => article.kind !== 'article')).toEqual([]);
  });

  it.each(CONTENT_TOPICS)('covers the topic %s', (topic) => {
    expect(articles.map((article) => article.topic)).toContain(topic);
  });

  it.each(COUNTRIES)('has a help page for %s', (country) => {
    expect(articles).toContainEqual(expect.objectContaining({ topic: 'help', country }));
  });

  it.each(AGE_BANDS)('has a suggestion for the age band %s', (ageBand) => {
    expect(articles.flatMap((article) => article.ageBands)).toContain(ageBand);
  });

  it('has a suggestion for every week of pregnancy', () => {
    const ranges = articles.flatMap((article) => article.pregnancyWeeks ?? []);
    const uncoveredWeeks = Array.from({ length: 44 }, (_, index) => index + 1).filter(
      (week) => !ranges.some(({ from, to }) => from <= week && week <= to),
    );

    expect(uncoveredWeeks).toEqual([]);
  });
});

describe.each(articles)('$id in $language', (article) => {
  it('has a translation with the same audience', () => {
    const { id, language, country, topic, ageBands, pregnancyWeeks, body } = article;
    const translation = articles.find((other) => other.id === id && other.language !== language);

    expect(translation).toMatchObject({ country, topic, ageBands, pregnancyWeeks });
    expect(translation.body).not.toBe(body);
  });

  it('has 200 to 400 words', () => {
    const words = article.body.split(/\s+/).filter((word) => /[\p{L}\d]/u.test(word));

    expect(words.length).toBeGreaterThanOrEqual(200);
    expect(words.length).toBeLessThanOrEqual(400);
  });

  it('ends with when to see a professional', () => {
    expect(article.body.match(/^## .*/gm).at(-1)).toBe(LAST_HEADINGS[article.language]);
  });

  it('gives no dose', () => {
    expect(article.body).not.toMatch(DOSE_PATTERN);
  });

  it("has no U+202F, which the app's typefaces lack", () => {
    expect(article.title + article.body).not.toContain('\u202f');
  });
});
