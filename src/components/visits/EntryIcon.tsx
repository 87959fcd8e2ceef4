import type { ReactElement } from 'react';

import { IconCircle, type IconName } from '@/components/Icon';
import type { Accent } from '@/constants/theme';
import type { EntryStatus } from '@/lib/visits/timeline';

const ICONS_BY_STATUS: Record<EntryStatus, { name: IconName; accent: Accent }> = {
  done: { name: 'check', accent: 'primary' },
  planned: { name: 'calendar', accent: 'warning' },
  unconfirmed: { name: 'help-circle', accent: 'warning' },
  due: { name: 'map-pin', accent: 'warning' },
  upcoming: { name: 'plus', accent: 'pregnancy' },
  elapsed: { name: 'edit-2', accent: 'pregnancy' },
};

export function EntryIcon({ status }: { status: EntryStatus }): ReactElement {
  return <IconCircle {...ICONS_BY_STATUS[status]} />;
}
