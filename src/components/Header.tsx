import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useGoBack } from '@/hooks/useGoBack';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface HeaderProps {
  title: string;
  /** A small line above the title. */
  overline?: string;
  leading?: ReactNode;
  actions?: ReactNode;
}

export function Header({ title, overline, leading, actions }: HeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {leading}
      <View style={styles.titles}>
        {overline ? <AppText variant="secondary">{overline}</AppText> : null}
        <AppText variant="title" role="heading" numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {title}
        </AppText>
      </View>
      {actions}
    </View>
  );
}

export function BackButton({ onPress }: { onPress?(): void }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return <IconButton icon="arrow-left" label={t('common.back')} onPress={onPress ?? goBack} />;
}

/** The header of a screen that was opened from another. */
export function BackHeader({
  onBack,
  ...header
}: Omit<HeaderProps, 'leading'> & { onBack?(): void }): ReactElement {
  return <Header {...header} leading={<BackButton onPress={onBack} />} />;
}

const styles = StyleSheet.create({
  header: {
    minHeight: 72,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  titles: { flex: 1 },
});
