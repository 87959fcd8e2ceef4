import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { DiscardGuard } from '@/components/DiscardGuard';
import { FieldError } from '@/components/FormField';
import { BackHeader } from '@/components/Header';
import { Screen } from '@/components/Screen';
import type { Accent } from '@/constants/theme';
import type { FormState } from '@/hooks/tracking/useDraftForm';

interface FormScreenProps {
  title: string;
  overline?: string;
  accent?: Accent;
  form: FormState;
  children: ReactNode;
}

/** A form with its save button. It closes when `form` finishes, and asks before discarding changes. */
export function FormScreen({
  title,
  overline,
  accent,
  form,
  children,
}: FormScreenProps): ReactElement {
  const { t } = useTranslation();
  const footer = (
    <>
      {form.errorMessage ? <FieldError message={t('common.checkForm')} /> : null}
      <Button
        accent={accent}
        icon="check"
        label={t('common.save')}
        isLoading={form.completion.isPending}
        isDisabled={form.isFinished}
        onPress={form.submitDraft}
      />
    </>
  );
  return (
    <Screen header={<BackHeader title={title} overline={overline} />} footer={footer}>
      {children}
      <DiscardGuard hasChanges={form.hasChanges} isFinished={form.isFinished} />
    </Screen>
  );
}
