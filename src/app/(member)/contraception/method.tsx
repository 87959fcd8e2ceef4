import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { MethodGrid } from '@/components/contraception/MethodGrid';
import { DateField, TimeField } from '@/components/DateField';
import { DiscardGuard } from '@/components/DiscardGuard';
import { BackHeader } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { useAction } from '@/hooks/useAction';
import { useToday } from '@/hooks/useNow';
import { DEFAULT_DAILY_TIME, findDailySchedule } from '@/lib/contraception/dailySchedule';
import { findCurrentContraception, METHOD_TRAITS } from '@/lib/contraception/methods';
import {
  planMethodChange,
  validateRenewalDate,
  type MethodDraft,
} from '@/lib/contraception/planMethodChange';
import type { RecordSnapshot } from '@/lib/sync/records';
import { useAccount } from '@/providers/AccountProvider';

function createDraft(records: RecordSnapshot): MethodDraft {
  const { method = 'pill', renewalDate = null } = findCurrentContraception(records) ?? {};
  return { method, renewalDate, time: findDailySchedule(records)?.time ?? DEFAULT_DAILY_TIME };
}

export default function MethodScreen(): ReactElement {
  const { t } = useTranslation();
  const { records } = useAccount();
  const today = useToday();
  const [initialDraft] = useState(() => createDraft(records.getState()));
  const [draft, setDraft] = useState(initialDraft);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isFinished, setIsFinished] = useState(false);
  const { followUp } = METHOD_TRAITS[draft.method];
  const error = validateRenewalDate(draft, today);

  const saving = useAction(async () => {
    setHasSubmitted(true);
    if (!error) {
      await records.applyChanges(planMethodChange(draft, today));
      setIsFinished(true);
    }
  });

  return (
    <Screen
      header={<BackHeader title={t('contraception.form.title')} />}
      footer={
        <Button
          icon="check"
          label={t('common.save')}
          isLoading={saving.isPending}
          onPress={saving.run}
        />
      }
    >
      <MethodGrid value={draft.method} onChange={(method) => setDraft({ ...draft, method })} />
      <Card>
        {followUp === 'daily' && (
          <TimeField
            label={t('contraception.daily.time')}
            hint={t('contraception.daily.timeHint')}
            value={draft.time}
            onChange={(time) => setDraft({ ...draft, time })}
          />
        )}
        {followUp === 'renewal' && (
          <DateField
            label={t('contraception.form.renewalDate')}
            hint={t('contraception.form.renewalHint')}
            error={hasSubmitted && error ? t(`contraception.form.errors.${error}`) : undefined}
            value={draft.renewalDate}
            onChange={(renewalDate) => setDraft({ ...draft, renewalDate })}
          />
        )}
        {followUp === 'none' && (
          <AppText>{t(`contraception.methods.${draft.method}.advice`)}</AppText>
        )}
      </Card>
      <DiscardGuard hasChanges={draft !== initialDraft} isFinished={isFinished} />
    </Screen>
  );
}
