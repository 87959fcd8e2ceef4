import type { ReactElement } from 'react';

import { RowCard } from '@/components/Card';
import { IconCircle, type IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import type { Accent } from '@/constants/theme';

export interface Fact {
  icon: IconName;
  accent?: Accent;
  title: string;
  text: string;
}

/** What an action does or loses, one point a row. */
export function FactList({ facts }: { facts: Fact[] }): ReactElement {
  return (
    <RowCard>
      {facts.map(({ icon, accent, title, text }) => (
        <ListRow
          key={title}
          leading={<IconCircle name={icon} accent={accent} />}
          title={title}
          subtitle={text}
        />
      ))}
    </RowCard>
  );
}
