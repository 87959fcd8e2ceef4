import type { ReactElement } from 'react';

import { CycleAdvice } from '@/components/cycle/CycleAdvice';
import { CycleHomeCard } from '@/components/cycle/CycleHomeCard';
import { StaggeredEntry } from '@/components/StaggeredEntry';

/** The part of Home that shows what she tracks. */
export function TrackingCards(): ReactElement {
  return (
    <>
      <StaggeredEntry index={0}>
        <CycleHomeCard />
      </StaggeredEntry>
      <CycleAdvice />
    </>
  );
}
