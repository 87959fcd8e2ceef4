import MiniSearch, { type SearchOptions, type SearchResult } from 'minisearch';

import type { Country, Language } from '../../shared/profile.ts';
import { SEARCH_OPTIONS, type SearchDocument } from '../../shared/search/searchOptions.ts';
import { listIndexTerms, listQueryTerms } from '../../shared/search/searchTerms.ts';
import type { PublishedArticle } from '../content/articles.ts';
import { splitPassages, type Passage } from './passages.ts';
import {
  hasKeywordMatch,
  isRelevant,
  isSpecificTerm,
  listHeadlineTerms,
  type Candidate,
} from './relevance.ts';

const MAX_MATCH_COUNT = 3;
/** Bounds the fuzzy search of a very long message. */
const MAX_QUERY_TERM_COUNT = 40;
/** An article that scores less than this share of the best one is left out. */
const MIN_RELATIVE_SCORE = 0.15;
const GENERIC_TERM_WEIGHT = 0.5;
/** An introduction sums up its article, so a section must match clearly better to replace it. */
const INTRODUCTION_WEIGHT = 1.5;

export interface LibraryMatch {
  id: string;
  title: string;
  passage: Passage;
}

export type LibrarySearch = (
  question: string,
  reader: { language: Language; country: Country },
) => LibraryMatch[];

function createIndex(documents: SearchDocument[]): MiniSearch<SearchDocument> {
  const index = new MiniSearch<SearchDocument>(SEARCH_OPTIONS);
  index.addAll(documents);
  return index;
}

function searchTerms(
  index: MiniSearch<SearchDocument>,
  terms: string[],
  boostDocument?: SearchOptions['boostDocument'],
): SearchResult[] {
  // Unlike a search box, a sent question has no half-typed last word.
  const options = { prefix: false, fuzzy: false };
  const isIndexed = (term: string): boolean =>
    index.search(term, { ...options, tokenize: () => [term] }).length > 0;
  return index.search(terms.join(' '), {
    ...options,
    boostDocument,
    tokenize: () => terms,
    boostTerm: (term) => (isSpecificTerm(term) ? 1 : GENERIC_TERM_WEIGHT),
    // A word that the library uses is not a typo for another.
    fuzzy: (term) => !isIndexed(term) && SEARCH_OPTIONS.searchOptions.fuzzy(term),
  });
}

/** Returns the section that fits what the question adds to the title, or else the introduction. */
function selectPassage(article: PublishedArticle, queryTerms: string[]): Passage {
  const passages = splitPassages(article.body);
  const index = createIndex(
    passages.map(({ heading, text }, passageIndex) => ({
      id: String(passageIndex),
      title: heading,
      keywords: '',
      body: text,
    })),
  );
  const titleTerms = listIndexTerms(article.title);
  const bestResult = searchTerms(
    index,
    queryTerms.filter((term) => !titleTerms.includes(term)),
    (id) => (id === '0' ? INTRODUCTION_WEIGHT : 1),
  ).find((result) => result.terms.some(isSpecificTerm) || listHeadlineTerms(result).length > 0);
  const passage = passages[Number(bestResult?.id ?? 0)];
  return { heading: passage?.heading || article.title, text: passage?.text ?? '' };
}

/** Returns a search of the articles in `language` that a country can read, best first. */
function createArticleSearch(
  articles: PublishedArticle[],
  language: Language,
): (queryTerms: string[], country: Country) => Candidate[] {
  const translations = articles.filter((article) => article.language === language);
  const articlesById = new Map(translations.map((article) => [article.id, article]));
  const index = createIndex(
    translations.map((article) => ({ ...article, keywords: article.keywords.join(', ') })),
  );
  return (queryTerms, country) =>
    searchTerms(index, queryTerms).flatMap((result) => {
      const article = articlesById.get(result.id);
      return article && ['all', country].includes(article.country)
        ? { article, result, queryTerms }
        : [];
    });
}

function isUsefulAlternative(candidate: Candidate, best: Candidate): boolean {
  const { article, result } = candidate;
  // A question about a living baby must not link to "When your baby dies".
  const isUnrequestedLoss =
    article.topic === 'loss' && best.article.topic !== 'loss' && !hasKeywordMatch(candidate);
  return (
    !isUnrequestedLoss &&
    result.terms.some(isSpecificTerm) &&
    result.score >= best.result.score * MIN_RELATIVE_SCORE
  );
}

export function createLibrarySearch(articles: PublishedArticle[]): LibrarySearch {
  const searchesByLanguage = {
    fr: createArticleSearch(articles, 'fr'),
    en: createArticleSearch(articles, 'en'),
  };

  return (question, { language, country }) => {
    const queryTerms = listQueryTerms(question).slice(0, MAX_QUERY_TERM_COUNT);
    const candidates = searchesByLanguage[language](queryTerms, country);
    const best = candidates.slice(0, MAX_MATCH_COUNT).find(isRelevant);
    if (!best) {
      return [];
    }
    const alternatives = candidates.filter(
      (candidate) => candidate !== best && isUsefulAlternative(candidate, best),
    );
    return [best, ...alternatives].slice(0, MAX_MATCH_COUNT).map(({ article }) => ({
      id: article.id,
      title: article.title,
      passage: selectPassage(article, queryTerms),
    }));
  };
}
