import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { usePlayback } from '@/hooks/learn/usePlayback';
import type { Episode } from '@/lib/learn/library';

export function PlaybackProblem({ episode }: { episode: Episode }): ReactElement | null {
  const { t } = useTranslation();
  const { status } = usePlayback(episode);
  if (status === 'offline') {
    return <Notice icon="wifi-off" text={t('learn.player.problems.offline')} />;
  }
  if (status === 'error') {
    return <Notice accent="danger" icon="alert-circle" text={t('learn.player.problems.error')} />;
  }
  return null;
}
