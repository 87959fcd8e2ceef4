import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { PregnantWoman } from '@/components/illustrations/PregnantWoman';
import { Touchable } from '@/components/Touchable';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { useSpeech } from '@/hooks/urgentHelp/useSpeech';
import { getReadingMinutes, getSpokenText } from '@/lib/learn/contentText';
import { getItemRoute } from '@/lib/learn/getItemRoute';
import type { ContentItem } from '@/lib/learn/library';
import { createStylesHook } from '@/providers/ThemeProvider';

import { Cover } from './Cover';
import { TopicIllustration } from './TopicIllustration';
import { TRIANGLE_BORDER_HEIGHT } from './TriangleBorder';

const MAX_PICTURE_SIZE = 124;
const PICTURE_WIDTH_RATIO = 0.31;

export function FeaturedCard({ article }: { article: ContentItem }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const styles = useStyles();
  const pictureSize = Math.min(MAX_PICTURE_SIZE, useWindowDimensions().width * PICTURE_WIDTH_RATIO);
  const { isSpeaking, toggleSpeech } = useSpeech(getSpokenText(article));
  const speechLabel = isSpeaking
    ? t('learn.featured.stop')
    : t('learn.featured.listen', { minutes: getReadingMinutes(article) });

  // The two buttons are siblings: a screen reader cannot reach one that is nested in another.
  return (
    <View>
      <Touchable onPress={() => router.push(getItemRoute(article))}>
        <Cover style={styles.cover}>
          <View style={styles.texts}>
            <AppText variant="secondary" color="onAccent">
              {t('learn.featured.overline')}
            </AppText>
            <AppText variant="heading" color="onAccent" style={styles.title}>
              {article.title}
            </AppText>
          </View>
          {article.topic === 'pregnancy' ? (
            <PregnantWoman size={pictureSize} />
          ) : (
            <TopicIllustration topic={article.topic} size={pictureSize} />
          )}
        </Cover>
      </Touchable>
      <Touchable aria-label={speechLabel} onPress={toggleSpeech} style={styles.speechButton}>
        <View style={styles.pill}>
          <Icon name={isSpeaking ? 'stop-circle' : 'volume-2'} size={16} color="primary" />
          <AppText variant="tag" color="primary" maxFontSizeMultiplier={1.4}>
            {speechLabel}
          </AppText>
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  cover: { minHeight: 168, paddingRight: SPACING.md, flexDirection: 'row', gap: SPACING.xs },
  texts: { flex: 1, gap: SPACING.xs, paddingBottom: TOUCH_TARGET_SIZE - SPACING.xs },
  title: { fontSize: 25, lineHeight: 29 },
  speechButton: {
    position: 'absolute',
    left: SPACING.lg,
    bottom: TRIANGLE_BORDER_HEIGHT + SPACING.xs,
    height: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.onAccent,
  },
}));
