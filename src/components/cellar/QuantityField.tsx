import clamp from 'lodash/clamp';
import type { Ref } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { colors } from '../../theme/colors';
import { MIN_TOUCH_SIZE, typography } from '../../theme/scales';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { InlineError } from '../common/InlineError';
import { Column, Row } from '../common/Layout';
import { FIELD_FRAME } from './fieldFrame';

interface QuantityFieldProps {
  label: string;
  value: string;
  maxQuantity: number;
  error?: string;
  onChange(value: string): void;
  ref?: Ref<TextInput>;
}

/** A number of bottles, typed or stepped. */
export function QuantityField({
  label,
  value,
  maxQuantity,
  error,
  onChange,
  ref,
}: QuantityFieldProps) {
  const quantity = parseInt(value, 10) || 0;
  const stepQuantity = (delta: number) => onChange(String(clamp(quantity + delta, 1, maxQuantity)));
  return (
    <Column gap="sm">
      <AppText variant="label">{label}</AppText>
      <Row style={[FIELD_FRAME, Boolean(error) && styles.invalid]}>
        <IconButton
          label="One fewer"
          icon="remove"
          color="accentText"
          disabled={quantity <= 1}
          onPress={() => stepQuantity(-1)}
        />
        <TextInput
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          inputMode="numeric"
          selectTextOnFocus
          keyboardAppearance="dark"
          selectionColor={colors.accentGraphic}
          style={styles.input}
        />
        <IconButton
          label="One more"
          icon="add"
          color="accentText"
          disabled={quantity >= maxQuantity}
          onPress={() => stepQuantity(1)}
        />
      </Row>
      <InlineError message={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  invalid: { borderColor: colors.errorText },
  input: {
    flex: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    color: colors.heading,
    fontSize: typography.heading.fontSize,
    fontWeight: typography.heading.fontWeight,
    textAlign: 'center',
  },
});
