import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/Card';
import { useAccount } from '@/providers/AccountProvider';

import { LinkRow } from './LinkRow';
import { SignOutRow } from './SignOutRow';

export function DataCard(): ReactElement {
  const { t } = useTranslation();
  const { isGuest } = useAccount();
  return (
    <RowCard>
      <LinkRow icon="shield" title={t('settings.notice')} href="/privacy-notice" />
      <LinkRow icon="download" title={t('settings.export.action')} href="/settings/export" />
      {!isGuest && <SignOutRow />}
      <LinkRow
        icon="trash-2"
        accent="danger"
        title={t(`settings.deletion.${isGuest ? 'guest' : 'account'}.action`)}
        href="/settings/delete"
      />
    </RowCard>
  );
}
