import type { DatePickerProps } from '../../../src/device/types';
import { DeviceDialog } from './DeviceDialog';

export function DatePicker({ label, value, maximumDate, onConfirm, onCancel }: DatePickerProps) {
  return (
    <DeviceDialog
      title={label}
      submitLabel="Set date"
      onSubmit={values => onConfirm(String(values.get('date')))}
      onCancel={onCancel}
    >
      <label>
        Choose a day
        <input type="date" name="date" defaultValue={value} max={maximumDate} required />
      </label>
    </DeviceDialog>
  );
}
