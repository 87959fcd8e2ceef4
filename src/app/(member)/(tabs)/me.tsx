import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/Card';
import { PhoneMessage } from '@/components/illustrations/PhoneMessage';
import { ListRow } from '@/components/ListRow';
import { MemberTabHeader } from '@/components/MemberTabHeader';
import { Screen } from '@/components/Screen';
import { LinkRow } from '@/components/settings/LinkRow';
import { SettingsMenu } from '@/components/settings/SettingsMenu';
import { useProfile } from '@/hooks/useProfile';
import { useRecordSnapshot } from '@/hooks/useRecords';
import { isBabyLinkOffered } from '@/lib/tracking/trackingSections';
import { useAccount } from '@/providers/AccountProvider';

export default function MeScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { isGuest } = useAccount();
  const hasBabyLink = isBabyLinkOffered(useRecordSnapshot(), useProfile().ageBand);
  return (
    <Screen header={<MemberTabHeader title={t('common.tabs.me')} />}>
      {isGuest && (
        <RowCard>
          <ListRow
            leading={<PhoneMessage size={64} />}
            title={t('onboarding.signIn.action')}
            titleColor="primary"
            subtitle={t('onboarding.signIn.message')}
            onPress={() => router.push('/sign-in')}
          />
        </RowCard>
      )}
      <RowCard>
        <LinkRow
          icon="credit-card"
          title={t('home.me.card')}
          subtitle={t('home.me.cardHint')}
          href="/card"
        />
        <LinkRow
          icon="shield"
          accent="assistant"
          title={t('contraception.title')}
          href="/contraception"
        />
        <LinkRow
          icon="heart"
          accent="pregnancy"
          title={t('home.me.pregnancy')}
          href="/tracking?section=pregnancy"
        />
        {hasBabyLink && (
          <LinkRow
            icon="smile"
            accent="period"
            title={t('home.me.baby')}
            href="/tracking?section=baby"
          />
        )}
        <LinkRow icon="bell" accent="warning" title={t('reminders.title')} href="/reminders" />
      </RowCard>
      <SettingsMenu />
    </Screen>
  );
}
