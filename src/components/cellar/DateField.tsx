import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { getDevice } from '../../device/deviceRegistry';
import { spacing } from '../../theme/scales';
import { formatCalendarDate, getToday } from '../../utils/calendarDates';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';
import { FIELD_FRAME } from './fieldFrame';

interface DateFieldProps {
  label: string;
  value: string | null;
  onChange(date: string): void;
  /** Makes the date optional. */
  onClear?: () => void;
}

/** A calendar date up to today, chosen with the system's picker. */
export function DateField({ label, value, onChange, onClear }: DateFieldProps) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { DatePicker } = getDevice();
  const text = value ? formatCalendarDate(value) : 'Choose a date';
  return (
    <Column gap="sm">
      <AppText variant="label">{label}</AppText>
      <Row style={FIELD_FRAME}>
        <Touchable
          label={`${label}: ${text}`}
          onPress={() => {
            Keyboard.dismiss();
            setIsPickerOpen(true);
          }}
          style={styles.target}
        >
          <Row gap="md">
            <Icon name="calendar-outline" color="accentText" />
            <AppText color={value ? 'heading' : 'hint'}>{text}</AppText>
          </Row>
        </Touchable>
        {value !== null && onClear && (
          <IconButton
            label="Clear the date"
            icon="close-circle"
            size={20}
            color="hint"
            onPress={onClear}
          />
        )}
      </Row>
      {isPickerOpen && (
        <DatePicker
          label={label}
          value={value ?? getToday()}
          maximumDate={getToday()}
          onConfirm={date => {
            setIsPickerOpen(false);
            onChange(date);
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, justifyContent: 'center', paddingHorizontal: spacing.md },
});
