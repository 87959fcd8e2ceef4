import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, type Accent } from '@/constants/theme';
import { useColors } from '@/providers/ThemeProvider';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface NoticeProps {
  text: string;
  title?: string;
  accent?: Accent;
  icon?: IconName;
  /** Buttons, shown under the text. */
  children?: ReactNode;
}

/** A tinted message. With the `danger` accent, it is a live region for screen readers. */
export function Notice({
  text,
  title,
  accent = 'warning',
  icon = 'info',
  children,
}: NoticeProps): ReactElement {
  const colors = useColors();
  const isAlert = accent === 'danger';
  return (
    <View
      collapsable={false}
      role={isAlert ? 'alert' : undefined}
      aria-live={isAlert ? 'polite' : undefined}
      style={[styles.notice, { backgroundColor: colors[`${accent}Container`] }]}
    >
      <View style={styles.message}>
        <Icon name={icon} size={20} color={accent} />
        <View style={styles.texts}>
          {title ? (
            <AppText variant="label" color={accent}>
              {title}
            </AppText>
          ) : null}
          <AppText color={title ? 'textPrimary' : accent}>{text}</AppText>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: RADIUS.button, padding: SPACING.md, gap: SPACING.md },
  message: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
