import type { ReactElement } from 'react';

import { BabySummary } from '@/components/baby/BabySummary';
import { CycleAdvice } from '@/components/cycle/CycleAdvice';
import { CycleHomeCard } from '@/components/cycle/CycleHomeCard';
import { PregnancyHomeCards } from '@/components/pregnancy/PregnancyHomeCards';
import { StartPregnancyButton } from '@/components/pregnancy/StartPregnancyButton';
import { StaggeredEntry } from '@/components/StaggeredEntry';
import { useCycleOverview } from '@/hooks/cycle/useCycleOverview';
import { useActivePregnancy } from '@/hooks/pregnancy/useActivePregnancy';
import { useRecordSnapshot } from '@/hooks/useRecords';
import { listBirthPlans } from '@/lib/baby/babyPlans';
import { findFeaturedBirth } from '@/lib/baby/births';

import { TrackingHomeCard } from './TrackingHomeCard';

/** The part of Home that shows what she tracks. Beside a baby, the cycle shows once it predicts. */
export function TrackingCards(): ReactElement {
  const records = useRecordSnapshot();
  const pregnancy = useActivePregnancy();
  const { prediction, today } = useCycleOverview();
  const birth = findFeaturedBirth(records, today);
  const isCycleShown = !pregnancy && (!birth || prediction !== null);

  return (
    <>
      {pregnancy && <PregnancyHomeCards pregnancy={pregnancy} />}
      {birth && (
        <StaggeredEntry index={pregnancy ? 1 : 0}>
          <TrackingHomeCard section="baby" plans={listBirthPlans(records, birth)}>
            <BabySummary birth={birth} />
          </TrackingHomeCard>
        </StaggeredEntry>
      )}
      {isCycleShown && (
        <StaggeredEntry index={birth ? 1 : 0}>
          <CycleHomeCard pregnancyPrompt={<StartPregnancyButton variant="tonal" />} />
        </StaggeredEntry>
      )}
      <CycleAdvice />
    </>
  );
}
