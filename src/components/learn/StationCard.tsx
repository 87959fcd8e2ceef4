import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Television } from '@/components/illustrations/learn/Television';
import { Radio } from '@/components/illustrations/Radio';
import { Notice } from '@/components/Notice';
import { Tag } from '@/components/Tag';
import { RADIUS, SPACING } from '@/constants/theme';
import { usePlayback } from '@/hooks/learn/usePlayback';
import { getBodyText } from '@/lib/learn/contentText';
import type { MediaItem } from '@/lib/learn/library';

import { ChannelVideo } from './ChannelVideo';
import { Cover } from './Cover';

export function StationCard({ station }: { station: MediaItem }): ReactElement {
  const { t } = useTranslation();
  const { status, isActive, togglePlayback } = usePlayback(station);
  const isTv = station.kind === 'tv';
  const description = getBodyText(station);
  const playLabel = t(isTv ? 'learn.station.tv.play' : 'learn.station.radio.play');
  const startLabel = status === 'error' ? t('common.retry') : playLabel;

  return (
    <Card>
      <View style={styles.frame}>
        {isTv && isActive ? (
          <ChannelVideo channel={station} isBuffering={status === 'buffering'} />
        ) : (
          <Cover style={styles.cover}>
            {isTv ? <Television size={112} /> : <Radio size={112} />}
          </Cover>
        )}
      </View>
      <View>
        <View aria-live="polite" collapsable={false} style={styles.titleRow}>
          <AppText variant="heading" role="heading">
            {station.title}
          </AppText>
          {status === 'playing' && (
            <Tag accent="danger" icon="radio" label={t('learn.player.status.live')} isCentered />
          )}
          {status === 'buffering' && (
            <Tag
              accent="warning"
              icon="loader"
              label={t('learn.player.status.buffering')}
              isCentered
            />
          )}
        </View>
        {description ? <AppText color="textSecondary">{description}</AppText> : null}
      </View>
      {status === 'error' && (
        <Notice accent="danger" icon="alert-circle" text={t('learn.station.error')} />
      )}
      <Button
        variant={isActive ? 'outlined' : 'filled'}
        icon={isActive ? 'stop-circle' : 'play'}
        label={isActive ? t('learn.station.stop') : startLabel}
        onPress={togglePlayback}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 16 / 9, borderRadius: RADIUS.button, overflow: 'hidden' },
  cover: { flex: 1, borderRadius: 0 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
