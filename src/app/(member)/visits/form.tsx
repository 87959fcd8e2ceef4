import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { BackRedirect } from '@/components/tracking/BackRedirect';
import { VisitForm } from '@/components/visits/VisitForm';
import { useRouteCarePlan } from '@/hooks/visits/useRouteCarePlan';

export default function VisitFormScreen(): ReactElement {
  const { entryKey } = useLocalSearchParams<{ entryKey?: string }>();
  const plan = useRouteCarePlan();
  return plan ? <VisitForm plan={plan} entryKey={entryKey} /> : <BackRedirect />;
}
