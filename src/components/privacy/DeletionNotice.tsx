import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/providers/RuntimeProvider';

const APPEARANCES = {
  pending: { accent: 'warning', icon: 'clock' },
  sent: { accent: 'primary', icon: 'check-circle' },
  refused: { accent: 'danger', icon: 'alert-triangle' },
} as const;

/** Says whether the server has received a deletion request. */
export function DeletionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { deletions } = useRuntime();
  const { status } = useStore(deletions);
  const isPending = status === 'pending';
  const action = useAction(isPending ? deletions.sendRequests : deletions.acknowledgeResult);
  if (status === 'none') {
    return null;
  }
  return (
    <Notice
      {...APPEARANCES[status]}
      title={t(`privacy.deletion.${status}.title`)}
      text={t(`privacy.deletion.${status}.text`)}
    >
      <Button
        variant="outlined"
        label={t(isPending ? 'common.retry' : 'common.understood')}
        isLoading={action.isPending}
        onPress={action.run}
      />
    </Notice>
  );
}
