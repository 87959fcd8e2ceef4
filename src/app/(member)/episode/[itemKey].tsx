import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { BackHeader } from '@/components/Header';
import { ContentBlocks } from '@/components/learn/ContentBlocks';
import { Cover } from '@/components/learn/Cover';
import { DownloadControl } from '@/components/learn/DownloadControl';
import { MissingItemScreen } from '@/components/learn/MissingItemScreen';
import { PlaybackProblem } from '@/components/learn/PlaybackProblem';
import { PlayerControls } from '@/components/learn/PlayerControls';
import { TopicIllustration } from '@/components/learn/TopicIllustration';
import { Screen } from '@/components/Screen';
import { useEpisodes } from '@/hooks/learn/useEpisodes';
import { getItemKey } from '@/lib/learn/library';

export default function EpisodeScreen(): ReactElement {
  const { t } = useTranslation();
  const { itemKey } = useLocalSearchParams();
  const episode = useEpisodes().find((candidate) => getItemKey(candidate) === itemKey);
  if (!episode) {
    return <MissingItemScreen />;
  }
  return (
    <Screen header={<BackHeader title={t('learn.sections.listen')} />}>
      <Cover>
        <TopicIllustration topic={episode.topic} size={168} />
      </Cover>
      <Card>
        <View>
          <AppText variant="title" role="heading" isCentered>
            {episode.title}
          </AppText>
          <AppText variant="secondary" isCentered>
            {t(`learn.topics.${episode.topic}`)}
          </AppText>
        </View>
        <PlayerControls episode={episode} />
        <PlaybackProblem episode={episode} />
      </Card>
      <Card>
        {episode.body.length > 0 && <ContentBlocks blocks={episode.body} />}
        <DownloadControl episode={episode} />
      </Card>
    </Screen>
  );
}
