import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { SPACING } from '@/constants/theme';

interface PictureRowProps {
  picture: ReactNode;
  title: string;
  detail: string;
  onPress(): void;
}

/** A choice that leads with its picture. The whole card is the touch target. */
export function PictureRow({ picture, title, detail, onPress }: PictureRowProps): ReactElement {
  return (
    <Touchable aria-label={`${title}. ${detail}`} onPress={onPress}>
      <Card style={styles.card}>
        {picture}
        <View style={styles.texts}>
          <AppText variant="heading">{title}</AppText>
          <AppText variant="secondary">{detail}</AppText>
        </View>
        <Icon name="chevron-right" color="textSecondary" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 10, gap: 0 },
  texts: { flex: 1, marginLeft: SPACING.md, gap: 2 },
});
