import { useRouter, type Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { IconCircle, type IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import type { Accent } from '@/constants/theme';

interface LinkRowProps {
  icon: IconName;
  accent?: Accent;
  title: string;
  subtitle?: string;
  href: Href;
  children?: ReactNode;
}

export function LinkRow({ icon, accent, href, ...content }: LinkRowProps): ReactElement {
  const router = useRouter();
  return (
    <ListRow
      {...content}
      leading={<IconCircle name={icon} accent={accent} />}
      onPress={() => router.navigate(href)}
    />
  );
}
