import type { KeyValueStorage } from '../shared/services/device';

// At most 1.2 MB of UTF-8, since a UTF-16 code unit takes up to three bytes.
const MAX_ROW_LENGTH = 400_000;
const CHUNK_KEY_PATTERN = /^chunk:\d+:/;
/** The row of a chunked value is this and the chunk count. No JSON text starts with it. */
const MANIFEST_PREFIX = 'chunks:';

interface RowStorage extends KeyValueStorage {
  /** Writes all entries in one transaction. */
  setMany: (entries: Record<string, string>) => Promise<void>;
}

/**
 * Spreads a large value over several rows. Android cannot read a row above
 * 2 MB, which two weeks of routes with their scans and signatures can reach.
 */
export function createChunkedStorage(rows: RowStorage): KeyValueStorage {
  let storedChunkKeys: Set<string> | undefined;

  async function getStoredChunkKeys(): Promise<Set<string>> {
    storedChunkKeys ??= new Set(
      (await rows.getAllKeys()).filter(key => CHUNK_KEY_PATTERN.test(key)),
    );
    return storedChunkKeys;
  }

  async function readChunks(key: string, chunkCount: number): Promise<string> {
    const chunkKeys = Array.from({ length: chunkCount }, (_, index) =>
      getChunkKey(key, index),
    );
    const chunks = await rows.getMany(chunkKeys);
    return chunkKeys.map(chunkKey => chunks[chunkKey]).join('');
  }

  return {
    getAllKeys: async () =>
      (await rows.getAllKeys()).filter(key => !CHUNK_KEY_PATTERN.test(key)),

    async getMany(keys) {
      const values = await rows.getMany(keys);
      for (const [key, row] of Object.entries(values)) {
        if (row?.startsWith(MANIFEST_PREFIX)) {
          values[key] = await readChunks(
            key,
            Number(row.slice(MANIFEST_PREFIX.length)),
          );
        }
      }
      return values;
    },

    async setItem(key, value) {
      if (value.length <= MAX_ROW_LENGTH) {
        return rows.setItem(key, value);
      }
      const chunkKeys = await getStoredChunkKeys();
      const chunks = splitText(value);
      const entries = { [key]: `${MANIFEST_PREFIX}${chunks.length}` };
      for (const [index, chunk] of chunks.entries()) {
        chunkKeys.add(getChunkKey(key, index));
        entries[getChunkKey(key, index)] = chunk;
      }
      return rows.setMany(entries);
    },

    // This also removes the chunks that a value left behind when it shrank.
    async removeMany(keys) {
      const chunkKeys = Array.from(await getStoredChunkKeys()).filter(
        chunkKey => keys.includes(chunkKey.replace(CHUNK_KEY_PATTERN, '')),
      );
      await rows.removeMany([...keys, ...chunkKeys]);
    },
  };
}

function getChunkKey(key: string, index: number): string {
  return `chunk:${index}:${key}`;
}

/** Never splits a surrogate pair, whose halves would not survive the conversion to UTF-8. */
function splitText(text: string): string[] {
  if (text.length <= MAX_ROW_LENGTH) {
    return [text];
  }
  const splitsPair = /[\uD800-\uDBFF]/.test(text.charAt(MAX_ROW_LENGTH - 1));
  const chunkLength = splitsPair ? MAX_ROW_LENGTH - 1 : MAX_ROW_LENGTH;
  return [text.slice(0, chunkLength), ...splitText(text.slice(chunkLength))];
}
