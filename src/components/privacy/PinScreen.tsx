import { PIN_LENGTH } from '@shared/pin';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Padlock } from '@/components/illustrations/Padlock';
import { Screen } from '@/components/Screen';
import { RADIUS, SPACING } from '@/constants/theme';
import { usePinEntry } from '@/hooks/privacy/usePinEntry';
import { createStylesHook, useColors } from '@/providers/ThemeProvider';

import { Keypad } from './Keypad';

/** Below this window height in dp, the picture would push the keypad out of view. */
const MIN_HEIGHT_FOR_PICTURE = 720;

interface PinScreenProps {
  header: ReactNode;
  title: string;
  message?: string;
  /** Shown until a digit is typed. A rejection of `onSubmit` is shown in the same place. */
  error?: string;
  onSubmit(pin: string): Promise<void>;
  onBiometricPress?(): void;
  /** Shown under the keypad. */
  children?: ReactNode;
}

/** Asks for a PIN, and submits it with its last digit. */
export function PinScreen({
  header,
  title,
  message,
  error,
  onSubmit,
  onBiometricPress,
  children,
}: PinScreenProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const hasPicture = useWindowDimensions().height >= MIN_HEIGHT_FOR_PICTURE;
  const entry = usePinEntry(onSubmit);
  const errorMessage = entry.digitCount === 0 ? (entry.errorMessage ?? error) : undefined;

  return (
    <Screen header={header}>
      <View style={styles.prompt}>
        {hasPicture && <Padlock size={96} />}
        <AppText variant="heading" role="heading" isCentered>
          {title}
        </AppText>
        <View
          accessible
          role="img"
          aria-label={t('privacy.pin.progress', { count: entry.digitCount, total: PIN_LENGTH })}
          aria-live="polite"
          style={styles.dots}
        >
          {Array.from({ length: PIN_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.dot,
                index < entry.digitCount && styles.filledDot,
                Boolean(errorMessage) && styles.invalidDot,
              ]}
            />
          ))}
        </View>
        <View style={styles.feedback}>
          {entry.isPending && (
            <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
          )}
          {errorMessage ? (
            <AppText role="alert" aria-live="polite" color="danger" isCentered>
              {errorMessage}
            </AppText>
          ) : null}
          {message && !errorMessage && !entry.isPending ? (
            <AppText color="textSecondary" isCentered>
              {message}
            </AppText>
          ) : null}
        </View>
      </View>
      <Keypad
        isDisabled={entry.isThrottled || entry.isPending}
        onDigitPress={entry.appendDigit}
        onDeletePress={entry.deleteDigit}
        onBiometricPress={onBiometricPress}
      />
      {children}
    </Screen>
  );
}

const useStyles = createStylesHook((colors) => ({
  prompt: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
  dots: { flexDirection: 'row', gap: SPACING.lg },
  dot: {
    width: 20,
    height: 20,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.primary,
  },
  filledDot: { backgroundColor: colors.primary },
  invalidDot: { borderColor: colors.danger },
  // Two lines of text, so that the keys do not move when a message appears.
  feedback: { minHeight: 44 },
}));
