import { CYCLE_LENGTH, PERIOD_LENGTH } from '@shared/cycle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Divider } from '@/components/Card';
import { CycleReminderSwitches } from '@/components/cycle/CycleReminderSwitches';
import { BackHeader } from '@/components/Header';
import { Notice } from '@/components/Notice';
import { NumberField } from '@/components/NumberField';
import { PermissionNotice } from '@/components/reminders/PermissionNotice';
import { Screen } from '@/components/Screen';
import { useSettings, useSettingsUpdate } from '@/hooks/useRecords';

export default function CycleSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { avgCycleLength, avgPeriodLength } = useSettings('cycleSettings');
  const updateSettings = useSettingsUpdate('cycleSettings');

  return (
    <Screen header={<BackHeader title={t('cycle.settings.title')} />}>
      <Card>
        <NumberField
          label={t('cycle.settings.cycleLength')}
          hint={t('cycle.settings.cycleLengthHint')}
          range={CYCLE_LENGTH}
          value={avgCycleLength}
          valueText={t('common.days', { count: avgCycleLength })}
          onChange={(value) => updateSettings({ avgCycleLength: value })}
        />
        <Divider />
        <NumberField
          label={t('cycle.settings.periodLength')}
          range={PERIOD_LENGTH}
          value={avgPeriodLength}
          valueText={t('common.days', { count: avgPeriodLength })}
          onChange={(value) => updateSettings({ avgPeriodLength: value })}
        />
      </Card>
      <Notice accent="primary" text={t('cycle.settings.explanation')} />
      <CycleReminderSwitches />
      <PermissionNotice />
    </Screen>
  );
}
