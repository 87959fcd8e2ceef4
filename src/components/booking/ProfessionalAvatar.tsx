import type { Specialty } from '@shared/booking';
import type { ReactElement } from 'react';

import { IconCircle } from '@/components/Icon';
import { Counsellor } from '@/components/illustrations/booking/Counsellor';
import { Doctor } from '@/components/illustrations/booking/Doctor';
import type { IllustrationComponent, IllustrationProps } from '@/components/illustrations/Canvas';
import { Midwife } from '@/components/illustrations/Midwife';

const PORTRAITS: Record<Specialty, IllustrationComponent> = {
  midwife: Midwife,
  doctor: Doctor,
  counsellor: Counsellor,
};

/** `specialty` is undefined for a professional whose account was purged. */
export function ProfessionalAvatar({
  specialty,
  size,
}: IllustrationProps & { specialty: Specialty | undefined }): ReactElement {
  if (!specialty) {
    return <IconCircle name="user" />;
  }
  const Portrait = PORTRAITS[specialty];
  return <Portrait size={size} />;
}
