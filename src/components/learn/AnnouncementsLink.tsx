import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/Card';
import { IconCircle } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { useAnnouncements } from '@/hooks/learn/useAnnouncements';
import { getItemRoute } from '@/lib/learn/getItemRoute';

/** Leads to her announcements, for phones that block or drop notifications. */
export function AnnouncementsLink(): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const [latest] = useAnnouncements();
  if (!latest) {
    return null;
  }
  return (
    <RowCard>
      <ListRow
        title={t('learn.announcements.title')}
        subtitle={latest.title}
        leading={<IconCircle name="bell" accent="warning" />}
        onPress={() => router.push(getItemRoute(latest))}
      />
    </RowCard>
  );
}
