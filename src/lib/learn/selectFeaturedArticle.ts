import { countDaysBetween, countMonthsBetween, DAYS_PER_WEEK, type CalendarDate } from '../dates';
import {
  findActivePregnancy,
  findLastEndedPregnancy,
  getGestationalAge,
} from '../pregnancy/pregnancyState';
import { listSuppressedTopics, type Audience } from './audience';
import type { ContentItem } from './library';

const REFERENCE_MONDAY = '1969-12-29';
const BABY_SUGGESTION_MONTHS = 6;

function selectByWeek(articles: ContentItem[], weekIndex: number): ContentItem | undefined {
  const sorted = [...articles].sort((first, second) => (first.id < second.id ? -1 : 1));
  return sorted[weekIndex % sorted.length];
}

/** Chooses this week's "for you" article: by pregnancy week, then for a new baby, then by age band. */
export function selectFeaturedArticle(
  articles: ContentItem[],
  audience: Audience,
  today: CalendarDate,
): ContentItem | undefined {
  const suppressedTopics = listSuppressedTopics(audience);
  const candidates = articles.filter((article) => !suppressedTopics.includes(article.topic));
  const calendarWeek = Math.floor(countDaysBetween(REFERENCE_MONDAY, today) / DAYS_PER_WEEK);

  const pregnancy = findActivePregnancy(audience.pregnancies);
  if (pregnancy && !suppressedTopics.includes('pregnancy')) {
    const { weeks } = getGestationalAge(pregnancy.lmpDate, today);
    const forThisWeek = candidates.filter(
      ({ pregnancyWeeks: range }) => range && range.from <= weeks && weeks <= range.to,
    );
    return selectByWeek(forThisWeek, weeks);
  }

  const lastPregnancy = findLastEndedPregnancy(audience.pregnancies);
  const hasNewBaby =
    lastPregnancy?.endedReason === 'birth' &&
    countMonthsBetween(lastPregnancy.endedDate, today) < BABY_SUGGESTION_MONTHS;
  const forBaby = candidates.filter((article) => hasNewBaby && article.topic === 'baby');
  const forAgeBand = candidates.filter((article) => article.ageBands.includes(audience.ageBand));
  return selectByWeek(forBaby, calendarWeek) ?? selectByWeek(forAgeBand, calendarWeek);
}
