import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { SPACING } from '@/constants/theme';

interface ThreadCardProps {
  picture: ReactNode;
  title: string;
  message: string;
  children?: ReactNode;
}

/** Opens or closes the thread. */
export function ThreadCard({ picture, title, message, children }: ThreadCardProps): ReactElement {
  return (
    <Card>
      <View style={styles.summary}>
        {picture}
        <AppText variant="label" role="heading" isCentered>
          {title}
        </AppText>
        <AppText variant="secondary" isCentered>
          {message}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: SPACING.xs },
});
