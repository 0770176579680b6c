import { writeFile } from 'node:fs/promises';
import { insertRoute } from '../../dev/dispatch/insertRoute';
import { SAMPLE_STROKE } from '../../dev/seed/sampleFiles';
import { seedUnits } from '../../dev/seed/seedUnits';
import { SITES } from '../../dev/seed/sites';
import type { Raster } from '../support/decodeEscPos';
import { expect, test } from '../support/fixtures';
import { pairPrinter, waitForPrintouts } from '../support/previewPrinter';
import { drawSignature, openNextStop } from '../support/proofSteps';

type Point = { x: number; y: number };

/** Allows for the pen's width and for the pad's rounding of corners. */
const MAX_SHAPE_DISTANCE = 0.03;

function listBlackDots(raster: Raster): Point[] {
  return raster.flatMap((row, y) =>
    row.flatMap((isBlack, x) => (isBlack ? { x, y } : [])),
  );
}

/** Adds points along each segment. The pad rounds off the corners between sparse points. */
function interpolateStroke(stroke: Point[]): Point[] {
  return stroke.flatMap((end, index) => {
    const start = stroke[index - 1] ?? end;
    return [0.25, 0.5, 0.75, 1].map(fraction => ({
      x: start.x + (end.x - start.x) * fraction,
      y: start.y + (end.y - start.y) * fraction,
    }));
  });
}

/** Centres a shape on the origin and scales it to a width of 1. */
function normaliseShape(points: Point[]): Point[] {
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  const width = Math.max(...xs) - Math.min(...xs);
  const centerX = (Math.max(...xs) + Math.min(...xs)) / 2;
  const centerY = (Math.max(...ys) + Math.min(...ys)) / 2;
  return points.map(({ x, y }) => ({
    x: (x - centerX) / width,
    y: (y - centerY) / width,
  }));
}

/** Returns the largest distance from a point of `shape` to the nearest of `otherShape`, as a fraction of the width. */
function measureShapeDistance(shape: Point[], otherShape: Point[]) {
  const targets = normaliseShape(otherShape);
  return Math.max(
    ...normaliseShape(shape).map(({ x, y }) =>
      Math.min(
        ...targets.map(target => Math.hypot(target.x - x, target.y - y)),
      ),
    ),
  );
}

function encodePortableBitmap(raster: Raster) {
  return [
    `P1 ${raster[0].length} ${raster.length}`,
    ...raster.map(row => row.map(Number).join(' ')),
    '',
  ].join('\n');
}

test.beforeEach(async ({ backend, fleet, phone }) => {
  await insertRoute(backend.database, fleet.vehicleId, {
    name: 'Praha – Stuttgart',
    status: 'active',
    stops: [SITES.nuremberg],
  });
  await seedUnits(backend.database, fleet);
  await phone.signIn();
  await pairPrinter(phone);
});

test('acceptance check 10: after a restart the handover prints without choosing a printer', async ({
  phone,
}) => {
  await phone.restartApp();

  await openNextStop(phone);
  await phone.pressControl('Print handover');
  await phone.pressControl('Print');

  expect(await waitForPrintouts(phone)).toMatchObject([
    { text: expect.stringMatching(/HANDOVER DOCUMENT[^]*Frischelager Süd/) },
  ]);
});

test('acceptance check 11, print: the drawn strokes are in the printed raster', async ({
  phone,
}, testInfo) => {
  const touchPoints = interpolateStroke(SAMPLE_STROKE);
  await openNextStop(phone);
  await phone.pressControl('Signature');
  await phone.fillField('Signer’s name', 'Petra Müller');
  await drawSignature(phone, touchPoints);
  await phone.pressControl('Save');

  await phone.pressControl('Print handover');
  await phone.pressControl('Print');

  const [{ text, rasters }] = await waitForPrintouts(phone);
  await writeFile(
    testInfo.outputPath('signature.pbm'),
    encodePortableBitmap(rasters[0]),
  );
  const drawnPoints = interpolateStroke(touchPoints);
  const printedDots = listBlackDots(rasters[0]);
  expect(text).toMatch(/Signed by +Petra Müller/);
  expect(measureShapeDistance(drawnPoints, printedDots)).toBeLessThan(
    MAX_SHAPE_DISTANCE,
  );
  expect(measureShapeDistance(printedDots, drawnPoints)).toBeLessThan(
    MAX_SHAPE_DISTANCE,
  );
});

test('a job for a printer that is off survives a restart and prints once', async ({
  phone,
}) => {
  await phone.setSwitch('printerOff', true);
  await phone.pressControl(/^Print, /);
  await phone.pressControl('Print');
  await expect(phone.getText('Printer unavailable')).toBeVisible({
    timeout: 30_000,
  });

  await phone.setSwitch('printerOff', false);
  await phone.restartApp();
  await phone.pressControl('Print, Connected, 1 job kept');
  await phone.pressControl('Try again');

  expect(await waitForPrintouts(phone)).toHaveLength(1);
});

test('the temperature log prints after an offline restart', async ({
  phone,
}) => {
  await phone.pressControl(/^Print, /);
  await phone.pressControl('Temperature log', 'tab');
  await expect(phone.getText('TEMPERATURE LOG')).toBeVisible();
  await phone.setSwitch('airplaneMode', true);
  await phone.restartApp();

  await phone.pressControl(/^Print, /);
  await phone.pressControl('Temperature log', 'tab');
  await phone.pressControl('Print');

  const [{ text }] = await waitForPrintouts(phone);
  expect(text).toMatch(/TR-207[^]*1 gap of 2 h[^]*Manual +4.5 °C/);
});
