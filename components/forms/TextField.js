import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Platform, TextInput } from 'react-native';
import { useTheme } from '../../theme/ThemeContext.js';
import { Field, useInputStyles } from './Field.js';

/** The decimal pad of iOS has no minus sign, hyphen or colon. */
export const NUMBER_KEYBOARD = Platform.select({ ios: 'numbers-and-punctuation', default: 'numeric' });

export function Input({ invalid, style, onFocus, onBlur, ...inputProps }) {
  const styles = useInputStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const createFocusHandler = (focused, listener) => (event) => {
    setIsFocused(focused);
    listener?.(event);
  };
  return (
    <TextInput
      aria-invalid={invalid}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      placeholderTextColor={colors.mutedText}
      // iOS makes the selection translucent by itself; Android does not.
      selectionColor={Platform.OS === 'ios' ? colors.link : colors.border}
      cursorColor={colors.link}
      selectionHandleColor={colors.link}
      onFocus={createFocusHandler(true, onFocus)}
      onBlur={createFocusHandler(false, onBlur)}
      style={[
        styles.input,
        inputProps.multiline && styles.multiline,
        isFocused && styles.focused,
        invalid && styles.invalid,
        style,
      ]}
      {...inputProps}
    />
  );
}

export function SearchInput({ label, placeholder = label, ...inputProps }) {
  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={placeholder}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      {...inputProps}
    />
  );
}

/** A text input bound to the field `name` of `form`. */
export function TextField({ form, name, label, hint, style, ...inputProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error, invalid },
  } = useController({ control: form.control, name });
  return (
    <Field label={label} hint={hint} errorMessage={error?.message} style={style}>
      <Input
        ref={ref}
        aria-label={label}
        invalid={invalid}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        {...inputProps}
      />
    </Field>
  );
}
