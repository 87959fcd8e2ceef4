import type { AgeBand } from '@shared/profile';

import { addDays, type CalendarDate } from '@/lib/dates';
import {
  findActivePregnancy,
  findLastEndedPregnancy,
  hasRecentLoss,
  type Pregnancy,
} from '@/lib/pregnancy/pregnancyState';
import type { assistant } from '@/locales/fr/assistant';

export type Suggestion = keyof typeof assistant.suggestions;

/** How long after a pregnancy the suggestions still refer to it. */
const RECENT_DAY_COUNT = 180;

const SUGGESTIONS_BY_AGE_BAND: Record<AgeBand, Suggestion[]> = {
  '<15': ['firstPeriod', 'puberty', 'periodPain', 'consent'],
  '15-19': ['periodPain', 'latePeriod', 'condom', 'consent'],
  '20-24': ['contraception', 'latePeriod', 'emergencyContraception', 'infection'],
  '25+': ['contraception', 'fertileDays', 'infection', 'cervicalCancer'],
};

export function listSuggestions(
  ageBand: AgeBand,
  pregnancies: readonly Pregnancy[],
  today: CalendarDate,
): Suggestion[] {
  if (findActivePregnancy(pregnancies)) {
    return ['pregnancyFood', 'prenatalVisits', 'nausea', 'malaria'];
  }
  const lastPregnancy = findLastEndedPregnancy(pregnancies);
  const isRecent = lastPregnancy && addDays(lastPregnancy.endedDate, RECENT_DAY_COUNT) >= today;
  if (isRecent && hasRecentLoss(pregnancies)) {
    return ['grief', 'help', 'contraception'];
  }
  if (isRecent && lastPregnancy.endedReason === 'birth') {
    return ['breastfeeding', 'cordCare', 'vaccines', 'lowMood'];
  }
  return SUGGESTIONS_BY_AGE_BAND[ageBand];
}
