import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useIsConcealed } from '@/hooks/privacy/useLock';
import { createStylesHook } from '@/providers/ThemeProvider';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';

interface DialogProps {
  title: string;
  message: string;
  actions: ButtonProps[];
  dismissLabel?: string;
  onDismiss(): void;
  children?: ReactNode;
}

/** A question with its answers and a way out. It is open while it is mounted. */
export function Dialog({
  title,
  message,
  actions,
  dismissLabel,
  onDismiss,
  children,
}: DialogProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  if (useIsConcealed()) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <ScrollView style={styles.backdrop} contentContainerStyle={styles.content}>
        <Card style={styles.card}>
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          <AppText color="textSecondary">{message}</AppText>
          {children}
          {actions.map((action) => (
            <Button key={action.label} {...action} />
          ))}
          <Button
            variant="outlined"
            label={dismissLabel ?? t('common.cancel')}
            onPress={onDismiss}
          />
        </Card>
      </ScrollView>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  backdrop: { backgroundColor: colors.scrim },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
    paddingVertical: 2 * SPACING.xxl,
  },
  card: { padding: SPACING.xl },
}));
