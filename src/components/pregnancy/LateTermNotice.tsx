import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useToday } from '@/hooks/useNow';
import { LATE_TERM_WEEKS } from '@/lib/pregnancy/pregnancyDates';
import { getGestationalAge, type Pregnancy } from '@/lib/pregnancy/pregnancyState';

export function LateTermNotice({ pregnancy }: { pregnancy: Pregnancy }): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const { weeks } = getGestationalAge(pregnancy.lmpDate, useToday());
  if (weeks < LATE_TERM_WEEKS) {
    return null;
  }
  return (
    <Notice
      icon="alert-circle"
      title={t('pregnancy.lateTerm.title')}
      text={t('pregnancy.lateTerm.message')}
    >
      <Button
        variant="outlined"
        label={t('pregnancy.lateTerm.hasEnded')}
        onPress={() => router.push('/pregnancy/end')}
      />
      <Button
        variant="text"
        accent="warning"
        label={t('pregnancy.lateTerm.correctDates')}
        onPress={() => router.push('/pregnancy/form')}
      />
    </Notice>
  );
}
