import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberTabHeader } from '@/components/MemberTabHeader';
import { SignInPrompt } from '@/components/onboarding/SignInPrompt';
import { Screen } from '@/components/Screen';
import { SettingsMenu } from '@/components/settings/SettingsMenu';
import { useAccount } from '@/providers/AccountProvider';

export default function MeScreen(): ReactElement {
  const { t } = useTranslation();
  const { isGuest } = useAccount();
  return (
    <Screen header={<MemberTabHeader title={t('common.tabs.me')} />}>
      {isGuest && <SignInPrompt message={t('onboarding.signIn.message')} />}
      <SettingsMenu />
    </Screen>
  );
}
