import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { useProOverview } from '@/hooks/pro/useProQueries';

/** Explains why an unverified or suspended professional gets no bookings. */
export function StatusNotice(): ReactElement | null {
  const { t } = useTranslation();
  const status = useProOverview().data?.profile.status;
  if (!status || status === 'verified') {
    return null;
  }
  return (
    <Notice
      icon="shield"
      title={t(`pro.status.${status}.title`)}
      text={t(`pro.status.${status}.message`)}
    />
  );
}
