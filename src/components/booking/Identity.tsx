import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SPACING } from '@/constants/theme';

interface IdentityProps {
  picture: ReactNode;
  title: string;
  subtitle?: string;
  children?: ReactNode;
}

/** A portrait beside a heading, at the top of a card or a sheet. */
export function Identity({ picture, title, subtitle, children }: IdentityProps): ReactElement {
  return (
    <View style={styles.row}>
      {picture}
      <View style={styles.texts}>
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
});
