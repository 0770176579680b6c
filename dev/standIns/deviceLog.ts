/** Reports what the simulated phone did, to the preview's log and to the browser console. */
export function logDeviceEvent(text: string): void {
  window.parent.postMessage(text, window.location.origin);
  console.info(text);
}
