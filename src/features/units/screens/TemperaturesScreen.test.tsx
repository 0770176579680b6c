import { screen } from '@testing-library/react-native';
import {
  buildReadings,
  buildUnitTables,
} from '../../../../test/builders/units';
import {
  fillField,
  pressControl,
  renderApp,
} from '../../../../test/support/renderApp';
import { TEST_NOW } from '../../../../test/support/testSetup';

async function openTemperatures(celsiusByTime, prepareDevice) {
  const app = await renderApp({
    tables: buildUnitTables(buildReadings(celsiusByTime)),
    prepareDevice,
  });
  await pressControl('Trailers');
  await pressControl('Temperatures');
  return {
    ...app,
    getReadings: () => Object.values(app.backend.tables.readingsByUnitId)[0],
  };
}

async function typeReading(text) {
  await pressControl('Add reading');
  await fillField('Temperature', text);
}

it('shows the age of the latest reading', async () => {
  await openTemperatures({ '09:00': 3, '09:30': 3.8 });

  expect(screen.getByText('12 min ago')).toBeOnTheScreen();
});

it('shows an impossible latest value as a fault', async () => {
  await openTemperatures({ '09:30': -127 });

  expect(screen.getByText('Sensor fault')).toBeOnTheScreen();
});

it('summarises the chart without the faulty value', async () => {
  await openTemperatures({ '09:00': 3, '09:10': 850, '09:30': 5 });

  expect(
    screen.getByRole('img', { name: /: 3.0 to 5.0 °C$/ }),
  ).toBeOnTheScreen();
});

it('counts the gaps of the chosen period', async () => {
  await openTemperatures({ '08:10': 3, '09:30': 5 });

  await pressControl('All', 'tab');

  expect(screen.getByText('1 gap of 1 h 20 min.')).toBeOnTheScreen();
});

it('sends a negative reading typed with a decimal comma and the sign key', async () => {
  const { getReadings } = await openTemperatures({});

  await typeReading('18,5');
  await pressControl('Switch between plus and minus');
  await pressControl('Save');

  expect(getReadings()).toEqual([
    { at: TEST_NOW, celsius: -18.5, manual: true },
  ]);
});

it('shows a reading added offline', async () => {
  const app = await openTemperatures({});
  await app.setConnected(false);

  await typeReading('4');
  await pressControl('Save');

  expect(screen.getByText('Just now')).toBeOnTheScreen();
});

it.each([
  ['185', 'Enter a temperature from -80 to 80 °C.'],
  ['', 'Enter a number.'],
])('refuses the reading %j', async (text, expectedMessage) => {
  await openTemperatures({});

  await typeReading(text);
  await pressControl('Save');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('loads the readings on Retry after an error', async () => {
  const { device } = await openTemperatures({ '09:30': 3.8 }, ({ network }) =>
    network.failRequests('GET /units/'),
  );
  device.network.clearInterceptors();

  await pressControl('Retry');

  expect(screen.getByText('12 min ago')).toBeOnTheScreen();
});

it('explains when dispatch has deleted the unit', async () => {
  const app = await openTemperatures({});

  app.backend.tables.unitAttachments = [];
  await app.pushChange('unit-attachments');

  expect(screen.getByText('No longer on your vehicle')).toBeOnTheScreen();
});
