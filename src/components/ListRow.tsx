import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING, type ColorName } from '@/constants/theme';
import { createStylesHook } from '@/providers/ThemeProvider';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface RowContentProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  /** An IconCircle or a small illustration. */
  leading?: ReactNode;
  /** Shown under the subtitle. */
  children?: ReactNode;
}

function RowContent({
  title,
  subtitle,
  titleColor,
  leading,
  children,
}: RowContentProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      {leading}
      <View style={styles.texts}>
        <AppText variant="label" color={titleColor}>
          {title}
        </AppText>
        {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
        {children}
      </View>
    </>
  );
}

interface ListRowProps extends RowContentProps {
  /** Replaces the chevron of a tappable row. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({ trailing, onPress, ...content }: ListRowProps): ReactElement {
  const styles = useStyles();
  if (!onPress) {
    return (
      <View style={styles.row}>
        <RowContent {...content} />
        {trailing}
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <RowContent {...content} />
      {trailing ?? <Icon name="chevron-right" />}
    </Touchable>
  );
}

interface ToggleRowProps extends RowContentProps {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the touch target, so the switch only displays the value. */
export function SwitchRow({ value, onChange, ...content }: ToggleRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <RowContent {...content} />
      <View style={[styles.track, value && styles.checkedTrack]}>
        <View style={[styles.thumb, value && styles.checkedThumb]} />
      </View>
    </Touchable>
  );
}

export function CheckboxRow({ value, onChange, ...content }: ToggleRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <RowContent {...content} />
      <View style={[styles.box, value && styles.checkedBox]}>
        {value && <Icon name="check" color="onAccent" />}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    minHeight: 60,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  texts: { flex: 1 },
  track: {
    width: 52,
    height: 32,
    padding: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.textSecondary,
    justifyContent: 'center',
  },
  checkedTrack: {
    alignItems: 'flex-end',
    backgroundColor: colors.primary,
    borderColor: colors.primary,
  },
  thumb: {
    width: 20,
    height: 20,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.textSecondary,
  },
  checkedThumb: { backgroundColor: colors.onAccent },
  box: {
    width: 34,
    height: 34,
    borderRadius: 11,
    borderWidth: 2,
    borderColor: colors.textSecondary,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checkedBox: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
