import { MAX_IDENTIFIER_LENGTH } from '@shared/oneTimeCode';
import type { Country } from '@shared/profile';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { BackHeader } from '@/components/Header';
import { PhoneMessage } from '@/components/illustrations/PhoneMessage';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { TextField } from '@/components/TextField';
import { COUNTRY_DETAILS } from '@/constants/countries';
import { SPACING } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { hasErrorCode } from '@/lib/api/RequestError';

type IdentifierKind = 'phone' | 'email';

const IDENTIFIER_KINDS: IdentifierKind[] = ['phone', 'email'];

const INPUT_PROPS = {
  phone: { variant: 'code', inputMode: 'tel', autoComplete: 'tel' },
  email: { variant: 'body', inputMode: 'email', autoComplete: 'email' },
} as const;

interface IdentifierFormProps {
  title: string;
  message: string;
  notice?: string;
  country: Country;
  initialIdentifier: string;
  onSubmit(identifier: string): Promise<void>;
  onBack?(): void;
  /** Shown under the submit button. */
  footerLink?: ReactNode;
  children?: ReactNode;
}

/** Asks for a phone number or an e-mail address. The server validates and normalizes it. */
export function IdentifierForm({
  title,
  message,
  notice,
  country,
  initialIdentifier,
  onSubmit,
  onBack,
  footerLink,
  children,
}: IdentifierFormProps): ReactElement {
  const { t } = useTranslation();
  const [kind, setKind] = useState<IdentifierKind>(
    initialIdentifier.includes('@') ? 'email' : 'phone',
  );
  const [texts, setTexts] = useState({ phone: '', email: '', [kind]: initialIdentifier });
  const submission = useAction(() => onSubmit(texts[kind]), { errorDisplay: 'inline' });
  // The server reads any text without "@" as a phone number.
  const isInvalidEmail = kind === 'email' && hasErrorCode(submission.error, 'phone_invalid');
  const { callingCode, examplePhoneNumber } = COUNTRY_DETAILS[country];

  function selectKind(nextKind: IdentifierKind): void {
    setKind(nextKind);
    submission.reset();
  }

  return (
    <Screen
      header={<BackHeader title={title} onBack={onBack} />}
      footer={
        <>
          <Button
            label={t('onboarding.signIn.requestCode')}
            isLoading={submission.isPending}
            onPress={submission.run}
          />
          {footerLink}
        </>
      }
    >
      {notice ? <Notice text={notice} /> : null}
      <Card>
        <View style={styles.introduction}>
          <PhoneMessage size={84} />
          <AppText color="textSecondary">{message}</AppText>
        </View>
        <SegmentedControl
          choices={IDENTIFIER_KINDS.map((value) => ({
            value,
            label: t(`onboarding.signIn.${value}.tab`),
          }))}
          value={kind}
          onChange={selectKind}
        />
        <TextField
          key={kind}
          {...INPUT_PROPS[kind]}
          label={t(`onboarding.signIn.${kind}.label`)}
          hint={t(`onboarding.signIn.${kind}.hint`, { callingCode, examplePhoneNumber })}
          error={isInvalidEmail ? t('errors.email_invalid') : submission.errorMessage}
          autoCapitalize="none"
          maxLength={MAX_IDENTIFIER_LENGTH}
          value={texts[kind]}
          onChangeText={(text) => setTexts({ ...texts, [kind]: text })}
          onSubmitEditing={() => submission.run()}
        />
      </Card>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
