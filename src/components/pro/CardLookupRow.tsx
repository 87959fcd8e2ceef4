import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';

export function CardLookupRow(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <ListRow
      leading={<IconCircle name="credit-card" />}
      title={t('pro.profile.cardLookup')}
      subtitle={t('pro.profile.cardLookupHint')}
      onPress={() => router.navigate('/card-lookup')}
    />
  );
}
