import type { ReactElement } from 'react';

import { RowCard } from '@/components/Card';

import { SignOutRow } from './SignOutRow';

/** The settings cards of both roles' Moi tab. */
export function SettingsMenu(): ReactElement {
  return (
    <RowCard>
      <SignOutRow />
    </RowCard>
  );
}
