import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { FieldError } from '@/components/FormField';
import { UrgentHelpLink } from '@/components/urgentHelp/UrgentHelpButton';

const STEP_COUNT = 3;

interface WelcomeFooterProps {
  stepNumber: number;
  label?: string;
  /** Shown here because the choices can be below the fold on a small phone. */
  error?: string;
  onContinue(): void;
}

export function WelcomeFooter({
  stepNumber,
  label,
  error,
  onContinue,
}: WelcomeFooterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {error ? (
        <FieldError message={error} />
      ) : (
        <AppText variant="secondary" isCentered>
          {t('onboarding.step', { stepNumber, stepCount: STEP_COUNT })}
        </AppText>
      )}
      <Button label={label ?? t('common.continue')} onPress={onContinue} />
      <UrgentHelpLink />
    </>
  );
}
