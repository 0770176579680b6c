import { act, fireEvent, render, screen } from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  ScrollView,
  View,
  type MeasureInWindowOnSuccessCallback,
} from 'react-native';
import { SPACING } from '../theme';
import { FormScrollView } from './FormScrollView';
import { TextField } from './TextField';

const VIEWPORT_HEIGHT = 300;
const FIELD_HEIGHT = 80;

function createMeasurer(y: number, height: number) {
  return (callback: MeasureInWindowOnSuccessCallback) =>
    callback(0, y, 390, height);
}

/** Renders one field at the window coordinate `fieldY`. The Jest preset mocks the native methods. */
function renderField(fieldY: number) {
  const scrollTo = jest.fn();
  Object.assign(ScrollView.prototype, {
    scrollTo,
    getNativeScrollRef: () => ({
      measureInWindow: createMeasurer(0, VIEWPORT_HEIGHT),
    }),
  });
  Object.assign(View.prototype, {
    measureInWindow: createMeasurer(fieldY, FIELD_HEIGHT),
  });
  render(
    <FormScrollView>
      <TextField label="Litres" />
    </FormScrollView>,
  );
  return { field: screen.getByLabelText('Litres'), scrollTo };
}

function showKeyboard() {
  act(() => DeviceEventEmitter.emit('keyboardDidShow', {}));
}

afterEach(() => DeviceEventEmitter.emit('keyboardDidHide', {}));

it('scrolls a covered field into view when the keyboard opens', () => {
  const { field, scrollTo } = renderField(VIEWPORT_HEIGHT);
  fireEvent.scroll(field, { nativeEvent: { contentOffset: { y: 50 } } });
  fireEvent(field, 'focus');

  showKeyboard();

  expect(scrollTo).toHaveBeenCalledWith({ y: 50 + FIELD_HEIGHT + SPACING.md });
});

it('scrolls to a field that gains focus while the keyboard is open', () => {
  const { field, scrollTo } = renderField(VIEWPORT_HEIGHT);
  fireEvent(field, 'focus');
  fireEvent(field, 'blur');
  showKeyboard();

  fireEvent(field, 'focus');

  expect(scrollTo).toHaveBeenCalledTimes(1);
});

it('does not scroll to a visible field', () => {
  const { field, scrollTo } = renderField(0);
  fireEvent(field, 'focus');

  showKeyboard();

  expect(scrollTo).not.toHaveBeenCalled();
});
