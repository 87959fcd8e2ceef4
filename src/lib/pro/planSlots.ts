import {
  MAX_UPCOMING_SLOT_COUNT,
  type ConsultationMode,
  type SlotDurationMin,
} from '@shared/booking';
import { SLOT_HORIZON_DAYS } from '@shared/bookingTimes';
import { addMilliseconds, MINUTE_MS } from '@shared/time';

import {
  addDays,
  countDaysBetween,
  getLocalDate,
  getLocalInstant,
  getWeekStart,
  listDates,
  type CalendarDate,
} from '../dates';

export interface SlotDraft {
  kind: 'single' | 'repeated';
  firstDate: CalendarDate;
  /** `HH:mm` in the device's time zone, like `endTime`. */
  startTime: string;
  durationMin: SlotDurationMin;
  mode: ConsultationMode;
  // Only for a repeated range.
  lastDate: CalendarDate;
  endTime: string;
  /** 0 is Monday. */
  weekdays: number[];
}

interface SlotDraftError {
  field: keyof SlotDraft;
  code:
    | 'pastDate'
    | 'pastTime'
    | 'tooFarAhead'
    | 'noWeekday'
    | 'rangeTooShort'
    | 'lastBeforeFirst'
    | 'noSlot'
    | 'tooManySlots';
}

/** `starts` is empty exactly when there is an `error`. */
interface SlotPlan {
  starts: Date[];
  error?: SlotDraftError;
}

function rejectDraft(field: SlotDraftError['field'], code: SlotDraftError['code']): SlotPlan {
  return { starts: [], error: { field, code } };
}

function isBeyondHorizon(date: CalendarDate, now: Date): boolean {
  return date >= addDays(getLocalDate(now), SLOT_HORIZON_DAYS);
}

/** The slots that fit whole between the draft's two times on `date`. */
function listDayStarts(date: CalendarDate, { startTime, endTime, durationMin }: SlotDraft): Date[] {
  const firstStart = getLocalInstant(date, startTime);
  const rangeMs = getLocalInstant(date, endTime).getTime() - firstStart.getTime();
  const durationMs = durationMin * MINUTE_MS;
  const slotCount = Math.max(0, Math.floor(rangeMs / durationMs));
  return Array.from({ length: slotCount }, (_, index) =>
    addMilliseconds(firstStart, index * durationMs),
  );
}

function planRepeatedSlots(draft: SlotDraft, now: Date): SlotPlan {
  const { firstDate, lastDate, weekdays } = draft;
  if (weekdays.length === 0) {
    return rejectDraft('weekdays', 'noWeekday');
  }
  if (listDayStarts(firstDate, draft).length === 0) {
    return rejectDraft('endTime', 'rangeTooShort');
  }
  if (lastDate < firstDate) {
    return rejectDraft('lastDate', 'lastBeforeFirst');
  }
  if (isBeyondHorizon(lastDate, now)) {
    return rejectDraft('lastDate', 'tooFarAhead');
  }

  const starts = listDates(firstDate, countDaysBetween(firstDate, lastDate) + 1)
    .filter((date) => weekdays.includes(countDaysBetween(getWeekStart(date), date)))
    .flatMap((date) => listDayStarts(date, draft))
    .filter((start) => start > now);
  if (starts.length === 0) {
    return rejectDraft('lastDate', 'noSlot');
  }
  return starts.length > MAX_UPCOMING_SLOT_COUNT
    ? rejectDraft('lastDate', 'tooManySlots')
    : { starts };
}

/** Expands the slot editor's answers into start times, or names the first invalid field. */
export function planSlots(draft: SlotDraft, now: Date): SlotPlan {
  if (draft.firstDate < getLocalDate(now)) {
    return rejectDraft('firstDate', 'pastDate');
  }
  if (isBeyondHorizon(draft.firstDate, now)) {
    return rejectDraft('firstDate', 'tooFarAhead');
  }
  if (draft.kind === 'repeated') {
    return planRepeatedSlots(draft, now);
  }
  const start = getLocalInstant(draft.firstDate, draft.startTime);
  return start > now ? { starts: [start] } : rejectDraft('startTime', 'pastTime');
}
