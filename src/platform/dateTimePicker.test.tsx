import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateTimePicker } from './dateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('react-native-localize', () => ({
  getTimeZone: () => 'Europe/Prague',
}));

function renderOnAndroid() {
  jest.replaceProperty(Platform, 'OS', 'android');
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(
    <DateTimePicker
      title="Start"
      value="2027-01-08T09:42:00Z"
      {...callbacks}
    />,
  );
  return callbacks;
}

function getOpenDialog() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

it('confirms once, after the date dialog and the time dialog', () => {
  const { onConfirm } = renderOnAndroid();

  getOpenDialog().onValueChange({}, new Date('2027-01-07T09:42:00Z'));
  getOpenDialog().onValueChange({}, new Date('2027-01-07T05:00:00Z'));

  expect(onConfirm.mock.calls).toEqual([['2027-01-07T05:00:00.000Z']]);
});

it('cancels when the time dialog is dismissed', () => {
  const { onCancel } = renderOnAndroid();

  getOpenDialog().onValueChange({}, new Date('2027-01-07T09:42:00Z'));
  getOpenDialog().onDismiss();

  expect(onCancel).toHaveBeenCalledTimes(1);
});
