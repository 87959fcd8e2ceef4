import type { ReactElement } from 'react';

import { BackRedirect } from '@/components/tracking/BackRedirect';
import { VisitTimeline } from '@/components/visits/VisitTimeline';
import { useRouteCarePlan } from '@/hooks/visits/useRouteCarePlan';

export default function VisitsScreen(): ReactElement {
  const plan = useRouteCarePlan();
  return plan ? <VisitTimeline plan={plan} /> : <BackRedirect />;
}
