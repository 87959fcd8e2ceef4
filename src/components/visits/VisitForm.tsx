import { MAX_VISIT_NOTE_LENGTH, MAX_VISIT_PLACE_LENGTH } from '@shared/pregnancy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card, RowCard } from '@/components/Card';
import { DateField, TimeField } from '@/components/DateField';
import { ListenButton } from '@/components/ListenButton';
import { CheckboxRow, ListRow } from '@/components/ListRow';
import { TextField } from '@/components/TextField';
import { FormScreen } from '@/components/tracking/FormScreen';
import { useSettings } from '@/hooks/useRecords';
import { useVisitForm } from '@/hooks/visits/useVisitForm';
import { getChildName } from '@/lib/baby/childNames';
import type { CarePlan, Contact } from '@/lib/visits/carePlan';

function ContactDescription({ contact }: { contact: Contact }): ReactElement {
  const { t } = useTranslation();
  const description = t(`visits.contacts.${contact.name}.description`);
  return (
    <RowCard>
      <ListRow
        title={t('visits.form.description')}
        subtitle={description}
        trailing={<ListenButton isCompact text={description} />}
      />
    </RowCard>
  );
}

export function VisitForm({ plan, entryKey }: { plan: CarePlan; entryKey?: string }): ReactElement {
  const { t } = useTranslation();
  const { isTrackingEnabled, remindVisits } = useSettings('preferences');
  const form = useVisitForm(plan, entryKey);
  const { draft, contact, visit, updateDraft } = form;
  const kindName = t(`visits.kinds.${plan.scope.kind}.name`);
  const reminderHint = t(
    `visits.form.${isTrackingEnabled && remindVisits ? 'remindersOn' : 'remindersOff'}`,
  );

  return (
    <FormScreen
      overline={plan.child ? `${kindName} · ${getChildName(t, plan.child)}` : kindName}
      title={contact ? t(`visits.contacts.${contact.name}.title`) : t('visits.additional')}
      form={form}
    >
      {contact && <ContactDescription contact={contact} />}
      <Card>
        <DateField
          label={t('visits.form.date')}
          error={form.errorMessage}
          value={draft.date}
          onChange={(date) => updateDraft({ date })}
        />
        <TimeField
          label={t('visits.form.time')}
          hint={draft.done ? undefined : reminderHint}
          value={draft.time}
          onChange={(time) => updateDraft({ time })}
        />
      </Card>
      <RowCard>
        <CheckboxRow
          title={t('visits.form.done')}
          value={draft.done}
          onChange={(done) => updateDraft({ done })}
        />
      </RowCard>
      <Card>
        <TextField
          label={t('visits.form.place')}
          placeholder={t('visits.form.placePlaceholder')}
          maxLength={MAX_VISIT_PLACE_LENGTH}
          value={draft.place}
          onChangeText={(place) => updateDraft({ place })}
        />
        <TextField
          label={t('visits.form.note')}
          placeholder={t('visits.form.notePlaceholder')}
          multiline
          maxLength={MAX_VISIT_NOTE_LENGTH}
          value={draft.note}
          onChangeText={(note) => updateDraft({ note })}
        />
      </Card>
      {visit && (
        <Button
          variant="text"
          accent="danger"
          icon="trash-2"
          label={t('visits.form.delete')}
          onPress={() => form.deleteVisit(visit)}
        />
      )}
    </FormScreen>
  );
}
