import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from './Button';

function pressButton(name, timestamp) {
  fireEvent.press(screen.getByRole('button', { name }), {
    nativeEvent: { timestamp },
  });
}

it.each([
  ['ignores a tap 150 ms after one on another button', 1_000, 1_150, 0],
  ['accepts a tap 400 ms after one on another button', 2_000, 2_400, 1],
  ["accepts a screen reader's press directly after a tap", 3_000, undefined, 1],
])('%s', (_name, firstTapMs, secondTapMs, expectedCallCount) => {
  const markArrived = jest.fn();
  render(
    <>
      <Button label="Save" onPress={() => {}} />
      <Button label="Arrived" onPress={markArrived} />
    </>,
  );
  pressButton('Save', firstTapMs);

  pressButton('Arrived', secondTapMs);

  expect(markArrived).toHaveBeenCalledTimes(expectedCallCount);
});
