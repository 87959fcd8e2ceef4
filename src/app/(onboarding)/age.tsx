import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader } from '@/components/Header';
import { Seedlings } from '@/components/illustrations/Seedlings';
import { WelcomeFooter } from '@/components/onboarding/WelcomeFooter';
import { AgeBandField } from '@/components/ProfileChoices';
import { Screen } from '@/components/Screen';
import { StatusView } from '@/components/StatusView';
import { useAction } from '@/hooks/useAction';
import { useDeviceState } from '@/hooks/useDeviceState';
import { useRuntime } from '@/providers/RuntimeProvider';

export default function AgeScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { ageBand } = useDeviceState();
  const update = useAction(useRuntime().device.updateState);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  return (
    <Screen
      header={<BackHeader title={t('onboarding.age.header')} />}
      footer={
        <WelcomeFooter
          stepNumber={2}
          error={hasSubmitted && !ageBand ? t('onboarding.age.required') : undefined}
          onContinue={() => (ageBand ? router.push('/consent') : setHasSubmitted(true))}
        />
      }
    >
      <StatusView
        illustration={Seedlings}
        title={t('onboarding.age.title')}
        message={t('onboarding.age.message')}
      />
      <AgeBandField
        label={t('onboarding.age.question')}
        hint={ageBand === '<15' ? t('onboarding.age.under15') : undefined}
        value={ageBand}
        onChange={(value) => update.run({ ageBand: value })}
      />
    </Screen>
  );
}
