import type { ReactElement } from 'react';

import { RADIUS, TOUCH_TARGET_SIZE, type ColorName } from '@/constants/theme';
import { createStylesHook, useColors } from '@/providers/ThemeProvider';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  variant?: 'outlined' | 'filled' | 'plain';
  /** The icon's color, or the background's when `variant` is `filled`. */
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  color,
  isDisabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const isFilled = variant === 'filled';
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        variant === 'outlined' && styles.outlined,
        isFilled && { backgroundColor: colors[color ?? 'primary'] },
      ]}
    >
      <Icon name={icon} color={isFilled ? 'onAccent' : color} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.outlineVariant },
}));
