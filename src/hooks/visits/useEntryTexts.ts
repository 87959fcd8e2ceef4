import { useTranslation } from 'react-i18next';

import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useToday } from '@/hooks/useNow';
import { capitalizeFirstLetter } from '@/lib/dateFormatter';
import { countDaysBetween, countMonthsBetween } from '@/lib/dates';
import type { TimelineEntry } from '@/lib/visits/timeline';
import type { VisitKind } from '@/lib/visits/visit';

/** A date further than this from today is ambiguous without its year. */
const MAX_MONTHS_WITHOUT_YEAR = 5;

interface EntryTexts {
  /** The name and the status: "Visite 3 · dans 11 jours". */
  title: string;
  dateText: string;
}

export function useEntryTexts(entry: TimelineEntry, kind: VisitKind): EntryTexts {
  const { t } = useTranslation();
  const { formatDay, formatFullDate, formatWeekdayDate, formatTime } = useDateFormatter();
  const today = useToday();
  const { status, date, contact, visit } = entry;
  const isDistant = Math.abs(countMonthsBetween(today, date)) > MAX_MONTHS_WITHOUT_YEAR;
  const dayText = isDistant ? formatFullDate(date) : formatDay(date);

  function getStatusText(): string | null {
    const dayCount = countDaysBetween(today, date);
    switch (status) {
      case 'elapsed':
        return null;
      case 'upcoming':
        return t(`visits.kinds.${kind}.upcoming`);
      case 'planned':
        return dayCount === 0
          ? t('visits.status.today')
          : t('visits.status.planned', { count: dayCount });
      default:
        return t(`visits.status.${status}`);
    }
  }

  function getDateText(): string {
    if (visit?.done) {
      return dayText;
    }
    if (visit) {
      const day = isDistant ? dayText : formatWeekdayDate(date);
      return t('visits.dates.planned', { day, time: formatTime(visit.dateTime) });
    }
    if (status !== 'due') {
      return t('visits.dates.target', { day: dayText });
    }
    return today < date ? t('visits.dates.deadline', { day: dayText }) : t('visits.dates.due');
  }

  const name = contact ? t(`visits.contacts.${contact.name}.title`) : t('visits.additional');
  const statusText = getStatusText();
  return {
    title: statusText ? `${name} · ${statusText}` : name,
    dateText: capitalizeFirstLetter(getDateText()),
  };
}
