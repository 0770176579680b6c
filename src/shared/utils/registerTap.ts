import type { GestureResponderEvent } from 'react-native';

/** Android's double-tap timeout of 300 ms, plus the duration of the second touch. */
const DOUBLE_TAP_INTERVAL_MS = 400;

let lastTapMs = -Infinity;

/** Notes a press on any button. One from a screen reader or keyboard has no touch time, and is never a repeat. */
export function registerTap(event?: GestureResponderEvent): {
  isRepeat: boolean;
} {
  const tapMs = event?.nativeEvent.timestamp;
  if (tapMs === undefined) {
    return { isRepeat: false };
  }
  if (Math.abs(tapMs - lastTapMs) < DOUBLE_TAP_INTERVAL_MS) {
    return { isRepeat: true };
  }
  lastTapMs = tapMs;
  return { isRepeat: false };
}
