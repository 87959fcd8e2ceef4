import { MAX_UPCOMING_SLOT_COUNT } from '@shared/booking';
import { SLOT_HORIZON_DAYS } from '@shared/bookingTimes';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction, type Action } from '@/hooks/useAction';
import { useServerNow } from '@/hooks/useNow';
import { readData } from '@/lib/api/client';
import { addDays, DAYS_PER_WEEK, getLocalDate } from '@/lib/dates';
import { planSlots, type SlotDraft } from '@/lib/pro/planSlots';
import { useAccount } from '@/providers/AccountProvider';
import { useServices } from '@/providers/RuntimeProvider';

import { invalidateProQueries } from './useProQueries';

export interface SlotForm {
  draft: SlotDraft;
  slotCount: number;
  hasChanges: boolean;
  isPublished: boolean;
  updateDraft(changes: Partial<SlotDraft>): void;
  getFieldError(field: keyof SlotDraft): string | undefined;
  publication: Action;
}

function createInitialDraft(now: Date): SlotDraft {
  const today = getLocalDate(now);
  return {
    kind: 'single',
    firstDate: addDays(today, 1),
    lastDate: addDays(today, 2 * DAYS_PER_WEEK),
    startTime: '09:00',
    endTime: '12:00',
    weekdays: [0, 1, 2, 3, 4],
    durationMin: 30,
    mode: 'chat',
  };
}

export function useSlotForm(): SlotForm {
  const { t } = useTranslation();
  const account = useAccount();
  const { system } = useServices();
  const now = useServerNow();
  const [initialDraft] = useState(() => createInitialDraft(now));
  const [draft, setDraft] = useState(initialDraft);
  const [isPublished, setIsPublished] = useState(false);
  const { starts, error } = useMemo(() => planSlots(draft, now), [draft, now]);

  const publication = useAction(
    async () => {
      if (error) {
        system.showSnackbar({ text: t('common.checkForm') });
        return;
      }
      const { durationMin, mode } = draft;
      const body = { starts: starts.map((start) => start.toISOString()), durationMin, mode };
      const { publishedCount, skippedCount } = await readData(account.api.POST('/slots', { body }));
      await invalidateProQueries(account);

      const sentences = [t('pro.slotForm.published', { count: publishedCount })];
      if (skippedCount > 0) {
        sentences.push(t('pro.slotForm.skipped', { count: skippedCount }));
      }
      system.showSnackbar({ text: sentences.join(' ') });
      setIsPublished(true);
    },
    { errorDisplay: 'inline' },
  );

  return {
    draft,
    slotCount: starts.length,
    hasChanges: draft !== initialDraft,
    isPublished,
    publication,
    updateDraft(changes) {
      if (publication.error) {
        publication.reset();
      }
      setDraft({ ...draft, ...changes });
    },
    getFieldError(field) {
      const limits = { dayCount: SLOT_HORIZON_DAYS, maxCount: MAX_UPCOMING_SLOT_COUNT };
      return error?.field === field ? t(`pro.slotForm.errors.${error.code}`, limits) : undefined;
    },
  };
}
