import { useState } from 'react';
import { getDevice } from '../../device/deviceRegistry';
import { formatCalendarDate, getToday } from '../../utils/calendarDates';
import { IconButton } from '../common/IconButton';
import { Column } from '../common/Layout';
import { PickerField } from './PickerField';

interface DateFieldProps {
  label: string;
  value: string | null;
  error?: string;
  onChange(date: string): void;
  /** Makes the date optional. */
  onClear?: () => void;
}

/** A calendar date up to today, chosen with the system's picker. */
export function DateField({ label, value, error, onChange, onClear }: DateFieldProps) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { DatePicker } = getDevice();
  return (
    <Column>
      <PickerField
        label={label}
        icon="calendar-outline"
        text={value && formatCalendarDate(value)}
        placeholder="Choose a date"
        error={error}
        onPress={() => setIsPickerOpen(true)}
        action={
          value !== null &&
          onClear && (
            <IconButton
              label="Clear the date"
              icon="close-circle"
              size={20}
              color="hint"
              onPress={onClear}
            />
          )
        }
      />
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
