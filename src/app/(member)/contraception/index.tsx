import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CurrentMethod } from '@/components/contraception/CurrentMethod';
import { SupplementCard } from '@/components/contraception/SupplementCard';
import { BackHeader } from '@/components/Header';
import { PillPack } from '@/components/illustrations/contraception/PillPack';
import { Screen } from '@/components/Screen';
import { StatusView } from '@/components/StatusView';
import { TrackingOffNotice } from '@/components/tracking/TrackingOffNotice';
import { useActivePregnancy } from '@/hooks/pregnancy/useActivePregnancy';
import { useRecordSnapshot } from '@/hooks/useRecords';
import { findCurrentContraception } from '@/lib/contraception/methods';

function NoMethod(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const isPregnant = useActivePregnancy() !== undefined;
  const state = isPregnant ? 'pregnant' : 'empty';
  return (
    <>
      <Card>
        <StatusView
          illustration={PillPack}
          title={t(`contraception.${state}.title`)}
          message={t(`contraception.${state}.message`)}
        >
          {!isPregnant && (
            <Button
              label={t('contraception.choose')}
              onPress={() => router.push('/contraception/method')}
            />
          )}
          <Button
            variant="tonal"
            label={t('contraception.book')}
            onPress={() => router.push('/book?topic=contraception')}
          />
        </StatusView>
      </Card>
      {isPregnant && (
        <>
          <TrackingOffNotice />
          <SupplementCard />
        </>
      )}
    </>
  );
}

export default function ContraceptionScreen(): ReactElement {
  const { t } = useTranslation();
  const contraception = findCurrentContraception(useRecordSnapshot());
  return (
    <Screen header={<BackHeader title={t('contraception.title')} />}>
      {contraception ? <CurrentMethod contraception={contraception} /> : <NoMethod />}
      <AppText variant="secondary" isCentered>
        {t('contraception.stiNote')}
      </AppText>
    </Screen>
  );
}
