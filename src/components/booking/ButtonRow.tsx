import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '@/components/Button';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';

/** Buttons of equal width, side by side. */
export function ButtonRow({ buttons }: { buttons: ButtonProps[] }): ReactElement {
  return (
    <View style={styles.row}>
      {buttons.map((button) => (
        <Button key={button.label} {...button} style={styles.button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1, minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: SPACING.sm },
});
