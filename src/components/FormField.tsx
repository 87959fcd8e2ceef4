import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { BUTTON_HEIGHT, RADIUS, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/providers/ThemeProvider';

import { AppText } from './AppText';
import { Icon } from './Icon';

export interface FormFieldProps {
  label: string;
  hint?: string;
  error?: string;
}

export function FieldError({ message }: { message: string }): ReactElement {
  return (
    <View collapsable={false} role="alert" aria-live="polite" style={useFieldStyles().error}>
      <Icon name="alert-circle" size={16} color="danger" />
      <AppText variant="secondary" color="danger">
        {message}
      </AppText>
    </View>
  );
}

/** A label above a control, and its error or hint below. */
export function FormField({
  label,
  hint,
  error,
  children,
}: FormFieldProps & { children: ReactNode }): ReactElement {
  return (
    <View style={useFieldStyles().field}>
      <AppText variant="label">{label}</AppText>
      {children}
      {error ? <FieldError message={error} /> : null}
      {!error && hint ? <AppText variant="secondary">{hint}</AppText> : null}
    </View>
  );
}

export const useFieldStyles = createStylesHook((colors) => ({
  field: { gap: SPACING.sm },
  error: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  control: {
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  invalidControl: { borderColor: colors.danger, outlineColor: colors.danger },
}));
