import { useState, type ReactElement } from 'react';
import { Button, Modal, StyleSheet, TextInput, View } from 'react-native';

import { LIGHT_COLORS, RADIUS, SPACING } from '@/constants/theme';
import { getLocalDate, getLocalInstant, getLocalTime } from '@/lib/dates';
import type { DateTimePickerProps } from '@/services/Services';

/** Takes the value as text: `YYYY-MM-DD` for a date, `HH:mm` for a time. */
export function FakeDateTimePicker({
  mode,
  value,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const [text, setText] = useState(mode === 'date' ? getLocalDate(value) : getLocalTime(value));
  const selection =
    mode === 'date' ? getLocalInstant(text, '12:00') : getLocalInstant(getLocalDate(value), text);
  return (
    <Modal transparent onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <View style={styles.panel}>
          <TextInput
            aria-label="Picker value"
            autoFocus
            placeholder={mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm'}
            value={text}
            onChangeText={setText}
            style={styles.input}
          />
          <Button
            title={confirmLabel}
            color={LIGHT_COLORS.primary}
            disabled={Number.isNaN(selection.getTime())}
            onPress={() => onConfirm(selection)}
          />
          <Button title={cancelLabel} color={LIGHT_COLORS.textSecondary} onPress={onCancel} />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    justifyContent: 'center',
    padding: SPACING.xxl,
    backgroundColor: LIGHT_COLORS.scrim,
  },
  panel: {
    padding: SPACING.xl,
    gap: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: LIGHT_COLORS.surface,
  },
  input: { padding: SPACING.md, fontSize: 20, textAlign: 'center' },
});
