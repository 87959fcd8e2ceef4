import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/Card';
import { BackHeader } from '@/components/Header';
import { IconCircle } from '@/components/Icon';
import { Bell } from '@/components/illustrations/Bell';
import { Padlock } from '@/components/illustrations/Padlock';
import { Broom } from '@/components/illustrations/privacy/Broom';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { WelcomeFooter } from '@/components/onboarding/WelcomeFooter';
import { Screen } from '@/components/Screen';
import { TOUCH_TARGET_SIZE } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/providers/RuntimeProvider';

/** Recorded with each consent. Increment it when the meaning of the privacy notice changes. */
const PRIVACY_NOTICE_VERSION = 1;

const SUMMARY_POINTS = [
  { name: 'protected', Picture: Padlock },
  { name: 'discreet', Picture: Bell },
  { name: 'yours', Picture: Broom },
] as const;

export default function ConsentScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { device } = useRuntime();
  const consent = useAction(async () => {
    await device.updateState({
      consent: { version: PRIVACY_NOTICE_VERSION },
    });
    router.push('/sign-in');
  });

  return (
    <Screen
      header={<BackHeader title={t('onboarding.consent.header')} />}
      footer={
        <WelcomeFooter
          stepNumber={3}
          label={t('onboarding.consent.accept')}
          onContinue={consent.run}
        />
      }
    >
      <Notice text={t('common.disclaimer')} />
      <RowCard>
        {SUMMARY_POINTS.map(({ name, Picture }) => (
          <ListRow
            key={name}
            leading={<Picture size={TOUCH_TARGET_SIZE} />}
            title={t(`onboarding.consent.${name}.title`)}
            subtitle={t(`onboarding.consent.${name}.text`)}
          />
        ))}
        <ListRow
          leading={<IconCircle name="file-text" />}
          title={t('onboarding.consent.readNotice')}
          titleColor="primary"
          onPress={() => router.push('/privacy-notice')}
        />
      </RowCard>
    </Screen>
  );
}
