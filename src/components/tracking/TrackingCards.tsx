import type { ReactElement } from 'react';

import { CycleAdvice } from '@/components/cycle/CycleAdvice';
import { CycleHomeCard } from '@/components/cycle/CycleHomeCard';
import { PregnancyHomeCards } from '@/components/pregnancy/PregnancyHomeCards';
import { StartPregnancyButton } from '@/components/pregnancy/StartPregnancyButton';
import { StaggeredEntry } from '@/components/StaggeredEntry';
import { useActivePregnancy } from '@/hooks/pregnancy/useActivePregnancy';

/** The part of Home that shows what she tracks. */
export function TrackingCards(): ReactElement {
  const pregnancy = useActivePregnancy();
  if (pregnancy) {
    return <PregnancyHomeCards pregnancy={pregnancy} />;
  }
  return (
    <>
      <StaggeredEntry index={0}>
        <CycleHomeCard pregnancyPrompt={<StartPregnancyButton variant="tonal" />} />
      </StaggeredEntry>
      <CycleAdvice />
    </>
  );
}
