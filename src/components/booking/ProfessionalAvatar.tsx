import type { Specialty } from '@shared/booking';
import type { ReactElement } from 'react';

import { Counsellor } from '@/components/illustrations/booking/Counsellor';
import { Doctor } from '@/components/illustrations/booking/Doctor';
import type { IllustrationComponent, IllustrationProps } from '@/components/illustrations/Canvas';
import { Midwife } from '@/components/illustrations/Midwife';

const PORTRAITS: Record<Specialty, IllustrationComponent> = {
  midwife: Midwife,
  doctor: Doctor,
  counsellor: Counsellor,
};

export function ProfessionalAvatar({
  specialty,
  size,
}: IllustrationProps & { specialty: Specialty }): ReactElement {
  const Portrait = PORTRAITS[specialty];
  return <Portrait size={size} />;
}
