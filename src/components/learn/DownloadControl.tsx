import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { BUTTON_HEIGHT, RADIUS, SPACING } from '@/constants/theme';
import { useLibrary } from '@/hooks/learn/useLibrary';
import { useAction } from '@/hooks/useAction';
import { useStoredValue } from '@/hooks/useStoredValue';
import { formatSize } from '@/lib/learn/formatMedia';
import { getItemKey, type Episode } from '@/lib/learn/library';
import { useLearnStores } from '@/providers/LearnProvider';
import { createStylesHook } from '@/providers/ThemeProvider';
import { DOWNLOADS, findDownload } from '@/stores/learn/downloadStore';
import { getItemStatus } from '@/stores/learn/playerStore';

interface EpisodeProps {
  episode: Episode;
}

function CompletedDownload({ episode }: EpisodeProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { downloads, player } = useLearnStores();
  const [isConfirming, setIsConfirming] = useState(false);
  const size = formatSize(t, episode.sizeBytes);
  const deletion = useAction(async () => {
    setIsConfirming(false);
    if (getItemStatus(player.getState(), episode) !== 'idle') {
      player.stopPlayback();
    }
    await downloads.deleteDownload(episode);
  });
  return (
    <View style={styles.row}>
      <Icon name="check-circle" size={19} color="primary" />
      <AppText variant="label" color="primary" style={styles.details}>
        {t('learn.download.done', { size })}
      </AppText>
      <IconButton
        icon="trash-2"
        label={t('learn.download.delete')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title={t('learn.download.confirmDeletion.title')}
          message={t('learn.download.confirmDeletion.message', { size })}
          actions={[{ label: t('common.delete'), accent: 'danger', onPress: deletion.run }]}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

function RunningDownload({ episode, progress }: EpisodeProps & { progress: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { downloads } = useLearnStores();
  const percent = Math.floor(100 * progress);
  const label = t('learn.download.progress', { percent, size: formatSize(t, episode.sizeBytes) });
  return (
    <View style={styles.row}>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.details}
      >
        <AppText variant="secondary">{label}</AppText>
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${percent}%` }]} />
        </View>
      </View>
      <IconButton
        icon="x"
        label={t('learn.download.cancel')}
        onPress={() => downloads.cancelDownload(episode)}
      />
    </View>
  );
}

/** Shows the size before a download, then its progress, then a way to delete it. */
export function DownloadControl({ episode }: EpisodeProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { downloads } = useLearnStores();
  const key = getItemKey(episode);
  const transfer = useStore(downloads, (transfers) => transfers[key]);
  const download = findDownload(useStoredValue(DOWNLOADS), key);
  const { library } = useLibrary();
  const downloading = useAction(() => downloads.downloadEpisode(episode, library.cursor));

  if (download) {
    return <CompletedDownload episode={episode} />;
  }
  if (transfer?.status === 'running') {
    return <RunningDownload episode={episode} progress={transfer.progress} />;
  }
  const size = formatSize(t, episode.sizeBytes);
  return (
    <View style={styles.column}>
      {transfer && (
        <Notice accent="danger" icon="alert-circle" text={t(`learn.download.${transfer.status}`)} />
      )}
      <Button
        variant="tonal"
        icon="download"
        label={t(transfer ? 'learn.download.retry' : 'learn.download.start', { size })}
        onPress={downloading.run}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    minHeight: BUTTON_HEIGHT,
    paddingLeft: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  column: { gap: SPACING.sm },
  details: { flex: 1, gap: SPACING.xs },
  track: { borderRadius: RADIUS.pill, backgroundColor: colors.outlineVariant },
  bar: { height: SPACING.sm, borderRadius: RADIUS.pill, backgroundColor: colors.primary },
}));
