import type { BloodGroup } from '@shared/pregnancy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCardSummary } from '@/hooks/card/useCardSummary';
import { useDraftForm, type DraftForm } from '@/hooks/tracking/useDraftForm';
import { useToday } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useRecords';
import { createHealthProfileChange } from '@/lib/card/bloodGroupChanges';
import type { CalendarDate } from '@/lib/dates';
import { getDueDate, validateLmpDate } from '@/lib/pregnancy/pregnancyDates';
import { findActivePregnancy, type Pregnancy } from '@/lib/pregnancy/pregnancyState';
import type { RecordChange } from '@/lib/sync/records';
import { useAccount } from '@/providers/AccountProvider';
import { useServices } from '@/providers/RuntimeProvider';

export const DATE_SOURCES = ['lmpDate', 'dueDate'] as const;

export interface PregnancyDraft {
  /** The date that she enters. The other one is derived from it. */
  dateSource: (typeof DATE_SOURCES)[number];
  lmpDate: CalendarDate | null;
  bloodGroup: BloodGroup | null;
}

interface PregnancyForm extends DraftForm<PregnancyDraft> {
  /** The stored pregnancy, unless she is starting one. */
  pregnancy: Pregnancy | undefined;
}

/** Edits the active pregnancy when there is one, so a device never starts a second. */
export function usePregnancyForm(): PregnancyForm {
  const { t } = useTranslation();
  const { crypto } = useServices();
  const { records } = useAccount();
  const storedBloodGroup = useCardSummary().bloodGroup;
  const today = useToday();
  const pregnancies = useRecords('pregnancy');
  const [pregnancyId] = useState(() => findActivePregnancy(pregnancies)?.id);
  const pregnancy = pregnancies.find(({ id }) => id === pregnancyId);

  const form = useDraftForm<PregnancyDraft>({
    createDraft: () => ({
      dateSource: 'lmpDate',
      lmpDate: pregnancy?.lmpDate ?? null,
      bloodGroup: storedBloodGroup,
    }),
    validateDraft({ dateSource, lmpDate }) {
      if (!lmpDate) {
        return t('pregnancy.form.missingDate');
      }
      const error = lmpDate === pregnancy?.lmpDate ? null : validateLmpDate(lmpDate, today);
      return error && t(`pregnancy.form.${dateSource}.${error}`);
    },
    saveDraft({ lmpDate, bloodGroup }) {
      if (!lmpDate) {
        throw new Error('lmpDate is null, expected a validated date');
      }
      const changes: RecordChange[] = [
        {
          type: 'pregnancy',
          id: pregnancy?.id ?? crypto.generateUuid(),
          data: {
            ...(pregnancy ?? { status: 'active', endedReason: null, endedDate: null }),
            lmpDate,
            dueDate: getDueDate(lmpDate),
            bloodGroup,
          },
        },
      ];
      // An unchanged value must not overwrite one that another device has not synced here yet.
      if (bloodGroup !== storedBloodGroup) {
        changes.push(createHealthProfileChange(bloodGroup));
      }
      return records.applyChanges(changes);
    },
  });
  return { ...form, pregnancy };
}
