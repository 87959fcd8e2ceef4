import type { ReactElement } from 'react';

import { StaggeredEntry } from '@/components/StaggeredEntry';
import { TrackingHomeCard } from '@/components/tracking/TrackingHomeCard';
import { useRecordSnapshot } from '@/hooks/useRecords';
import { getPrenatalPlan } from '@/lib/pregnancy/getPrenatalPlan';
import type { Pregnancy } from '@/lib/pregnancy/pregnancyState';

import { ConflictQuestion } from './ConflictQuestion';
import { LateTermNotice } from './LateTermNotice';
import { PregnancySummary } from './PregnancySummary';

export function PregnancyHomeCards({ pregnancy }: { pregnancy: Pregnancy }): ReactElement {
  const plan = getPrenatalPlan(useRecordSnapshot(), pregnancy);
  return (
    <>
      <ConflictQuestion />
      <LateTermNotice pregnancy={pregnancy} />
      <StaggeredEntry index={0}>
        <TrackingHomeCard section="pregnancy" plans={[plan]}>
          <PregnancySummary pregnancy={pregnancy} />
        </TrackingHomeCard>
      </StaggeredEntry>
    </>
  );
}
