import type { ReactElement } from 'react';

import { BackHeader } from '@/components/Header';
import { useHardwareBack } from '@/hooks/useGoBack';

/** The header of a step that is not a route. Android's back button also calls `onBack`. */
export function StepHeader({ title, onBack }: { title: string; onBack(): void }): ReactElement {
  useHardwareBack(true, onBack);
  return <BackHeader title={title} onBack={onBack} />;
}
