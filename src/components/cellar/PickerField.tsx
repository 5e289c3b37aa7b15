import type { ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { spacing } from '../../theme/scales';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { InlineError } from '../common/InlineError';
import { Column, Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';
import { FIELD_FRAME } from './fieldFrame';

interface PickerFieldProps {
  label: string;
  icon: IconName;
  text: string | null;
  placeholder: string;
  error?: string;
  /** A button at the end of the field. */
  action?: ReactNode;
  onPress(): void;
}

/** A form field that opens a picker instead of the keyboard. */
export function PickerField({
  label,
  icon,
  text,
  placeholder,
  error,
  action,
  onPress,
}: PickerFieldProps) {
  return (
    <Column gap="sm">
      <AppText variant="label">{label}</AppText>
      <Row style={FIELD_FRAME}>
        <Touchable
          label={`${label}: ${text ?? placeholder}`}
          onPress={() => {
            Keyboard.dismiss();
            onPress();
          }}
          style={styles.target}
        >
          <Row gap="md">
            <Icon name={icon} color="secondary" />
            <AppText color={text ? 'heading' : 'hint'}>{text ?? placeholder}</AppText>
          </Row>
        </Touchable>
        {action}
      </Row>
      <InlineError message={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, justifyContent: 'center', paddingHorizontal: spacing.md },
});
