import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { findEntryOnDate, type CycleOverview } from '@/lib/cycle/getCycleOverview';

/** Opens a new period, or the current one while it lasts. */
export function LogPeriodButton({ overview }: { overview: CycleOverview }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const id = findEntryOnDate(overview, overview.today)?.id;
  if (id) {
    return (
      <Button
        variant="tonal"
        accent="period"
        icon="edit-2"
        label={t('cycle.editPeriod')}
        onPress={() => router.push({ pathname: '/cycle/period', params: { id } })}
      />
    );
  }
  return (
    <Button
      accent="period"
      icon="droplet"
      label={t('cycle.logPeriod')}
      onPress={() => router.push('/cycle/period')}
    />
  );
}
