import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DangerSignGroupTiles } from '@/components/urgentHelp/DangerSignGroupTiles';
import { DangerSigns } from '@/components/urgentHelp/DangerSigns';
import { HelpScreen } from '@/components/urgentHelp/HelpScreen';
import { useAction } from '@/hooks/useAction';
import { useGoBack } from '@/hooks/useGoBack';
import { parseDangerSignGroup } from '@/lib/urgentHelp/dangerSigns';
import { describeDangerSignGroups } from '@/lib/urgentHelp/spokenText';
import { useRuntime } from '@/providers/RuntimeProvider';
import { getActiveAccount } from '@/stores/sessionStore';
import { DANGER_ALERT } from '@/stores/urgentHelp/dangerAlert';

export default function DangerSignsScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const { session, services } = useRuntime();
  const group = parseDangerSignGroup(useLocalSearchParams().group);

  const raiseAlertAction = useAction(async () => {
    const account = getActiveAccount(session.getState());
    await account?.values.setValue(DANGER_ALERT, { raisedAt: services.clock.now().toISOString() });
  });

  if (!group) {
    return (
      <HelpScreen
        title={t('urgentHelp.dangerSigns.title')}
        spokenText={describeDangerSignGroups(t)}
        onBack={goBack}
      >
        <DangerSignGroupTiles
          onSelect={(selectedGroup) => router.setParams({ group: selectedGroup })}
        />
      </HelpScreen>
    );
  }
  return (
    <DangerSigns key={group} group={group} onSignSelected={raiseAlertAction.run} onBack={goBack} />
  );
}
