import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CycleTracker } from '@/components/cycle/CycleTracker';
import { MemberTabHeader } from '@/components/MemberTabHeader';
import { Screen } from '@/components/Screen';

export default function TrackingScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<MemberTabHeader title={t('home.trackingTitle')} />}>
      <CycleTracker />
    </Screen>
  );
}
