import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { getDevice } from '../../device/deviceRegistry';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/scales';
import { formatCalendarDate, getToday } from '../../utils/calendarDates';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';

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
      <Row style={styles.field}>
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
  field: {
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.field,
    backgroundColor: colors.card,
  },
  target: { flex: 1, paddingHorizontal: spacing.md },
});
