import { buildRoute, buildTask } from '../../../../test/builders/routes';
import {
  buildAttachment,
  buildChillerTables,
  buildReadings,
  buildReadingSeries,
  buildUnitTables,
} from '../../../../test/builders/units';
import { renderAppWithPrinter } from '../../../../test/support/printing';
import { pressControl } from '../../../../test/support/renderApp';
import { TEST_NOW } from '../../../../test/support/testSetup';

const DONE_STOP = {
  status: 'done',
  arrivedAt: '2027-01-08T08:34:00.000Z',
  doneAt: '2027-01-08T09:00:00.000Z',
};
const SIGNATURE = {
  id: 'signature',
  signerName: 'Petra Müller',
  remarks: '1 pallet, torn wrap',
  svgPath: 'M10 10L200 120L400 20',
  signedAt: '2027-01-08T09:03:00.000Z',
};

function buildScan(value, index) {
  return {
    id: `scan-${index}`,
    value,
    symbology: 'code-128',
    scannedAt: TEST_NOW,
  };
}

async function printDocument(tabName, tables, { isConnected = true } = {}) {
  const app = await renderAppWithPrinter({ tables });
  await app.setConnected(isConnected);
  await pressControl(/^Print, /);
  await pressControl(tabName, 'tab');
  await pressControl('Print');
  return app.getPrintouts()[0];
}

function printHandover(stop, readings = []) {
  return printDocument('Handover', {
    ...buildUnitTables(readings),
    routes: [
      buildRoute({ status: 'done', stops: [{ ...DONE_STOP, ...stop }] }),
    ],
  });
}

describe('the handover', () => {
  it('has every field, with a signature made after Done', async () => {
    const stop = {
      reference: '88213',
      tasks: [
        buildTask({ doneAt: TEST_NOW }),
        buildTask({ text: 'Return pallets' }),
      ],
      scans: ['00385940012008824410'].map(buildScan),
      signatures: [SIGNATURE],
    };

    const { lines } = await printHandover(
      stop,
      buildReadings({ '08:55': -18.2 }),
    );

    expect(lines).toEqual([
      '       HANDOVER DOCUMENT',
      '        Nordtrans s.r.o.',
      '--------------------------------',
      'Route          Praha - Stuttgart',
      'Stop            Frischelager Süd',
      'Address Hafenstraße 41, Nürnberg',
      'Reference                  88213',
      '--------------------------------',
      'Vehicle                 5AX 2841',
      'Trailer                   TR-207',
      'Driver                 Jan Novák',
      'Arrived         2027-01-08 09:34',
      'Departed        2027-01-08 10:00',
      'Time on site              26 min',
      '--------------------------------',
      '[x] Check the seal',
      '[ ] Return pallets',
      '--------------------------------',
      'Scanned labels                 1',
      '00385940012008824410',
      '--------------------------------',
      'Temperature TR-207      -18.2 °C',
      'Measured        2027-01-08 09:55',
      '--------------------------------',
      'Remarks      1 pallet, torn wrap',
      'Signed by           Petra Müller',
      'Signed          2027-01-08 10:03',
      '',
      '--------------------------------',
      'Issued          2027-01-08 10:42',
      'Time zone          Europe/Prague',
    ]);
  });

  it('ignores a temperature measured after the departure', async () => {
    const { text } = await printHandover(
      {},
      buildReadings({ '08:55': 3, '09:30': 12 }),
    );

    expect(text).toMatch(/Temperature TR-207 +3.0 °C/);
  });

  it('names a sensor fault instead of its value', async () => {
    const { text } = await printHandover({}, buildReadings({ '08:55': -127 }));

    expect(text).toMatch(/Temperature TR-207 +Sensor fault/);
  });

  it('counts a repeated scan once', async () => {
    const { text } = await printHandover({
      scans: ['A1', 'A1', 'B2'].map(buildScan),
    });

    expect(text).toMatch(/Scanned labels +2/);
  });

  it("uses the stop's time zone", async () => {
    const { text } = await printHandover({ timeZone: 'Europe/Bucharest' });

    expect(text).toMatch(/Departed +2027-01-08 11:00/);
  });
});

describe('the temperature log', () => {
  it('has the statistics, the gaps and the marked readings', async () => {
    const readings = buildReadings({
      '08:10': -19,
      '08:20': -127,
      '09:20': -18,
      '09:30': -17,
    });
    readings[3].manual = true;

    const { lines } = await printDocument(
      'Temperature log',
      buildUnitTables(readings),
    );

    expect(lines).toEqual([
      '        TEMPERATURE LOG',
      '        Nordtrans s.r.o.',
      '--------------------------------',
      'Vehicle                 5AX 2841',
      'Trailer                   TR-207',
      'From            2027-01-08 09:00',
      'To              2027-01-08 10:42',
      'Time zone          Europe/Prague',
      '--------------------------------',
      'Minimum                 -19.0 °C',
      'Maximum                 -17.0 °C',
      'Mean                    -18.0 °C',
      'Readings                       3',
      '1 faulty reading is left out of',
      'these figures.',
      '--------------------------------',
      '1 gap of 1 h 10 min.',
      '2027-01-08 09:10      1 h 10 min',
      '--------------------------------',
      '2027-01-08 (UTC+01:00)',
      '09:10                   -19.0 °C',
      '09:20 Faulty           -127.0 °C',
      '10:20                   -18.0 °C',
      '10:30 Manual            -17.0 °C',
      '--------------------------------',
      'Driver                 Jan Novák',
      'Issued          2027-01-08 10:42',
      'For information. Not a certified',
      'temperature record.',
    ]);
  });

  it('condenses a week without losing a one-minute spike', async () => {
    const readings = buildReadingSeries(7 * 1_440, TEST_NOW);
    readings[5_000].celsius = 11;
    const attachment = buildAttachment({
      attachedAt: '2026-12-01T00:00:00.000Z',
    });

    const { lines, text } = await printDocument(
      'Temperature log',
      buildUnitTables(readings, attachment),
    );

    expect(lines.length).toBeLessThan(130);
    expect(text).toContain('4.0 to 11.0 °C');
  });

  it('prints offline, and says that readings may be missing', async () => {
    const { text } = await printDocument(
      'Temperature log',
      buildUnitTables(buildReadings({ '09:30': 4 })),
      { isConnected: false },
    );

    expect(text).toMatch(/Some may be missing[^]*10:30 +4.0 °C/);
  });
});

describe('an excursion in the temperature log', () => {
  it.each([
    ['is listed with its peak and length', /2027-01-08 10:10 +9.0 °C, 20 min/],
    ['marks its readings', /10:10 Too warm +7.0 °C/],
  ])('%s', async (_name, expectedLine) => {
    const { text } = await printDocument(
      'Temperature log',
      buildChillerTables({ '09:00': 4, '09:10': 7, '09:20': 9, '09:30': 5 }),
    );

    expect(text).toMatch(expectedLine);
  });
});
