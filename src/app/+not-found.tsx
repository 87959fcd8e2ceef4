import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Signpost } from '@/components/illustrations/Signpost';
import { Screen } from '@/components/Screen';
import { StatusView } from '@/components/StatusView';

export default function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Screen isCentered>
      <StatusView
        illustration={Signpost}
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
        action={{
          label: t('common.notFound.action'),
          icon: 'home',
          onPress: () => router.replace('/'),
        }}
      />
    </Screen>
  );
}
