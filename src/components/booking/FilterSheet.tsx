import { BOOKING_TOPICS, CONSULTATION_MODES } from '@shared/booking';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ChoiceGroup } from '@/components/Chip';
import { FormField } from '@/components/FormField';
import { CountryField } from '@/components/ProfileChoices';
import { Sheet } from '@/components/Sheet';
import type { BookingFilter } from '@/lib/booking/slots';

const MODE_CHOICES = [...CONSULTATION_MODES, 'any'] as const;

interface FilterSheetProps {
  filter: BookingFilter;
  onApply(filter: BookingFilter): void;
  onDismiss(): void;
}

/** Edits a copy of the filter, so that several changes cost one request. */
export function FilterSheet({ filter, onApply, onDismiss }: FilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(filter);
  return (
    <Sheet onDismiss={onDismiss}>
      <AppText variant="heading" role="heading">
        {t('booking.filters.title')}
      </AppText>
      <FormField label={t('booking.filters.topic')}>
        <ChoiceGroup
          label={t('booking.filters.topic')}
          choices={BOOKING_TOPICS.map((value) => ({ value, label: t(`booking.topics.${value}`) }))}
          value={draft.topic}
          onChange={(topic) => setDraft({ ...draft, topic })}
          columnCount={2}
        />
      </FormField>
      <FormField label={t('booking.filters.mode')} hint={t('booking.filters.modeHint')}>
        <ChoiceGroup
          label={t('booking.filters.mode')}
          choices={MODE_CHOICES.map((value) => ({ value, label: t(`booking.modes.${value}`) }))}
          value={draft.mode ?? 'any'}
          onChange={(mode) => setDraft({ ...draft, mode: mode === 'any' ? undefined : mode })}
        />
      </FormField>
      <CountryField
        label={t('booking.filters.country')}
        value={draft.country}
        onChange={(country) => setDraft({ ...draft, country })}
      />
      <Button label={t('booking.filters.apply')} onPress={() => onApply(draft)} />
    </Sheet>
  );
}
