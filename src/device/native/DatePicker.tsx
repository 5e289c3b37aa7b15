import DateTimePicker from '@react-native-community/datetimepicker';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import { Sheet } from '../../components/common/Sheet';
import { colors } from '../../theme/colors';
import type { DatePickerProps } from '../types';

/** The iOS calendar, in a sheet. Android has a system dialog; see DatePicker.android.tsx. */
export function DatePicker({ label, value, maximumDate, onConfirm, onCancel }: DatePickerProps) {
  const [selectedDate, setSelectedDate] = useState(parseISO(value));
  return (
    <Sheet title={label} onClose={onCancel}>
      <DateTimePicker
        mode="date"
        display="inline"
        themeVariant="dark"
        accentColor={colors.accentText}
        value={selectedDate}
        maximumDate={parseISO(maximumDate)}
        onValueChange={(_event, date) => setSelectedDate(date)}
        style={styles.calendar}
      />
      <Button
        label="Done"
        onPress={() => onConfirm(formatISO(selectedDate, { representation: 'date' }))}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
