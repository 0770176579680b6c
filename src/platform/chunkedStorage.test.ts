import { FakeStorage } from '../../test/fakes/FakeStorage';
import { createChunkedStorage } from './chunkedStorage';

const LARGE_VALUE = `a${'🚚'.repeat(700_000)}`;

class Utf8Rows extends FakeStorage {
  async setMany(entries) {
    for (const [key, value] of Object.entries(entries)) {
      await this.setItem(key, Buffer.from(value).toString());
    }
  }
}

let rows;
beforeEach(async () => {
  rows = new Utf8Rows();
  await createChunkedStorage(rows).setItem('routes', LARGE_VALUE);
});

it("keeps every row below Android's 2 MB limit", () => {
  const rowSizes = Array.from(rows.values.values(), row =>
    Buffer.byteLength(row),
  );

  expect(Math.max(...rowSizes)).toBeLessThan(1_500_000);
});

it('reads a large value back unchanged', async () => {
  const { routes } = await createChunkedStorage(rows).getMany(['routes']);

  expect(routes === LARGE_VALUE).toBe(true);
});

it('reads a value that has shrunk', async () => {
  const storage = createChunkedStorage(rows);

  await storage.setItem('routes', '[]');

  expect(await storage.getMany(['routes'])).toEqual({ routes: '[]' });
});

it('lists a large value under one key', async () => {
  expect(await createChunkedStorage(rows).getAllKeys()).toEqual(['routes']);
});

it('removes the chunks with their value', async () => {
  await createChunkedStorage(rows).removeMany(['routes']);

  expect(rows.values.size).toBe(0);
});
