import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { FieldError } from '@/components/FormField';
import { Broom } from '@/components/illustrations/privacy/Broom';
import { LostKey } from '@/components/illustrations/privacy/LostKey';
import { FactList } from '@/components/privacy/FactList';
import { StepHeader } from '@/components/privacy/StepHeader';
import { Screen } from '@/components/Screen';
import { StatusView } from '@/components/StatusView';
import { useAction } from '@/hooks/useAction';
import { useDateFormatter } from '@/hooks/useDateFormatter';

interface AccountResetQuestionProps {
  onConfirm(): Promise<void>;
  onBack(): void;
}

export function AccountResetQuestion({
  onConfirm,
  onBack,
}: AccountResetQuestionProps): ReactElement {
  const { t } = useTranslation();
  const texts = t('onboarding.reset.facts', { returnObjects: true });
  const reset = useAction(onConfirm, { errorDisplay: 'inline' });
  return (
    <Screen
      header={<StepHeader title={t('onboarding.reset.header')} onBack={onBack} />}
      footer={
        <>
          {reset.errorMessage ? <FieldError message={reset.errorMessage} /> : null}
          <Button
            accent="danger"
            label={t('onboarding.reset.confirm')}
            isLoading={reset.isPending}
            onPress={reset.run}
          />
        </>
      }
    >
      <StatusView
        illustration={LostKey}
        title={t('onboarding.reset.title')}
        message={t('onboarding.reset.message')}
      />
      <FactList
        facts={[
          { icon: 'trash-2', accent: 'danger', ...texts.loss },
          { icon: 'key', ...texts.cancellation },
        ]}
      />
    </Screen>
  );
}

interface AccountResetResultProps {
  deletionScheduledFor: string;
  onClose(): void;
}

export function AccountResetResult({
  deletionScheduledFor,
  onClose,
}: AccountResetResultProps): ReactElement {
  const { t } = useTranslation();
  const texts = t('onboarding.reset.facts', { returnObjects: true });
  const date = useDateFormatter().formatFullDate(deletionScheduledFor);
  return (
    <Screen
      header={<StepHeader title={t('onboarding.reset.header')} onBack={onClose} />}
      footer={<Button label={t('common.understood')} onPress={onClose} />}
    >
      <StatusView
        illustration={Broom}
        title={t('onboarding.reset.scheduled.title', { date })}
        message={t('onboarding.reset.scheduled.message')}
      />
      <FactList
        facts={[
          { icon: 'smartphone', ...texts.meanwhile },
          { icon: 'key', ...texts.cancellation },
        ]}
      />
    </Screen>
  );
}
