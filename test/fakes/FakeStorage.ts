import type { KeyValueStorage } from '../../src/shared/services/device';

export class FakeStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  isFull = false;

  async getAllKeys() {
    return [...this.values.keys()];
  }

  async getMany(keys: string[]) {
    return Object.fromEntries(
      keys.map(key => [key, this.values.get(key) ?? null]),
    );
  }

  async setItem(key: string, value: string) {
    if (this.isFull) {
      throw new Error('database or disk is full');
    }
    this.values.set(key, value);
  }

  async setMany(entries: Record<string, string>) {
    for (const [key, value] of Object.entries(entries)) {
      await this.setItem(key, value);
    }
  }

  async removeMany(keys: string[]) {
    keys.forEach(key => this.values.delete(key));
  }
}
