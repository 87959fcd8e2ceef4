import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader } from '@/components/Header';
import { CodeForm } from '@/components/onboarding/CodeForm';
import { IdentifierForm } from '@/components/onboarding/IdentifierForm';
import { PinGate } from '@/components/privacy/PinGate';
import { useGoBack } from '@/hooks/useGoBack';
import { useProfile } from '@/hooks/useProfile';
import { readData } from '@/lib/api/client';
import { useAccount } from '@/providers/AccountProvider';
import { useServices } from '@/providers/RuntimeProvider';
import { storeServerProfile } from '@/stores/profileStore';

function IdentifierChange({ pin }: { pin: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { system } = useServices();
  const { api, values } = useAccount();
  const { country, language } = useProfile();
  const [identifier, setIdentifier] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  async function requestCode(text: string): Promise<void> {
    const body = { identifier: text, country, language };
    setIdentifier((await readData(api.POST('/auth/request-code', { body }))).identifier);
    setIsCodeSent(true);
  }

  async function submitCode(code: string): Promise<void> {
    const body = { identifier, country, code, pin };
    await storeServerProfile(values, await readData(api.PUT('/me/identifier', { body })));
    system.showSnackbar({ text: t('settings.identifier.changed') });
    goBack();
  }

  if (isCodeSent) {
    return (
      <CodeForm
        identifier={identifier}
        onSubmit={submitCode}
        onResend={() => requestCode(identifier)}
        onBack={() => setIsCodeSent(false)}
      />
    );
  }
  return (
    <IdentifierForm
      title={t('settings.identifier.title')}
      message={t('settings.identifier.message')}
      country={country}
      initialIdentifier={identifier}
      onSubmit={requestCode}
    />
  );
}

export default function IdentifierScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <PinGate header={<BackHeader title={t('settings.identifier.title')} />}>
      {(pin) => <IdentifierChange pin={pin} />}
    </PinGate>
  );
}
