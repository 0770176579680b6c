import type { Unsubscribe } from '../../src/shared/utils/emitter';

// A switch is a condition of the simulated phone, such as "airplaneMode". It
// lives in localStorage, so it survives a reload and reaches the phone's frame.

export function isSwitchOn(name: string): boolean {
  return localStorage.getItem(`switch:${name}`) === 'true';
}

export function setSwitch(name: string, isOn: boolean): void {
  localStorage.setItem(`switch:${name}`, String(isOn));
}

export function subscribeToSwitch(
  name: string,
  listener: (isOn: boolean) => void,
): Unsubscribe {
  function forwardChange({ key }: StorageEvent): void {
    if (key === `switch:${name}`) {
      listener(isSwitchOn(name));
    }
  }
  window.addEventListener('storage', forwardChange);
  return () => window.removeEventListener('storage', forwardChange);
}
