import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/Icon';
import type { IllustrationComponent } from '@/components/illustrations/Canvas';
import {
  EmergencyContraception,
  HivProphylaxis,
} from '@/components/illustrations/unprotectedSex/careSteps';
import { Notice } from '@/components/Notice';
import { Tag } from '@/components/Tag';
import { TopicCard } from '@/components/urgentHelp/TopicCard';
import type { Accent } from '@/constants/theme';
import { describeTreatment } from '@/lib/unprotectedSex/describeTreatment';
import type { Availability, Treatment, TreatmentOption } from '@/lib/unprotectedSex/planCare';

const ILLUSTRATION_BY_TREATMENT: Record<Treatment, IllustrationComponent> = {
  hivProphylaxis: HivProphylaxis,
  emergencyContraception: EmergencyContraception,
};

const APPEARANCE_BY_AVAILABILITY: Record<Availability, { accent: Accent; icon: IconName }> = {
  available: { accent: 'primary', icon: 'check-circle' },
  expiring: { accent: 'danger', icon: 'alert-triangle' },
  unknown: { accent: 'primary', icon: 'help-circle' },
  expired: { accent: 'warning', icon: 'slash' },
};

export function TreatmentCard({ option }: { option: TreatmentOption }): ReactElement {
  const { t } = useTranslation();
  const { title, status, message, timeLimit } = describeTreatment(t, option);
  return (
    <TopicCard
      illustration={ILLUSTRATION_BY_TREATMENT[option.treatment]}
      title={title}
      tag={<Tag label={status} {...APPEARANCE_BY_AVAILABILITY[option.availability]} />}
      message={message}
    >
      <Notice icon="clock" text={timeLimit} />
    </TopicCard>
  );
}
