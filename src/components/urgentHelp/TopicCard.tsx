import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import type { IllustrationComponent } from '@/components/illustrations/Canvas';
import { SPACING } from '@/constants/theme';

interface TopicCardProps {
  illustration: IllustrationComponent;
  title: string;
  /** Shown under the title. */
  tag?: ReactNode;
  message: string;
  children?: ReactNode;
}

export function TopicCard({
  illustration: Illustration,
  title,
  tag,
  message,
  children,
}: TopicCardProps): ReactElement {
  return (
    <Card>
      <View style={styles.headline}>
        <Illustration size={80} />
        <View style={styles.texts}>
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          {tag}
        </View>
      </View>
      <AppText>{message}</AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: SPACING.xs },
});
