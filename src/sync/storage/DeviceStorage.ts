import { z } from 'zod';
import type { KeyValueStorage, Logger } from '../../shared/services/device';
import { createSerialRunner } from '../../shared/utils/createSerialRunner';

const FORMAT_VERSION = 1;

const envelopeSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  data: z.unknown(),
});

/**
 * Versioned, validated JSON on top of the key-value port. Operations run one
 * at a time in call order, so a removal is never overtaken by an earlier write.
 */
export class DeviceStorage {
  private readonly runInOrder = createSerialRunner();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly logger: Logger,
  ) {}

  readValue<Value>(
    key: string,
    schema: z.ZodType<Value>,
  ): Promise<Value | undefined> {
    return this.runInOrder(async () => (await this.readKeys([key], schema))[0]);
  }

  readByPrefix<Value>(
    prefix: string,
    schema: z.ZodType<Value>,
  ): Promise<Value[]> {
    return this.runInOrder(async () => {
      const keys = await this.storage.getAllKeys();
      return this.readKeys(
        keys.filter(key => key.startsWith(prefix)),
        schema,
      );
    });
  }

  writeValue(key: string, data: unknown): Promise<void> {
    const text = JSON.stringify({ version: FORMAT_VERSION, data });
    return this.runInOrder(() => this.storage.setItem(key, text));
  }

  /** Writes a value that the app can do without, such as a cache. A failure is only logged. */
  async tryWriteValue(key: string, data: unknown): Promise<void> {
    try {
      await this.writeValue(key, data);
    } catch (error) {
      this.logger.warn(`Could not write the storage key "${key}"`, error);
    }
  }

  removeValue(key: string): Promise<void> {
    return this.runInOrder(() => this.storage.removeMany([key]));
  }

  removeWhere(isMatch: (key: string) => boolean): Promise<void> {
    return this.runInOrder(async () => {
      const keys = await this.storage.getAllKeys();
      await this.storage.removeMany(keys.filter(isMatch));
    });
  }

  /** Skips unreadable values, and leaves them stored. */
  private async readKeys<Value>(
    keys: string[],
    schema: z.ZodType<Value>,
  ): Promise<Value[]> {
    try {
      const texts = Object.values(await this.storage.getMany(keys));
      return texts
        .filter(text => text !== null)
        .map(text => schema.parse(envelopeSchema.parse(JSON.parse(text)).data));
    } catch (error) {
      if (keys.length <= 1) {
        this.logger.warn(
          `Skipped the unreadable storage key "${keys[0]}"`,
          error,
        );
        return [];
      }
      // One bad row fails a whole native batch, so bisect to isolate it.
      const middleIndex = Math.floor(keys.length / 2);
      return [
        ...(await this.readKeys(keys.slice(0, middleIndex), schema)),
        ...(await this.readKeys(keys.slice(middleIndex), schema)),
      ];
    }
  }
}
