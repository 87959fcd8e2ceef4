import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { SPACING } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { Slot } from '@/lib/booking/slots';
import { useColors } from '@/providers/ThemeProvider';

import { MODE_ICONS } from './appearance';

interface TimeGridProps {
  slots: Slot[];
  selectedSlotId: string | undefined;
  pendingSlotId: string | null;
  showsMode: boolean;
  onSelect(slot: Slot): void;
}

export function TimeGrid({
  slots,
  selectedSlotId,
  pendingSlotId,
  showsMode,
  onSelect,
}: TimeGridProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatTime } = useDateFormatter();

  function renderIndicator({ id, mode }: Slot): ReactElement | null {
    if (id === pendingSlotId) {
      return <ActivityIndicator color={colors.primary} aria-hidden />;
    }
    return showsMode && id !== selectedSlotId ? (
      <Icon name={MODE_ICONS[mode]} size={15} color="textSecondary" />
    ) : null;
  }

  return (
    <View role="radiogroup" aria-label={t('booking.slots.chooseTime')} style={styles.grid}>
      {slots.map((slot) => (
        <View key={slot.id} style={styles.cell}>
          <Chip
            label={formatTime(slot.start)}
            leading={renderIndicator(slot)}
            isSelected={slot.id === selectedSlotId}
            onPress={() => onSelect(slot)}
            style={styles.chip}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  // A minimum, so that large text widens a cell instead of clipping.
  cell: { minWidth: '33.3%', padding: SPACING.xs },
  chip: { paddingHorizontal: SPACING.xs },
});
