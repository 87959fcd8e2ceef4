import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberCard } from '@/components/card/MemberCard';
import { BackHeader } from '@/components/Header';
import { SignInPrompt } from '@/components/onboarding/SignInPrompt';
import { Screen } from '@/components/Screen';
import { useAccount } from '@/providers/AccountProvider';

export default function CardScreen(): ReactElement {
  const { t } = useTranslation();
  const { isGuest } = useAccount();
  return (
    <Screen header={<BackHeader title={t('card.title')} />}>
      {isGuest ? <SignInPrompt message={t('card.signIn')} /> : <MemberCard />}
    </Screen>
  );
}
