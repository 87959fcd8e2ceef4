import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/providers/ThemeProvider';

import { AppText } from './AppText';
import type { Choice } from './Chip';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  choices: readonly Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  choices,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View collapsable={false} role="tablist" style={styles.track}>
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={choice.value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={{ top: SPACING.xs, bottom: SPACING.xs }}
            onPress={() => onChange(choice.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <AppText
              variant="label"
              color={isSelected ? 'primary' : 'textSecondary'}
              isCentered
              maxFontSizeMultiplier={1.3}
            >
              {choice.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    flexDirection: 'row',
    padding: SPACING.xs,
    borderRadius: RADIUS.chip,
    backgroundColor: colors.outlineVariant,
  },
  segment: {
    flex: 1,
    minHeight: 40,
    borderRadius: RADIUS.chip - SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedSegment: { backgroundColor: colors.surface },
}));
