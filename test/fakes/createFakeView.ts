import { createElement } from 'react';

/** Returns a stand-in for a native view. A test finds it by `testID` and fires its callbacks. */
export function createFakeView(testID: string) {
  return function FakeView(props: object) {
    return createElement('View', { ...props, testID });
  };
}
