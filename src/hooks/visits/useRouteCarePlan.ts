import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';

import { useRecordSnapshot } from '@/hooks/useRecords';
import type { CarePlan } from '@/lib/visits/carePlan';
import { listCarePlans } from '@/lib/visits/listCarePlans';

/** Returns the plan that the route's `kind` and `ownerId` name, unless she no longer follows it. */
export function useRouteCarePlan(): CarePlan | undefined {
  const { kind, ownerId } = useLocalSearchParams<{ kind?: string; ownerId?: string }>();
  const records = useRecordSnapshot();
  const plans = useMemo(() => listCarePlans(records), [records]);
  return plans.find(({ scope }) => scope.kind === kind && scope.ownerId === ownerId);
}
