import type { ComponentProps, ReactElement } from 'react';

import { Header } from '@/components/Header';
import { SyncStrip } from '@/components/sync/SyncStrip';

export function ProTabHeader(header: ComponentProps<typeof Header>): ReactElement {
  return (
    <>
      <Header {...header} />
      <SyncStrip />
    </>
  );
}
