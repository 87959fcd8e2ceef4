import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/Button';

export function StartPregnancyButton({ variant }: Pick<ButtonProps, 'variant'>): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Button
      variant={variant}
      icon="heart"
      label={t('pregnancy.empty.action')}
      onPress={() => router.push('/pregnancy/form')}
    />
  );
}
