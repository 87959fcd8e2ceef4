import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { createStylesHook } from '@/providers/ThemeProvider';

function openUrgentHelp(): void {
  router.push('/urgent-help');
}

interface UrgentHelpButtonProps {
  /** Replaces the navigation, for a screen outside the navigator. */
  onPress?(): void;
}

export function UrgentHelpButton({
  onPress = openUrgentHelp,
}: UrgentHelpButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      variant="tonal"
      accent="danger"
      icon="phone"
      label={t('common.urgentHelp')}
      onPress={onPress}
      style={useStyles().pill}
    />
  );
}

/** The form that Welcome and Sign-in use. */
export function UrgentHelpLink(): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      variant="text"
      accent="danger"
      icon="phone"
      label={t('common.needHelpNow')}
      onPress={openUrgentHelp}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  pill: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    gap: 6,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.dangerOutline,
  },
}));
