// Decides whether a search result answers a question, or only shares a word with it.
import type { SearchResult } from 'minisearch';

import { listQueryTerms } from '../../shared/search/searchTerms.ts';
import type { PublishedArticle } from '../content/articles.ts';

/** How many specific terms must match when none is in the title or the keywords. */
const MIN_BODY_TERM_COUNT = 3;

/** Terms that a question on any subject may hold: "my knee hurts" is not about period pain. */
const GENERIC_TERMS = new Set(
  listQueryTerms(`
    douleur soigner traitement soulager eviter signe prix choisir normal maladie prendre donner mettre
    aller temps jour semaine mois ans annee hier soir aide chercher changer benin burkina faso ivoire
    togo cotonou ouagadougou abidjan lome cause treat treatment cure disease make use take time good bad give day week month year old
    yesterday feel stop think put come last help
  `),
);

/** Terms that put a question within the library's field, whatever else it holds. */
const SUBJECT_TERMS = new Set(
  listQueryTerms(`
    regles cycle ovulation puberte sein mamelon vagin penis uterus sperme sperm semen sexe sexuel sexual
    rapport contraception pilule preservatif sterile concevoir ist vih grossesse accouchement naissance
    birth labour maternite maternity cesarienne bebe allaitement vaccin partenaire mariage serviette
    spermatozoide ovaire ovary fertile vierge virgin trimestre trimester foetus saignement pertes
    discharge implant sterilet avortement
  `),
);

export interface Candidate {
  article: PublishedArticle;
  result: SearchResult;
  /** All terms of the question. `result.queryTerms` has only those that matched. */
  queryTerms: string[];
}

export function isSpecificTerm(term: string): boolean {
  return !GENERIC_TERMS.has(term) && !/^\d+$/.test(term);
}

/** Returns the matched terms that are in the title or the keywords. */
export function listHeadlineTerms(result: SearchResult): string[] {
  return result.terms.filter((term) => result.match[term]?.some((field) => field !== 'body'));
}

/** True when the question holds a whole keyword. A generic keyword must be the whole question. */
export function hasKeywordMatch({ article, result, queryTerms }: Candidate): boolean {
  return article.keywords
    .map(listQueryTerms)
    .some(
      (terms) =>
        terms.every((term) => result.terms.includes(term)) &&
        (terms.some((term) => !GENERIC_TERMS.has(term)) || terms.length === queryTerms.length),
    );
}

/** One term of the title or keywords needs a second match, unless the question holds nothing else. */
function hasTermCoverage({ result, queryTerms }: Candidate): boolean {
  const headlineTerms = listHeadlineTerms(result);
  const matchedCount = result.queryTerms.filter(isSpecificTerm).length;
  if (!headlineTerms.some(isSpecificTerm)) {
    return matchedCount >= MIN_BODY_TERM_COUNT;
  }
  return matchedCount > 1 || headlineTerms.length > 1 || queryTerms.length === 1;
}

export function isRelevant(candidate: Candidate): boolean {
  return (
    candidate.result.terms.some((term) => SUBJECT_TERMS.has(term)) ||
    hasKeywordMatch(candidate) ||
    hasTermCoverage(candidate)
  );
}
