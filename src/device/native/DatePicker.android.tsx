import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent } from 'react';
import type { DatePickerProps } from '../types';

/** Uses the imperative API, because the library's component resets the dialog on each render. */
export function DatePicker({ value, maximumDate, onConfirm, onCancel }: DatePickerProps) {
  const confirmDate = useEffectEvent((date: Date) =>
    onConfirm(formatISO(date, { representation: 'date' })),
  );
  const cancelSelection = useEffectEvent(onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseISO(value),
      maximumDate: parseISO(maximumDate),
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelSelection(),
      // Without it, the library ignores a failure to open, and the picker would stay mounted.
      onError: () => cancelSelection(),
    });
    return () => {
      void DateTimePickerAndroid.dismiss('date');
    };
  }, [value, maximumDate]);

  return null;
}
