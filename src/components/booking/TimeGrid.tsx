import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { SPACING } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { Slot } from '@/lib/booking/slots';
import { useColors } from '@/providers/ThemeProvider';

import { MODE_ICONS } from './appearance';

/** Two rows. */
const COLLAPSED_SLOT_COUNT = 6;

interface TimeGridProps {
  slots: Slot[];
  selectedSlotId: string | undefined;
  pendingSlotId: string | null;
  showsMode: boolean;
  onSelect(slot: Slot): void;
}

/** A long day collapses around the selected time, which keeps the submit button in view. */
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
  const [expandedForSlotId, setExpandedForSlotId] = useState<string>();

  const selectedIndex = slots.findIndex(({ id }) => id === selectedSlotId);
  const isCollapsed =
    selectedIndex >= 0 &&
    slots.length > COLLAPSED_SLOT_COUNT &&
    expandedForSlotId !== selectedSlotId;
  const firstIndex = selectedIndex - (selectedIndex % COLLAPSED_SLOT_COUNT);
  const shownSlots = isCollapsed
    ? slots.slice(firstIndex, firstIndex + COLLAPSED_SLOT_COUNT)
    : slots;

  function renderIndicator({ id, mode }: Slot): ReactElement | null {
    if (id === pendingSlotId) {
      return <ActivityIndicator color={colors.primary} aria-hidden />;
    }
    return showsMode && id !== selectedSlotId ? (
      <Icon name={MODE_ICONS[mode]} size={15} color="textSecondary" />
    ) : null;
  }

  return (
    <>
      <View role="radiogroup" aria-label={t('booking.slots.chooseTime')} style={styles.grid}>
        {shownSlots.map((slot) => (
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
      {isCollapsed && (
        <Button
          variant="text"
          label={t('booking.slots.showAllTimes')}
          onPress={() => setExpandedForSlotId(selectedSlotId)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  // A minimum, so that large text widens a cell instead of clipping.
  cell: { minWidth: '33.3%', padding: SPACING.xs },
  chip: { paddingHorizontal: SPACING.xs },
});
