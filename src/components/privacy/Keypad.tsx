import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { createStylesHook, useColors } from '@/providers/ThemeProvider';

const DIGIT_ROWS = ['123', '456', '789'];

function FingerprintIcon(): ReactElement {
  return (
    <Svg width={34} height={34} viewBox="0 0 24 24">
      <Path
        d="M6.5 4.2a10 10 0 0 1 11 0M4 15c.4-1 .5-2 .5-3a7.5 6 0 0 1 15 0c0 1.5-.1 3-.4 4.5M6.2 19c1.4-2 2-4.3 2-6.5a3.8 3.2 0 0 1 7.6 0c0 3.2-.6 6.2-1.9 9M12 12.8c0 3-.8 5.8-2.3 8.2"
        fill="none"
        stroke={useColors().primary}
        strokeWidth={1.6}
        strokeLinecap="round"
      />
    </Svg>
  );
}

interface KeypadProps {
  isDisabled: boolean;
  onDigitPress(digit: string): void;
  onDeletePress(): void;
  /** Adds a fingerprint key. */
  onBiometricPress?(): void;
}

/** The app's own keys, so that the phone's keyboard never sees the PIN. */
export function Keypad({
  isDisabled,
  onDigitPress,
  onDeletePress,
  onBiometricPress,
}: KeypadProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  function renderDigitKey(digit: string): ReactElement {
    return (
      <Touchable
        key={digit}
        aria-label={digit}
        disabled={isDisabled}
        onPress={() => onDigitPress(digit)}
        style={[styles.key, styles.digitKey]}
      >
        <AppText variant="display" maxFontSizeMultiplier={1.2}>
          {digit}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={styles.keypad}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits} style={styles.row}>
          {[...digits].map(renderDigitKey)}
        </View>
      ))}
      <View style={styles.row}>
        {onBiometricPress ? (
          <Touchable
            aria-label={t('privacy.lock.biometricKey')}
            onPress={onBiometricPress}
            style={styles.key}
          >
            <FingerprintIcon />
          </Touchable>
        ) : (
          <View style={styles.key} />
        )}
        {renderDigitKey('0')}
        <Touchable
          aria-label={t('privacy.pin.deleteDigit')}
          disabled={isDisabled}
          onPress={onDeletePress}
          style={styles.key}
        >
          <Icon name="delete" size={28} color="textSecondary" />
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  keypad: { flexGrow: 1, maxHeight: 312, gap: SPACING.sm },
  row: { flexGrow: 1, minHeight: 56, flexDirection: 'row', gap: SPACING.sm },
  key: {
    flex: 1,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: 'transparent',
    alignItems: 'center',
    justifyContent: 'center',
  },
  digitKey: {
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
    boxShadow: `0 3px 8px ${colors.shadow}`,
  },
}));
