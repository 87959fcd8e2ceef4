import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDraftForm, type DraftForm } from '@/hooks/tracking/useDraftForm';
import { useToday } from '@/hooks/useNow';
import { useProfile } from '@/hooks/useProfile';
import { useRecordSnapshot } from '@/hooks/useRecords';
import { findPregnancyToEnd, planBirthSaving, validateBirthDate } from '@/lib/baby/birthEntry';
import { findBirth, type Birth, type Child } from '@/lib/baby/births';
import { planChildDeletion, resizeBabyDrafts, type BirthDetails } from '@/lib/baby/childChanges';
import type { CalendarDate } from '@/lib/dates';
import { useAccount } from '@/providers/AccountProvider';
import { useServices } from '@/providers/RuntimeProvider';

type BirthDraft = Omit<BirthDetails, 'birthDate'> & { birthDate: CalendarDate | null };

interface BirthForm extends DraftForm<BirthDraft> {
  /** The birth as it was when the form opened, unless she is adding one. */
  birth: Birth | undefined;
  /** Saving the draft would end the active pregnancy. */
  endsPregnancy: boolean;
  deleteChild(birth: Birth, child: Child): void;
}

export function useBirthForm(editedBirthId = ''): BirthForm {
  const { t } = useTranslation();
  const { crypto } = useServices();
  const { records } = useAccount();
  const { country } = useProfile();
  const today = useToday();
  const snapshot = useRecordSnapshot();
  const [birth] = useState(() => findBirth(snapshot, editedBirthId));
  const [birthId] = useState(() => birth?.id ?? crypto.generateUuid());

  const form = useDraftForm<BirthDraft>({
    createDraft: () => ({
      birthDate: birth?.date ?? null,
      country: birth?.children[0]?.country ?? country,
      babies:
        birth?.children.map(({ id, birthOrder, name }) => ({ id, birthOrder, name: name ?? '' })) ??
        resizeBabyDrafts([], 1),
    }),
    validateDraft({ birthDate }) {
      const error = birthDate
        ? validateBirthDate(snapshot, { birthId, birthDate }, today)
        : 'missing';
      return error && t(`baby.form.errors.${error}`);
    },
    saveDraft({ birthDate, ...details }) {
      if (!birthDate) {
        throw new Error('birthDate is null, expected a validated date');
      }
      return records.applyChanges(
        planBirthSaving(records.getState(), birthId, { ...details, birthDate }),
      );
    },
  });
  const { birthDate } = form.draft;

  return {
    ...form,
    birth,
    endsPregnancy: Boolean(birthDate && findPregnancyToEnd(snapshot, { birthId, birthDate })),
    deleteChild: (childBirth, child) =>
      form.completion.run(() =>
        records.applyChanges(planChildDeletion(records.getState(), childBirth, [child])),
      ),
  };
}
