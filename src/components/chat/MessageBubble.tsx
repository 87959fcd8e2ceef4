import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SPACING, type Accent, type ColorName } from '@/constants/theme';
import { getLocalTime } from '@/lib/dates';
import { createStylesHook, useColors } from '@/providers/ThemeProvider';

import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';

type DeliveryState = 'pending' | 'sent' | 'failed';

const DELIVERY_ICONS: Record<DeliveryState, IconName> = {
  pending: 'clock',
  sent: 'check',
  failed: 'alert-circle',
};

interface MessageBubbleProps {
  body: string;
  sentAt: string;
  isOwn: boolean;
  /** Read by screen readers before a message that is not the user's own. */
  authorName?: string;
  delivery?: DeliveryState;
  accent?: Accent;
  /** Shown under the bubble. */
  children?: ReactNode;
}

function getPalette(
  isOwn: boolean,
  delivery: DeliveryState | undefined,
  accent: Accent,
): Record<'background' | 'text' | 'detail', ColorName> {
  if (!isOwn) {
    return { background: 'surface', text: 'textPrimary', detail: 'textSecondary' };
  }
  if (delivery === 'pending') {
    return { background: `${accent}Container`, text: 'textPrimary', detail: 'textSecondary' };
  }
  if (delivery === 'failed') {
    return { background: 'dangerContainer', text: 'textPrimary', detail: 'danger' };
  }
  return { background: accent, text: 'onAccent', detail: 'onAccent' };
}

export const MessageBubble = memo(function MessageBubble({
  body,
  sentAt,
  isOwn,
  authorName,
  delivery,
  accent = 'primary',
  children,
}: MessageBubbleProps): ReactElement {
  const { t } = useTranslation();
  const styles = useBubbleStyles();
  const palette = getPalette(isOwn, delivery, accent);
  const backgroundColor = useColors()[palette.background];
  const time = getLocalTime(sentAt);
  const deliveryLabel = delivery && t(`chat.delivery.${delivery}`);
  const spokenParts = [isOwn ? t('chat.ownAuthor') : authorName, body, time, deliveryLabel];

  return (
    <View style={styles.message}>
      <View
        accessible
        role="article"
        aria-label={spokenParts.filter(Boolean).join(', ')}
        style={[styles.bubble, isOwn ? styles.ownBubble : styles.peerBubble, { backgroundColor }]}
      >
        <AppText color={palette.text}>{body}</AppText>
        <View style={styles.details}>
          <AppText variant="secondary" color={palette.detail}>
            {delivery === 'pending' || delivery === 'failed' ? deliveryLabel : time}
          </AppText>
          {delivery && <Icon name={DELIVERY_ICONS[delivery]} size={14} color={palette.detail} />}
        </View>
      </View>
      {children}
    </View>
  );
});

export const useBubbleStyles = createStylesHook((colors) => ({
  message: { gap: SPACING.sm },
  bubble: {
    maxWidth: '84%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    gap: 2,
    borderRadius: 20,
  },
  ownBubble: { alignSelf: 'flex-end', borderBottomRightRadius: 6 },
  peerBubble: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: 6,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  details: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-end', gap: SPACING.xs },
}));
