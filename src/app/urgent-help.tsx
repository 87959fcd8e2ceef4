import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { UrgentHelpOverview } from '@/components/urgentHelp/UrgentHelpOverview';
import { useDeviceState } from '@/hooks/useDeviceState';
import { useGoBack } from '@/hooks/useGoBack';
import { useRuntime } from '@/providers/RuntimeProvider';
import { getActiveAccount } from '@/stores/sessionStore';

export default function UrgentHelpScreen(): ReactElement {
  const router = useRouter();
  const goBack = useGoBack();
  const account = useStore(useRuntime().session, getActiveAccount);
  const device = useDeviceState();
  const ageBand = account?.getProfile().ageBand ?? device.ageBand;

  return (
    <UrgentHelpOverview
      mayBeUnder15={ageBand === '<15'}
      onOpenDangerSigns={(group) => router.push({ pathname: '/danger-signs', params: { group } })}
      onOpenAfterSex={() => router.push('/after-sex')}
      onBack={goBack}
    />
  );
}
