import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MiniPlayer } from '@/components/learn/MiniPlayer';
import { TabBar, type TabDefinition } from '@/components/TabBar';
import { useSettings } from '@/hooks/useRecords';

export default function MemberTabsLayout(): ReactElement {
  const { t } = useTranslation();
  const { isTrackingEnabled } = useSettings('preferences');
  const tabs: TabDefinition[] = [
    { name: 'home', label: t('common.tabs.home'), icon: 'home' },
    { name: 'tracking', label: t('common.tabs.tracking'), icon: 'calendar' },
    { name: 'consult', label: t('common.tabs.consult'), icon: 'message-circle' },
    { name: 'learn', label: t('common.tabs.learn'), icon: 'book-open' },
    { name: 'me', label: t('common.tabs.me'), icon: 'user' },
  ];
  const visibleTabs = tabs.filter((tab) => isTrackingEnabled || tab.name !== 'tracking');

  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => (
        <>
          <MiniPlayer />
          <TabBar {...props} tabs={visibleTabs} />
        </>
      )}
    >
      <Tabs.Screen name="home" />
    </Tabs>
  );
}
