import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useToday } from '@/hooks/useNow';
import { RENEWAL_NOTICE_DAYS } from '@/lib/contraception/methods';
import { countDaysBetween, type CalendarDate } from '@/lib/dates';

/** Shows from a week before the renewal, and stays until she enters the next date. */
export function RenewalNotice({ renewalDate }: { renewalDate: CalendarDate }): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const date = useDateFormatter().formatDay(renewalDate);
  const daysLeft = countDaysBetween(useToday(), renewalDate);
  if (daysLeft > RENEWAL_NOTICE_DAYS) {
    return null;
  }
  const state = daysLeft < 0 ? 'overdue' : 'soon';
  return (
    <Notice
      accent={state === 'overdue' ? 'danger' : 'warning'}
      icon={state === 'overdue' ? 'alert-triangle' : 'refresh-cw'}
      title={t(`contraception.renewal.${state}.title`)}
      text={t(`contraception.renewal.${state}.message`, { date })}
    >
      <Button
        variant="outlined"
        label={t('contraception.renewal.done')}
        onPress={() => router.push('/contraception/method')}
      />
    </Notice>
  );
}
