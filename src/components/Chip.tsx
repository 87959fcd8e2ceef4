import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, SPACING, TOUCH_TARGET_SIZE, type Accent } from '@/constants/theme';
import { createStylesHook, useColors } from '@/providers/ThemeProvider';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  /** A `button` chip opens something, and shows no check mark. */
  role?: 'radio' | 'checkbox' | 'button';
  accent?: Accent;
  leading?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  isSelected,
  onPress,
  role = 'radio',
  accent = 'primary',
  leading,
  style,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const isButton = role === 'button';
  const contentColor = isSelected ? accent : 'textPrimary';
  const selectedStyle = {
    backgroundColor: colors[`${accent}Container`],
    borderColor: colors[accent],
  };
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isButton ? undefined : isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && selectedStyle, style]}
    >
      {leading}
      <AppText variant="label" color={contentColor} isCentered>
        {label}
      </AppText>
      {(isButton || isSelected) && (
        <Icon name={isButton ? 'chevron-down' : 'check'} size={16} color={contentColor} />
      )}
    </Touchable>
  );
}

export interface Choice<Value> {
  value: Value;
  label: string;
  leading?: ReactNode;
}

interface ChoiceGroupProps<Value> {
  /** Read by screen readers. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | null;
  onChange(value: Value): void;
  accent?: Accent;
  /** Lays the chips out in columns of equal width, instead of at their natural width. */
  columnCount?: number;
  chipStyle?: StyleProp<ViewStyle>;
}

/** Chips of which one is selected. */
export function ChoiceGroup<Value extends string | number>({
  label,
  choices,
  value,
  onChange,
  accent,
  columnCount,
  chipStyle,
}: ChoiceGroupProps<Value>): ReactElement {
  const styles = useStyles();
  // One more chip of this basis would not fit beside the gaps, so each line holds `columnCount`.
  const columnStyle: ViewStyle | undefined = columnCount
    ? {
        flexGrow: 1,
        flexBasis: `${100 / (columnCount + 1)}%`,
        paddingHorizontal: SPACING.xs,
        minHeight: 54,
      }
    : undefined;
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {choices.map((choice) => (
        <Chip
          key={choice.value}
          label={choice.label}
          leading={choice.leading}
          accent={accent}
          isSelected={choice.value === value}
          onPress={() => onChange(choice.value)}
          style={[columnStyle, chipStyle]}
        />
      ))}
    </View>
  );
}

interface MultipleChoiceGroupProps<Value> {
  choices: readonly Choice<Value>[];
  values: readonly Value[];
  onChange(values: Value[]): void;
  accent?: Accent;
  chipStyle?: StyleProp<ViewStyle>;
}

/** Chips of which any number are selected. Selected values that have no chip are kept. */
export function MultipleChoiceGroup<Value extends string | number>({
  choices,
  values,
  onChange,
  accent,
  chipStyle,
}: MultipleChoiceGroupProps<Value>): ReactElement {
  const styles = useStyles();

  function toggleValue(value: Value): void {
    onChange(
      values.includes(value) ? values.filter((other) => other !== value) : [...values, value],
    );
  }

  return (
    <View style={styles.group}>
      {choices.map(({ value, label, leading }) => (
        <Chip
          key={value}
          role="checkbox"
          label={label}
          leading={leading}
          accent={accent}
          isSelected={values.includes(value)}
          onPress={() => toggleValue(value)}
          style={chipStyle}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  chip: {
    minHeight: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.chip,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
}));
