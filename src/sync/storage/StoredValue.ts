import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DeviceStorage } from './DeviceStorage';

export interface StoredValueDefinition<Value> {
  key: string;
  schema: z.ZodType<Value>;
  initialValue: Value;
  /** A `signIn` value is reset when the last driver signs out. */
  lifetime: 'device' | 'signIn';
}

/** A value that exists only on this device, such as a setting or a draft. */
export class StoredValue<Value> {
  readonly store: StoreApi<{ value: Value }>;
  readonly lifetime: 'device' | 'signIn';
  private readonly storageKey: string;

  constructor(
    private readonly definition: StoredValueDefinition<Value>,
    private readonly storage: DeviceStorage,
  ) {
    this.store = createStore(() => ({ value: definition.initialValue }));
    this.lifetime = definition.lifetime;
    this.storageKey = `value:${definition.key}`;
  }

  getValue(): Value {
    return this.store.getState().value;
  }

  /** Changes the value at once. Rejects when it could not also be stored. */
  setValue(value: Value): Promise<void> {
    this.store.setState({ value });
    return this.storage.writeValue(this.storageKey, value);
  }

  /** Like `setValue`, for a value whose loss at a restart is harmless. It never rejects. */
  trySetValue(value: Value): Promise<void> {
    this.store.setState({ value });
    return this.storage.tryWriteValue(this.storageKey, value);
  }

  async loadValue(): Promise<void> {
    const value = await this.storage.readValue(
      this.storageKey,
      this.definition.schema,
    );
    if (value !== undefined) {
      this.store.setState({ value });
    }
  }

  resetValue(): Promise<void> {
    this.store.setState({ value: this.definition.initialValue });
    return this.storage.removeValue(this.storageKey);
  }
}
