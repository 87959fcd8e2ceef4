import { CODE_LENGTH } from '@shared/oneTimeCode';
import { SECOND_MS } from '@shared/time';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { PhoneMessage } from '@/components/illustrations/PhoneMessage';
import { StepHeader } from '@/components/privacy/StepHeader';
import { Screen } from '@/components/Screen';
import { StatusView } from '@/components/StatusView';
import { TextField } from '@/components/TextField';
import { SPACING } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useNow } from '@/hooks/useNow';
import { formatIdentifier } from '@/lib/privacy/formatIdentifier';
import { useServices } from '@/providers/RuntimeProvider';

const RESEND_DELAY_SECONDS = 45;

function ResendButton({ onResend }: { onResend(): Promise<void> }): ReactElement {
  const { t } = useTranslation();
  const { system } = useServices();
  const now = useNow(SECOND_MS);
  const [sentAt, setSentAt] = useState(now);
  const resend = useAction(async () => {
    await onResend();
    setSentAt(now);
    system.showSnackbar({ text: t('onboarding.code.resent') });
  });

  const seconds = RESEND_DELAY_SECONDS - Math.abs(now.getTime() - sentAt.getTime()) / SECOND_MS;
  if (seconds > 0) {
    return (
      <AppText color="textSecondary" isCentered style={styles.countdown}>
        {t('onboarding.code.resendIn', { seconds })}
      </AppText>
    );
  }
  return (
    <Button
      variant="text"
      icon="refresh-cw"
      label={t('onboarding.code.resend')}
      isLoading={resend.isPending}
      onPress={resend.run}
    />
  );
}

interface CodeFormProps {
  /** The phone number or e-mail address that received the code. */
  identifier: string;
  onSubmit(code: string): Promise<void>;
  onResend(): Promise<void>;
  onBack(): void;
}

/** Asks for a one-time code, and submits it as soon as it is complete. */
export function CodeForm({ identifier, onSubmit, onResend, onBack }: CodeFormProps): ReactElement {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const submission = useAction(onSubmit, { errorDisplay: 'inline' });

  function changeCode(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    setCode(digits);
    if (digits.length === CODE_LENGTH && digits !== code) {
      submission.run(digits);
    }
  }

  return (
    <Screen
      header={<StepHeader title={t('onboarding.code.header')} onBack={onBack} />}
      footer={
        <Button
          label={t('onboarding.code.submit')}
          isDisabled={code.length < CODE_LENGTH}
          isLoading={submission.isPending}
          onPress={() => submission.run(code)}
        />
      }
    >
      <StatusView
        illustration={PhoneMessage}
        title={t('onboarding.code.title')}
        message={t('onboarding.code.message', { identifier: formatIdentifier(identifier) })}
      />
      <TextField
        variant="code"
        label={t('onboarding.code.label')}
        error={submission.errorMessage}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        value={code}
        onChangeText={changeCode}
        style={styles.input}
      />
      <ResendButton onResend={onResend} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: { fontSize: 28, lineHeight: 34, letterSpacing: SPACING.sm, textAlign: 'center' },
  countdown: { paddingVertical: SPACING.md },
});
