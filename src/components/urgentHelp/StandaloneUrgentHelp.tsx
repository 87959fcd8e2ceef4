import { useState, type ReactElement } from 'react';

import { AfterSexHelp } from '@/components/unprotectedSex/AfterSexHelp';
import { useHardwareBack } from '@/hooks/useGoBack';
import type { DangerSignGroup } from '@/lib/urgentHelp/dangerSigns';

import { DangerSigns } from './DangerSigns';
import { UrgentHelpOverview } from './UrgentHelpOverview';

type Page = 'overview' | 'afterSex' | DangerSignGroup;

/**
 * All of urgent help, for the lock screen. It uses no router, and neither reads nor writes an
 * account, so the reader's age is unknown and a selected sign raises no alert on Home.
 */
export function StandaloneUrgentHelp({ onClose }: { onClose(): void }): ReactElement {
  const [page, setPage] = useState<Page>('overview');
  const goBack = page === 'overview' ? onClose : (): void => setPage('overview');
  useHardwareBack(true, goBack);

  switch (page) {
    case 'overview':
      return (
        <UrgentHelpOverview
          mayBeUnder15
          onOpenDangerSigns={setPage}
          onOpenAfterSex={() => setPage('afterSex')}
          onBack={goBack}
        />
      );
    case 'afterSex':
      return <AfterSexHelp onBack={goBack} />;
    default:
      return <DangerSigns group={page} onBack={goBack} />;
  }
}
