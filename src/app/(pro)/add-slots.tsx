import { CONSULTATION_MODES, SLOT_DURATIONS_MIN } from '@shared/booking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MODE_ICONS } from '@/components/booking/appearance';
import { Button } from '@/components/Button';
import { ChoiceGroup } from '@/components/Chip';
import { DiscardGuard } from '@/components/DiscardGuard';
import { FormField } from '@/components/FormField';
import { BackHeader } from '@/components/Header';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { SlotScheduleFields } from '@/components/pro/SlotScheduleFields';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useSlotForm } from '@/hooks/pro/useSlotForm';

const KINDS = ['single', 'repeated'] as const;

export default function AddSlotsScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useSlotForm();
  const { draft, slotCount, publication, updateDraft } = form;
  return (
    <Screen
      header={<BackHeader title={t('pro.slotForm.title')} />}
      footer={
        <>
          {publication.errorMessage ? (
            <Notice accent="danger" icon="alert-circle" text={publication.errorMessage} />
          ) : null}
          <Button
            label={
              slotCount > 0
                ? t('pro.slotForm.submitCount', { count: slotCount })
                : t('pro.slotForm.submit')
            }
            isLoading={publication.isPending}
            onPress={publication.run}
          />
        </>
      }
    >
      <SegmentedControl
        choices={KINDS.map((value) => ({ value, label: t(`pro.slotForm.kinds.${value}`) }))}
        value={draft.kind}
        onChange={(kind) => updateDraft({ kind })}
      />
      <SlotScheduleFields form={form} />
      <FormField label={t('pro.slotForm.duration')}>
        <ChoiceGroup
          label={t('pro.slotForm.duration')}
          choices={SLOT_DURATIONS_MIN.map((value) => ({
            value,
            label: t('booking.minutes', { minutes: value }),
          }))}
          value={draft.durationMin}
          onChange={(durationMin) => updateDraft({ durationMin })}
          columnCount={2}
        />
      </FormField>
      <FormField label={t('pro.slotForm.mode')}>
        <ChoiceGroup
          label={t('pro.slotForm.mode')}
          choices={CONSULTATION_MODES.map((value) => ({
            value,
            label: t(`booking.modes.${value}`),
            leading: <Icon name={MODE_ICONS[value]} size={18} color="primary" />,
          }))}
          value={draft.mode}
          onChange={(mode) => updateDraft({ mode })}
          columnCount={2}
        />
      </FormField>
      <DiscardGuard hasChanges={form.hasChanges} isFinished={form.isPublished} />
    </Screen>
  );
}
