import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabBar, type TabDefinition } from '@/components/TabBar';
import { useRequests } from '@/hooks/pro/useRequests';

export default function ProTabsLayout(): ReactElement {
  const { t } = useTranslation();
  const tabs: TabDefinition[] = [
    { name: 'day', label: t('pro.tabs.day'), icon: 'sun' },
    {
      name: 'requests',
      label: t('pro.tabs.requests'),
      icon: 'inbox',
      badgeCount: useRequests().length,
    },
    { name: 'slots', label: t('pro.tabs.slots'), icon: 'calendar' },
    { name: 'profile', label: t('common.tabs.me'), icon: 'user' },
  ];
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} tabs={tabs} />}
    >
      <Tabs.Screen name="day" />
    </Tabs>
  );
}
