import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Padlock } from '@/components/illustrations/Padlock';
import { StatusView } from '@/components/StatusView';

/** Replaces a feature that needs an account. `message` says what the account gives her. */
export function SignInPrompt({ message }: { message: string }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Card>
      <StatusView
        illustration={Padlock}
        title={t('onboarding.signIn.required')}
        message={message}
        action={{
          label: t('onboarding.signIn.action'),
          icon: 'log-in',
          onPress: () => router.push('/sign-in'),
        }}
      />
    </Card>
  );
}
