import { act, renderHook } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { useStrokeGesture } from './useStrokeGesture';

it.each([
  [
    'ignores the Back of an edge swipe that cancelled a stroke',
    State.CANCELLED,
    true,
  ],
  ['lets Back through after a finished stroke', State.END, false],
])('%s', (_name, finalState, expectedIsHandled) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const { result } = renderHook(() => useStrokeGesture(() => {}));

  act(() =>
    fireGestureHandler(result.current.gesture, [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: finalState },
    ]),
  );

  const [, handleBack] = addEventListener.mock.lastCall;
  expect(handleBack()).toBe(expectedIsHandled);
});
