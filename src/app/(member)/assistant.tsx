import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AssistantChat } from '@/components/assistant/AssistantChat';
import { BackHeader } from '@/components/Header';
import { SignInPrompt } from '@/components/onboarding/SignInPrompt';
import { Screen } from '@/components/Screen';
import { UrgentHelpButton } from '@/components/urgentHelp/UrgentHelpButton';
import { useAccount } from '@/providers/AccountProvider';

export default function AssistantScreen(): ReactElement {
  const { t } = useTranslation();
  const { isGuest } = useAccount();

  if (isGuest) {
    return (
      <Screen header={<BackHeader title={t('assistant.title')} actions={<UrgentHelpButton />} />}>
        <SignInPrompt message={t('assistant.signIn')} />
      </Screen>
    );
  }
  return <AssistantChat />;
}
