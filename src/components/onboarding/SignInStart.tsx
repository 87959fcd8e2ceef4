import type { Country } from '@shared/profile';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { RowCard } from '@/components/Card';
import { IconCircle } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { UrgentHelpLink } from '@/components/urgentHelp/UrgentHelpButton';
import { useAction } from '@/hooks/useAction';
import { useDeviceState } from '@/hooks/useDeviceState';
import { hasLocalAccount } from '@/lib/privacy/localAccounts';
import { useRuntime } from '@/providers/RuntimeProvider';
import { GUEST_ACCOUNT_ID } from '@/stores/account';
import { isSessionExpired } from '@/stores/sessionStore';

import { IdentifierForm } from './IdentifierForm';

interface SignInStartProps {
  country: Country;
  initialIdentifier: string;
  onSubmit(identifier: string): Promise<void>;
  onContinueAsGuest(): Promise<void>;
}

/** The first step of Sign-in, with the ways to use the app that need no code. */
export function SignInStart({ onContinueAsGuest, ...form }: SignInStartProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const session = useStore(useRuntime().session);
  const { localAccounts } = useDeviceState();
  const guestStart = useAction(onContinueAsGuest);
  const isSignedOut = session.status === 'signedOut';
  // A phone has one guest. A second person would open the first one's records, or her lock.
  const hasGuest = hasLocalAccount(localAccounts, GUEST_ACCOUNT_ID);

  return (
    <IdentifierForm
      {...form}
      title={t('onboarding.signIn.header')}
      message={t('onboarding.signIn.message')}
      notice={isSessionExpired(session) ? t('onboarding.signIn.expired') : undefined}
      footerLink={<UrgentHelpLink />}
      onBack={() => (router.canGoBack() ? router.back() : router.replace('/welcome'))}
    >
      {isSignedOut && (
        <RowCard>
          {!hasGuest && (
            <ListRow
              leading={<IconCircle name="smartphone" />}
              title={t('onboarding.signIn.guest')}
              subtitle={t('onboarding.signIn.guestHint')}
              onPress={guestStart.run}
            />
          )}
          {localAccounts.length > 0 && (
            <ListRow
              leading={<IconCircle name="users" />}
              title={t('onboarding.accounts.open')}
              subtitle={t('onboarding.accounts.openHint')}
              onPress={() => router.dismissTo('/accounts')}
            />
          )}
        </RowCard>
      )}
      {isSignedOut && hasGuest && (
        <Notice icon="smartphone" text={t('onboarding.signIn.guestExists')} />
      )}
    </IdentifierForm>
  );
}
