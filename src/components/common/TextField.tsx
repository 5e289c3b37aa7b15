import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors } from '../../theme/colors';
import { radii, spacing, typography } from '../../theme/scales';
import { AppText } from './AppText';
import { InlineError } from './InlineError';
import { Column, Row } from './Layout';

export interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  /** Shown below the field while it has no error. */
  hint?: string;
  /** Shown beside the label, such as "12 / 1,000". */
  counterText?: string;
  error?: string | null;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  counterText,
  error,
  style,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Column gap="sm">
      <Row isSpread isWrapping>
        <AppText variant="label">{label}</AppText>
        {counterText ? <AppText variant="caption">{counterText}</AppText> : null}
      </Row>
      <TextInput
        {...inputProps}
        aria-label={label}
        // A field that grows instead of scrolling lets iOS move its caret above the keyboard.
        scrollEnabled={false}
        keyboardAppearance="dark"
        placeholderTextColor={colors.hint}
        selectionColor={colors.accentGraphic}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          style,
        ]}
      />
      <InlineError message={error} />
      {hint && !error ? <AppText variant="caption">{hint}</AppText> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 50,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.field,
    backgroundColor: colors.card,
    color: colors.heading,
    fontSize: typography.body.fontSize,
  },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
  focused: { borderColor: colors.accentText },
  invalid: { borderColor: colors.errorText },
});
