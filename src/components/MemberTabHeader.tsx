import type { ReactElement, ReactNode } from 'react';

import { Header } from './Header';
import { SyncStrip } from './sync/SyncStrip';
import { UrgentHelpButton } from './urgentHelp/UrgentHelpButton';

interface MemberTabHeaderProps {
  title: string;
  overline?: string;
  /** Shown before the urgent help button. */
  action?: ReactNode;
}

export function MemberTabHeader({ title, overline, action }: MemberTabHeaderProps): ReactElement {
  return (
    <>
      <Header
        title={title}
        overline={overline}
        actions={
          <>
            {action}
            <UrgentHelpButton />
          </>
        }
      />
      <SyncStrip />
    </>
  );
}
