import { useRouter } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { Card } from '@/components/Card';
import { Touchable } from '@/components/Touchable';
import { NextVisitRow } from '@/components/visits/NextVisitRow';
import type { TrackingSection } from '@/lib/tracking/trackingSections';
import type { CarePlan } from '@/lib/visits/carePlan';

interface TrackingHomeCardProps {
  /** Opened by a tap on `children`. */
  section: TrackingSection;
  plans: CarePlan[];
  children: ReactNode;
}

export function TrackingHomeCard({
  section,
  plans,
  children,
}: TrackingHomeCardProps): ReactElement {
  const router = useRouter();
  return (
    <Card>
      <Touchable onPress={() => router.navigate(`/tracking?section=${section}`)}>
        {children}
      </Touchable>
      <NextVisitRow plans={plans} />
    </Card>
  );
}
