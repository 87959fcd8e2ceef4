import { useState, type ReactElement } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { TYPOGRAPHY } from '@/constants/theme';
import { useIsLocked } from '@/hooks/privacy/useLock';
import { createStylesHook, useColors } from '@/providers/ThemeProvider';

import { FormField, useFieldStyles, type FormFieldProps } from './FormField';

interface TextFieldProps extends FormFieldProps, TextInputProps {
  /** `code` is for codes and phone numbers. */
  variant?: 'body' | 'code';
}

export function TextField({
  label,
  hint,
  error,
  variant = 'body',
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const colors = useColors();
  const isLocked = useIsLocked();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FormField label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        // A shared phone's keyboard would suggest what she typed to the next person.
        autoCorrect={false}
        autoComplete="off"
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        editable={!isLocked}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          inputProps.onBlur?.(event);
        }}
        style={[
          fieldStyles.control,
          TYPOGRAPHY[variant],
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          Boolean(error) && fieldStyles.invalidControl,
          style,
        ]}
      />
    </FormField>
  );
}

const useStyles = createStylesHook((colors) => ({
  input: { color: colors.textPrimary },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
  focused: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
}));
