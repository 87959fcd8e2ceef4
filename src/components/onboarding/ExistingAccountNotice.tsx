import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { Schemas } from '@/types/models';

/** A family's number may open a relative's account, where anything that she enters would be read. */
export function ExistingAccountNotice({
  result,
}: {
  result: Schemas['SignInResult'];
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatFullDate } = useDateFormatter();
  const { role, createdAt } = result.user;
  const isNewAccount = createdAt === result.serverTime;
  if (isNewAccount || role === 'pro') {
    return null;
  }
  return (
    <Notice
      icon="users"
      title={t('onboarding.existingAccount.title', { date: formatFullDate(createdAt) })}
      text={t('onboarding.existingAccount.text')}
    />
  );
}
