import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Headphones } from '@/components/illustrations/learn/Headphones';
import { ListRow } from '@/components/ListRow';
import { Touchable } from '@/components/Touchable';
import { SPACING } from '@/constants/theme';
import { useEpisodes } from '@/hooks/learn/useEpisodes';
import { usePlaybackPosition } from '@/hooks/learn/usePlayback';
import { formatDuration, formatProgress } from '@/lib/learn/formatMedia';
import { getItemRoute } from '@/lib/learn/getItemRoute';
import { getItemKey, type Episode } from '@/lib/learn/library';

import { Cover } from './Cover';
import { DownloadControl } from './DownloadControl';
import { EmptyLibraryView } from './EmptyLibraryView';
import { PlaybackProblem } from './PlaybackProblem';
import { PlayButton } from './PlayButton';
import { TopicIllustration } from './TopicIllustration';
import { TopicList } from './TopicList';

function EpisodeCard({ episode }: { episode: Episode }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const positionSec = usePlaybackPosition(episode);
  const time =
    positionSec > 0
      ? formatProgress(positionSec, episode.durationSec)
      : formatDuration(t, episode.durationSec);
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Touchable onPress={() => router.push(getItemRoute(episode))} style={styles.fill}>
          <ListRow
            title={episode.title}
            subtitle={time}
            leading={<TopicIllustration topic={episode.topic} size={58} />}
          />
        </Touchable>
        <PlayButton item={episode} />
      </View>
      <PlaybackProblem episode={episode} />
      {/* The list recycles cards, and a running action must stay with its own episode. */}
      <DownloadControl key={getItemKey(episode)} episode={episode} />
    </Card>
  );
}

export function ListenSection(): ReactElement {
  const { t } = useTranslation();
  const episodes = useEpisodes();
  if (episodes.length === 0) {
    return <EmptyLibraryView subject="listen" />;
  }
  return (
    <TopicList
      items={episodes}
      header={
        <Cover style={styles.row}>
          <AppText variant="label" color="onAccent" style={styles.fill}>
            {t('learn.download.hint')}
          </AppText>
          <Headphones size={72} />
        </Cover>
      }
      renderItem={(episode) => <EpisodeCard episode={episode} />}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md, paddingTop: 0, gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  fill: { flex: 1 },
});
