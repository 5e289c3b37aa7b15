import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { DatePicker as IosDatePicker } from './DatePicker';
import { DatePicker as AndroidDatePicker } from './DatePicker.android';

jest.mock('@react-native-community/datetimepicker');
jest.useFakeTimers();

const LATE_ON_MARCH_2 = new Date(2026, 2, 2, 23, 30);
const props = {
  label: 'Bought on',
  value: '2026-03-01',
  maximumDate: '2026-06-30',
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

describe('iOS', () => {
  test('confirms the initial date when no other is chosen', () => {
    render(<IosDatePicker {...props} />);

    fireEvent.press(screen.getByText('Done'));

    expect(props.onConfirm).toHaveBeenCalledWith('2026-03-01');
  });

  test('confirms the chosen day in local time', () => {
    render(<IosDatePicker {...props} />);

    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, LATE_ON_MARCH_2);
    fireEvent.press(screen.getByText('Done'));

    expect(props.onConfirm).toHaveBeenCalledWith('2026-03-02');
  });
});

describe('Android', () => {
  const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

  beforeEach(() => {
    render(<AndroidDatePicker {...props} />);
  });

  test('opens at local midnight of the initial date', () => {
    expect(getDialogOptions().value).toEqual(new Date(2026, 2, 1));
  });

  test('confirms the chosen day in local time', () => {
    getDialogOptions().onValueChange({}, LATE_ON_MARCH_2);

    expect(props.onConfirm).toHaveBeenCalledWith('2026-03-02');
  });

  test('cancels when the dialog cannot open', () => {
    getDialogOptions().onError(new Error('No activity'));

    expect(props.onCancel).toHaveBeenCalled();
  });

  test('does not reopen the dialog when the parent renders', () => {
    screen.rerender(<AndroidDatePicker {...props} onConfirm={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
});
