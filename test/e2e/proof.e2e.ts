import { randomBytes } from 'node:crypto';
import { createApiKey } from '../../backend/src/admin/accounts';
import { buildConsignmentNote } from '../../dev/seed/sampleFiles';
import { pickFile } from '../support/camera';
import { createFileClient } from '../support/fileClient';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import {
  drawSignature,
  getSignaturePadBox,
  openNextStop,
  scanAndConfirm,
} from '../support/proofSteps';
import type { TestBackend } from '../support/startTestBackend';

async function insertActiveStop(backend: TestBackend, vehicleId: string) {
  const [stop] = await backend.runSql(
    `with route as (
       insert into routes (vehicle_id, name, status) values ($1, 'Praha – Brno', 'active') returning id
     )
     insert into stops (route_id, seq, name, lat, lon)
     select id, 1, 'Frischelager Süd', 49.4, 11.1 from route
     returning id, route_id`,
    [vehicleId],
  );
  return stop;
}

async function createConsoleClient(backend: TestBackend, companyId: string) {
  return createFileClient(
    backend.url,
    await createApiKey(backend.database, companyId),
  );
}

async function waitForRow(
  backend: TestBackend,
  tableName: string,
  companyId: string,
) {
  const listRows = () =>
    backend.runSql<Record<string, string>>(
      `select * from ${tableName} where company_id = $1`,
      [companyId],
    );
  await expect.poll(listRows).toHaveLength(1);
  return (await listRows())[0];
}

async function sendGalleryPhoto(phone: Phone, buffer: Buffer) {
  await phone.pressControl('Documents');
  await phone.pressControl('Capture document');
  await pickFile(phone, 'Gallery', {
    name: 'Dodací list.jpg',
    mimeType: 'image/jpeg',
    buffer,
  });
  await phone.pressControl('Send');
  await expect(phone.getControl(/^Delivery note, /)).toBeVisible();
}

test('acceptance check 8: a confirmed scan becomes a row', async ({
  backend,
  fleet,
  phone,
}) => {
  await phone.signIn();
  await phone.pressControl('Scan');

  await scanAndConfirm(phone, 'PAL-0042/b');

  expect(await waitForRow(backend, 'scans', fleet.companyId)).toMatchObject({
    value: 'PAL-0042/b',
    symbology: 'code-128',
  });
});

test('acceptance check 11, link: a signature is stored on its stop', async ({
  backend,
  fleet,
  phone,
}) => {
  const stop = await insertActiveStop(backend, fleet.vehicleId);
  await phone.signIn();
  await openNextStop(phone);
  await phone.pressControl('Signature');

  await phone.fillField('Signer’s name', 'Petra Müller');
  await drawSignature(phone);
  await phone.pressControl('Save');

  const signature = await waitForRow(backend, 'signatures', fleet.companyId);
  expect(signature).toMatchObject({
    stop_id: stop.id,
    signer_name: 'Petra Müller',
  });
  const files = await createConsoleClient(backend, fleet.companyId);
  expect(
    await (await files.downloadFile(signature.storage_key)).text(),
  ).toContain(signature.svg_path);
});

test.describe('the signature pad', () => {
  test.use({ hasTouch: true });

  test.beforeEach(async ({ backend, fleet, phone }) => {
    await insertActiveStop(backend, fleet.vehicleId);
    await phone.signIn();
    await openNextStop(phone);
    await phone.pressControl('Signature');
  });

  test('keeps its strokes uncropped after a rotation', async ({
    page,
    phone,
  }) => {
    await page.setViewportSize({ width: 1180, height: 744 });
    // The wide layout mounts a new pad, so one measurement can find none.
    await expect(async () => {
      expect((await getSignaturePadBox(phone)).width).toBeGreaterThan(640);
    }).toPass();
    await drawSignature(phone);

    await page.setViewportSize({ width: 390, height: 844 });

    await expect(
      phone.getControl('Signature pad', 'img').locator('path'),
    ).toBeInViewport({ ratio: 1 });
  });

  test('does not scroll the screen under a finger', async ({
    context,
    page,
    phone,
  }) => {
    await page.setViewportSize({ width: 360, height: 540 });
    await expect
      .poll(async () => (await getSignaturePadBox(phone)).y)
      .toBeLessThan(320);
    const box = await getSignaturePadBox(phone);
    const session = await context.newCDPSession(page);

    for (const [index, offset] of [120, 90, 60, 30].entries()) {
      await session.send('Input.dispatchTouchEvent', {
        type: index === 0 ? 'touchStart' : 'touchMove',
        touchPoints: [{ x: 180, y: box.y + offset }],
      });
    }
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
    });

    await expect(
      phone.getControl('Signature pad', 'img').locator('path'),
    ).toHaveCount(1);
    expect(await getSignaturePadBox(phone)).toEqual(box);
  });
});

test('a photo captured offline survives a restart and reaches the console byte for byte', async ({
  backend,
  fleet,
  phone,
}) => {
  const photo = randomBytes(4_000_000);
  await phone.signIn();
  await phone.setSwitch('airplaneMode', true);
  await sendGalleryPhoto(phone, photo);

  await phone.restartApp();
  await phone.setSwitch('airplaneMode', false);

  const document = await waitForRow(backend, 'documents', fleet.companyId);
  const files = await createConsoleClient(backend, fleet.companyId);
  const response = await files.downloadFile(document.storage_key);
  expect(photo.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
});

test('a page survives a kill before Send and the deletion of its stop', async ({
  backend,
  fleet,
  phone,
}) => {
  const stop = await insertActiveStop(backend, fleet.vehicleId);
  await phone.signIn();
  await openNextStop(phone);
  await phone.pressControl('Capture document');
  await phone.pressControl('Take photo');
  await expect(phone.getControl('Send')).toBeVisible();
  await backend.runSql('delete from stops where id = $1', [stop.id]);

  await phone.restartApp();
  await phone.pressControl('Continue');
  await phone.pressControl('Send');

  expect(await waitForRow(backend, 'documents', fleet.companyId)).toMatchObject(
    { stop_id: null, stop_name: 'Frischelager Süd' },
  );
});

test('a message goes out while a photo keeps failing', async ({
  backend,
  fleet,
  page,
  phone,
}) => {
  await page.route('**/api/files', route => route.abort());
  await phone.signIn();
  await sendGalleryPhoto(phone, randomBytes(1_000));
  await phone.pressControl('Back');

  await phone.pressControl(/^Messages/);
  await phone.fillField('Message', 'Unloaded');
  await phone.pressControl('Send');

  await expect
    .poll(() =>
      backend.runSql('select body from messages where vehicle_id = $1', [
        fleet.vehicleId,
      ]),
    )
    .toEqual([{ body: 'Unloaded' }]);
});

test('a file that the console attaches opens offline after a restart', async ({
  backend,
  fleet,
  phone,
}) => {
  const stop = await insertActiveStop(backend, fleet.vehicleId);
  await phone.signIn();
  await openNextStop(phone);
  const files = await createConsoleClient(backend, fleet.companyId);
  const { storageKey } = await files.uploadFile(buildConsignmentNote(88_213));
  await backend.runSql(
    'insert into route_files (route_id, storage_key) values ($1, $2)',
    [stop.route_id, storageKey],
  );
  await expect(phone.getControl(/^CMR 88213.*Available offline/)).toBeVisible();

  await phone.setSwitch('airplaneMode', true);
  await phone.restartApp();
  await openNextStop(phone);
  await phone.pressControl(/^CMR 88213/);
  await phone.pressControl('Open in another app');

  await expect
    .poll(() => phone.deviceLog)
    .toContain('Opened CMR 88213.pdf in the system viewer');
});
