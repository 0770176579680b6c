import { sortDocuments } from '@kilopost/domain';
import type { InMemoryBackend } from '../../dev/inMemoryBackend';
import { pressControl, renderApp } from './renderApp';

export async function openCapture() {
  const app = await renderApp();
  await pressControl('Documents');
  await pressControl('Capture document');
  return app;
}

export async function takeTwoPhotos() {
  await pressControl('Take photo');
  await pressControl('Add page');
  await pressControl('Take photo');
}

/** Returns, for example, ["1/2 photo 1", "2/2 photo 2"]. */
export function readSentPages({ tables }: InMemoryBackend) {
  return Promise.all(
    sortDocuments(tables.documents).map(
      async page =>
        `${page.pageNumber}/${page.pageCount} ${await tables.files[page.storageKey ?? '']?.text()}`,
    ),
  );
}
