import { SECOND_MS, type Point, type Polyline } from '@kilopost/domain';
import { useEffect, useRef, useState } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { usePanGesture } from 'react-native-gesture-handler';

const BACK_SUPPRESSION_MS = 3 * SECOND_MS;

interface StrokeGesture {
  gesture: ReturnType<typeof usePanGesture>;
  /** The stroke under the finger. */
  currentStroke: Polyline;
}

export function useStrokeGesture(
  onStroke: (stroke: Polyline) => void,
): StrokeGesture {
  const [currentStroke, setCurrentStroke] = useState<Polyline>([]);
  // Several touch events can arrive between two renders.
  const points = useRef<Polyline>([]);
  const lastCancellationMs = useRef(0);

  function setPoints(stroke: Polyline): void {
    points.current = stroke;
    setCurrentStroke(stroke);
  }

  function addPoint({ x, y }: Point): void {
    setPoints([...points.current, { x, y }]);
  }

  function endStroke(isCancelled: boolean): void {
    if (isCancelled) {
      lastCancellationMs.current = Date.now();
    }
    onStroke(points.current);
    setPoints([]);
    // Hiding the keyboard earlier would resize the pad under the finger.
    Keyboard.dismiss();
  }

  const gesture = usePanGesture({
    testID: 'signature-gesture',
    disableReanimated: true,
    runOnJS: true,
    // Activating at once takes the touch from a surrounding scroll view.
    minDistance: 0,
    // With a second finger the gesture would follow the point between the two.
    maxPointers: 1,
    onBegin: event => addPoint(event),
    onActivate: event => addPoint(event),
    onUpdate: event => addPoint(event),
    onFinalize: ({ canceled }) => endStroke(canceled),
  });

  // Android cancels a stroke that starts at the screen's edge, and reports it as Back.
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => Date.now() - lastCancellationMs.current < BACK_SUPPRESSION_MS,
    );
    return () => subscription.remove();
  }, []);

  return { gesture, currentStroke };
}
