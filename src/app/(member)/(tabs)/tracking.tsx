import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BabyTracker } from '@/components/baby/BabyTracker';
import { CycleTracker } from '@/components/cycle/CycleTracker';
import { MemberTabHeader } from '@/components/MemberTabHeader';
import { PregnancyTracker } from '@/components/pregnancy/PregnancyTracker';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { TrackingOffNotice } from '@/components/tracking/TrackingOffNotice';
import { DangerAlertBanner } from '@/components/urgentHelp/DangerAlertBanner';
import { useToday } from '@/hooks/useNow';
import { useProfile } from '@/hooks/useProfile';
import { useRecordSnapshot } from '@/hooks/useRecords';
import { getTrackingSections, type TrackingSection } from '@/lib/tracking/trackingSections';

const TRACKERS: Record<TrackingSection, ComponentType> = {
  cycle: CycleTracker,
  pregnancy: PregnancyTracker,
  baby: BabyTracker,
};

export default function TrackingScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { sections, selectedSection } = getTrackingSections({
    records: useRecordSnapshot(),
    ageBand: useProfile().ageBand,
    today: useToday(),
    requestedSection: useLocalSearchParams<{ section?: string }>().section,
  });
  const Tracker = TRACKERS[selectedSection];

  return (
    // The key resets the scroll position when a link opens another section.
    <Screen key={selectedSection} header={<MemberTabHeader title={t('home.trackingTitle')} />}>
      <DangerAlertBanner />
      {sections.length > 1 && (
        <SegmentedControl
          choices={sections.map((value) => ({ value, label: t(`pregnancy.sections.${value}`) }))}
          value={selectedSection}
          onChange={(section) => router.setParams({ section })}
        />
      )}
      <TrackingOffNotice />
      <Tracker />
    </Screen>
  );
}
