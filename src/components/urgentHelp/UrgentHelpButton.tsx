import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { createStylesHook } from '@/providers/ThemeProvider';

export function UrgentHelpButton(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Button
      variant="tonal"
      accent="danger"
      icon="phone"
      label={t('common.urgentHelp')}
      onPress={() => router.push('/urgent-help')}
      style={useStyles().pill}
    />
  );
}

/** The form that Welcome and Sign-in use. */
export function UrgentHelpLink(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Button
      variant="text"
      accent="danger"
      icon="phone"
      label={t('common.needHelpNow')}
      onPress={() => router.push('/urgent-help')}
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
