import { useStore } from 'zustand';
import type { StoredValue } from '../../sync/storage/StoredValue';

export function useStoredValue<Value>(storedValue: StoredValue<Value>): Value {
  return useStore(storedValue.store).value;
}
