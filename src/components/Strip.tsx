import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { createStylesHook } from '@/providers/ThemeProvider';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';

interface StripProps {
  icon: IconName;
  text: string;
  action?: { icon: IconName; label: string; onPress(): void; isDisabled?: boolean };
}

/** A full-width status line under a header. */
export function Strip({ icon, text, action }: StripProps): ReactElement {
  const styles = useStyles();
  return (
    <View collapsable={false} role="status" aria-live="polite" style={styles.strip}>
      <Icon name={icon} size={18} color="warning" />
      <AppText variant="secondary" color="warning" style={styles.text}>
        {text}
      </AppText>
      {action && <IconButton {...action} variant="plain" color="warning" />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    marginBottom: SPACING.sm,
    backgroundColor: colors.warningContainer,
  },
  text: { flex: 1, paddingVertical: SPACING.sm },
}));
