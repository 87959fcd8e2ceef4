import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import type { IllustrationComponent } from '@/components/illustrations/Canvas';
import { SPACING } from '@/constants/theme';

interface IllustratedSectionProps {
  illustration: IllustrationComponent;
  title: string;
  message: string;
  children: ReactNode;
}

export function IllustratedSection({
  illustration: Picture,
  title,
  message,
  children,
}: IllustratedSectionProps): ReactElement {
  return (
    <Card>
      <View style={styles.header}>
        <Picture size={64} />
        <View collapsable={false} aria-live="polite" style={styles.texts}>
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          <AppText variant="secondary">{message}</AppText>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
