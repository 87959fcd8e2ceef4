import type { ContraceptiveMethod } from '@shared/contraception';
import { useTranslation } from 'react-i18next';

import { useDraftForm, type DraftForm } from '@/hooks/tracking/useDraftForm';
import { useToday } from '@/hooks/useNow';
import { useRecordSnapshot } from '@/hooks/useRecords';
import { DEFAULT_DAILY_TIME, findDailySchedule } from '@/lib/contraception/dailySchedule';
import { findCurrentContraception } from '@/lib/contraception/methods';
import {
  planMethodChange,
  validateRenewalDate,
  type MethodDraft,
} from '@/lib/contraception/planMethodChange';
import { useAccount } from '@/providers/AccountProvider';

interface MethodForm extends DraftForm<MethodDraft> {
  /** Drops the renewal date, which belongs to the previously selected method. */
  selectMethod(method: ContraceptiveMethod): void;
}

export function useMethodForm(): MethodForm {
  const { t } = useTranslation();
  const { records } = useAccount();
  const today = useToday();
  const snapshot = useRecordSnapshot();
  const current = findCurrentContraception(snapshot);

  const form = useDraftForm<MethodDraft>({
    createDraft: () => ({
      method: current?.method ?? 'pill',
      renewalDate: current?.renewalDate ?? null,
      time: findDailySchedule(snapshot)?.time ?? DEFAULT_DAILY_TIME,
    }),
    validateDraft(draft) {
      const error = validateRenewalDate(draft, today);
      return error && t(`contraception.form.errors.${error}`);
    },
    saveDraft: (draft) => records.applyChanges(planMethodChange(draft, today)),
  });

  return {
    ...form,
    selectMethod(method) {
      if (method !== form.draft.method) {
        form.updateDraft({
          method,
          renewalDate: method === current?.method ? current.renewalDate : null,
        });
      }
    },
  };
}
