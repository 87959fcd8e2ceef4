import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/Card';
import { IconCircle } from '@/components/Icon';
import { SwitchRow } from '@/components/ListRow';
import { useSettings, useSettingsUpdate } from '@/hooks/useRecords';

export function CycleReminderSwitches(): ReactElement {
  const { t } = useTranslation();
  const { remindPeriod, remindFertile } = useSettings('cycleSettings');
  const updateSettings = useSettingsUpdate('cycleSettings');
  return (
    <RowCard>
      <SwitchRow
        leading={<IconCircle name="droplet" accent="period" />}
        title={t('cycle.settings.remindPeriod')}
        subtitle={t('cycle.settings.remindPeriodHint')}
        value={remindPeriod}
        onChange={(value) => updateSettings({ remindPeriod: value })}
      />
      <SwitchRow
        leading={<IconCircle name="sun" accent="fertile" />}
        title={t('cycle.settings.remindFertile')}
        subtitle={t('cycle.settings.remindFertileHint')}
        value={remindFertile}
        onChange={(value) => updateSettings({ remindFertile: value })}
      />
    </RowCard>
  );
}
