import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { SettingsMenu } from '@/components/settings/SettingsMenu';

export default function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<BackHeader title={t('settings.title')} />}>
      <SettingsMenu />
    </Screen>
  );
}
