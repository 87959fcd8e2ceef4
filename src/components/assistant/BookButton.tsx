import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/Button';

export function BookButton(appearance: Pick<ButtonProps, 'variant' | 'accent'>): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Button
      {...appearance}
      icon="calendar"
      label={t('assistant.book')}
      onPress={() => router.push('/book')}
    />
  );
}
