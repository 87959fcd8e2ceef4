import { haveBothJoined } from '@shared/bookingTimes';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { ButtonRow } from '@/components/booking/ButtonRow';
import { Dialog } from '@/components/Dialog';
import { FieldError } from '@/components/FormField';
import { SPACING } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';

import type { RoomProps } from './RoomProps';

export function ProfessionalActions({
  room,
  booking,
  onOpenNote,
}: RoomProps & { onOpenNote(): void }): ReactElement | null {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const ending = useAction(
    async () => {
      await room.endConsultation();
      onOpenNote();
    },
    { errorDisplay: 'inline' },
  );

  function closeDialog(): void {
    ending.reset();
    setIsConfirming(false);
  }

  if (isKeyboardVisible) {
    return null;
  }
  return (
    <View style={styles.actions}>
      <ButtonRow
        buttons={[
          {
            variant: 'outlined',
            icon: 'edit-3',
            label: t('consultation.note.open'),
            onPress: onOpenNote,
          },
          {
            variant: 'tonal',
            icon: 'check-circle',
            label: t('consultation.end.action'),
            isDisabled: !haveBothJoined(booking),
            onPress: () => setIsConfirming(true),
          },
        ]}
      />
      {isConfirming && (
        <Dialog
          title={t('consultation.end.title')}
          message={t('consultation.end.message')}
          actions={[
            {
              label: t('consultation.end.confirm'),
              isLoading: ending.isPending,
              onPress: ending.run,
            },
          ]}
          onDismiss={closeDialog}
        >
          {ending.errorMessage ? <FieldError message={ending.errorMessage} /> : null}
        </Dialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
