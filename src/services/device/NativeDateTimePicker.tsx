import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { AppState, Button, Modal, Platform, StyleSheet, useColorScheme, View } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, RADIUS, SPACING } from '@/constants/theme';

import type { DateTimePickerProps } from '../Services';

/** A stopped activity refuses the dismissal, which would leave the dialog above the lock screen. */
function dismissAndroidDialog(mode: DateTimePickerProps['mode']): void {
  DateTimePickerAndroid.dismiss(mode).catch(() => {
    const subscription = AppState.addEventListener('change', () => {
      subscription.remove();
      dismissAndroidDialog(mode);
    });
  });
}

function AndroidPicker({
  mode,
  value,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DateTimePickerProps): null {
  // Opens once: the declarative component resets the selection each time its parent renders.
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour: true,
      firstDayOfWeek: 1,
      positiveButton: { label: confirmLabel },
      negativeButton: { label: cancelLabel },
      onValueChange: (_event, selection) => onConfirm(selection),
      onDismiss: onCancel,
    });
  });
  useEffect(() => {
    openDialog();
    return () => dismissAndroidDialog(mode);
  }, [mode]);
  return null;
}

function IosPicker({
  mode,
  value,
  language,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const [selection, setSelection] = useState(value);
  const colors = useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={[styles.backdrop, { backgroundColor: colors.scrim }]}>
        <View style={[styles.panel, { backgroundColor: colors.surface }]}>
          <DateTimePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={selection}
            locale={language}
            accentColor={colors.primary}
            onValueChange={(_event, nextSelection) => setSelection(nextSelection)}
          />
          <View style={styles.actions}>
            <Button title={cancelLabel} color={colors.textSecondary} onPress={onCancel} />
            <Button
              title={confirmLabel}
              color={colors.primary}
              onPress={() => onConfirm(selection)}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

export const NativeDateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  panel: { borderRadius: RADIUS.card, padding: SPACING.sm },
  actions: { flexDirection: 'row', justifyContent: 'space-around' },
});
