import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useBubbleStyles } from '@/components/chat/MessageBubble';
import { Icon, type IconName } from '@/components/Icon';
import { ListenButton } from '@/components/ListenButton';
import { Tag } from '@/components/Tag';
import { Touchable } from '@/components/Touchable';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import type { AiReply } from '@/lib/assistant/thread';
import { createStylesHook } from '@/providers/ThemeProvider';

import { BookButton } from './BookButton';

const KIND_ICONS: Record<AiReply['kind'], IconName> = {
  library: 'book-open',
  model: 'cpu',
  doseReferral: 'shield',
  noAnswer: 'help-circle',
  greeting: 'smile',
  emergency: 'alert-triangle',
};

function ArticleLink({ id, title }: AiReply['articles'][number]): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const styles = useStyles();
  return (
    <Touchable
      role="link"
      aria-label={t('assistant.readArticle', { title })}
      onPress={() => router.push(`/article/${id}`)}
      style={styles.link}
    >
      <Icon name="file-text" size={18} color="assistant" />
      <AppText variant="label" color="assistant" style={styles.flexible}>
        {title}
      </AppText>
      <Icon name="chevron-right" size={18} color="textSecondary" />
    </Touchable>
  );
}

export function ReplyCard({ reply }: { reply: AiReply }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const bubbleStyles = useBubbleStyles();
  const { kind, heading, body, articles, disclaimer } = reply;

  return (
    <View role="article" style={[bubbleStyles.bubble, bubbleStyles.peerBubble, styles.card]}>
      <View style={styles.header}>
        <View style={[styles.flexible, styles.titles]}>
          <Tag
            accent="assistant"
            icon={KIND_ICONS[kind]}
            label={t(`assistant.replyKinds.${kind}`)}
          />
          {heading ? <AppText variant="label">{heading}</AppText> : null}
        </View>
        <ListenButton
          isCompact
          accent="assistant"
          text={[heading, body, disclaimer].filter(Boolean).join('\n')}
        />
      </View>
      <AppText>{body}</AppText>
      {(kind === 'noAnswer' || kind === 'doseReferral') && (
        <BookButton variant="tonal" accent="assistant" />
      )}
      <AppText variant="secondary">{disclaimer}</AppText>
      {articles.length > 0 && (
        <View style={styles.links}>
          {articles.map((article) => (
            <ArticleLink key={article.id} {...article} />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    maxWidth: '100%',
    alignSelf: 'stretch',
    marginRight: SPACING.md,
    paddingVertical: SPACING.md,
    gap: SPACING.sm,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  titles: { gap: 6 },
  flexible: { flex: 1 },
  links: { marginBottom: -SPACING.sm },
  link: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
  },
}));
