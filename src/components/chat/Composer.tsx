import { MAX_MESSAGE_LENGTH, normalizeMessageText } from '@shared/message';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { SPACING, TOUCH_TARGET_SIZE, TYPOGRAPHY, type Accent } from '@/constants/theme';
import { useIsLocked } from '@/hooks/privacy/useLock';
import { createStylesHook, useColors } from '@/providers/ThemeProvider';

import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

/** The counter appears when this many characters, or fewer, remain. */
const COUNTER_THRESHOLD = 200;
const MAX_INPUT_HEIGHT = 136;

interface ComposerProps {
  text: string;
  onChangeText(text: string): void;
  /** Receives the normalized text. The caller clears `text` once the message is stored. */
  onSend(body: string): void;
  placeholder?: string;
  accent?: Accent;
  isSendDisabled?: boolean;
}

function LengthCounter({ remainingCount }: { remainingCount: number }): ReactElement {
  const { t } = useTranslation();
  const isTooLong = remainingCount < 0;
  return (
    <AppText
      variant="secondary"
      color={isTooLong ? 'danger' : 'textSecondary'}
      role={isTooLong ? 'alert' : undefined}
      style={useStyles().counter}
    >
      {t(isTooLong ? 'chat.excess' : 'chat.remaining', { count: Math.abs(remainingCount) })}
    </AppText>
  );
}

/** The input has no `maxLength`, which would cut pasted text without notice. */
export function Composer({
  text,
  onChangeText,
  onSend,
  placeholder,
  accent = 'primary',
  isSendDisabled,
}: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const isLocked = useIsLocked();
  const label = placeholder ?? t('chat.input');
  const body = normalizeMessageText(text);
  const remainingCount = MAX_MESSAGE_LENGTH - body.length;

  return (
    <View style={styles.composer}>
      {remainingCount <= COUNTER_THRESHOLD && <LengthCounter remainingCount={remainingCount} />}
      <View style={styles.row}>
        <View style={styles.field}>
          {/* An invisible copy of the text gives the field its height. */}
          <AppText aria-hidden style={[styles.text, styles.sizer]}>
            {`${text}\u200b`}
          </AppText>
          <TextInput
            multiline
            aria-label={label}
            placeholder={label}
            editable={!isLocked}
            value={text}
            onChangeText={onChangeText}
            // A shared phone's keyboard would suggest what she typed to the next person.
            autoCorrect={false}
            autoComplete="off"
            placeholderTextColor={colors.textSecondary}
            cursorColor={colors[accent]}
            style={[styles.text, styles.input, { outlineColor: colors[accent] }]}
          />
        </View>
        <IconButton
          icon="send"
          variant="filled"
          color={accent}
          label={t('chat.send')}
          isDisabled={isSendDisabled || body === '' || remainingCount < 0}
          onPress={() => onSend(body)}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  composer: {
    marginTop: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    gap: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
    backgroundColor: colors.surfaceVariant,
  },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  field: { flex: 1 },
  text: {
    ...TYPOGRAPHY.body,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: 14,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    borderWidth: 1,
  },
  sizer: { opacity: 0, overflow: 'hidden' },
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    textAlignVertical: 'top',
    color: colors.textPrimary,
    borderRadius: TOUCH_TARGET_SIZE / 2,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  counter: { paddingHorizontal: 14 },
}));
