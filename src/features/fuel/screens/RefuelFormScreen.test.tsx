import { screen } from '@testing-library/react-native';
import {
  buildFuelDirective,
  buildFuelRecord,
  FORBIDDEN_STATION,
  getPositionNorthOf,
} from '../../../../test/builders/fuel';
import {
  fillRefuelForm,
  openFuel,
  pickRefuelTime,
  submitRefuel,
} from '../../../../test/support/fuelScreens';
import {
  advanceTime,
  fillField,
  pressControl,
} from '../../../../test/support/renderApp';

const MONDAY_RECORD = buildFuelRecord({
  at: '2027-01-04T09:00:00.000Z',
  odometer: 100_000,
});
const TUESDAY = '2027-01-05T09:00:00.000Z';
const WEDNESDAY_RECORD = buildFuelRecord({
  at: '2027-01-06T09:00:00.000Z',
  odometer: 101_400,
  station: 'Orlen Łódź',
  currency: 'PLN',
});
const fuelRecords = [MONDAY_RECORD, WEDNESDAY_RECORD];
const fuelDirectives = [buildFuelDirective()];

function setPositionNearForbiddenStation({ location }) {
  location.position = getPositionNorthOf(FORBIDDEN_STATION, 499);
}

describe('numbers', () => {
  it.each(['412,5', '412.5', ' 412,5 '])(
    'totals %j litres at 1,600 as €660.00',
    async litres => {
      await openFuel();

      await fillRefuelForm({ Litres: litres });

      expect(screen.getByText('€660.00')).toBeOnTheScreen();
    },
  );

  it('sends the parsed values', async () => {
    const { backend } = await openFuel();

    await submitRefuel({ Odometer: '100.700' });

    expect(backend.tables.fuelRecords).toMatchObject([
      {
        odometer: 100_700,
        litres: '412.5',
        pricePerLitre: '1.600',
        currency: 'EUR',
      },
    ]);
  });

  it('names both readings of ambiguous litres', async () => {
    await openFuel();

    await submitRefuel({ Litres: '1,200' });

    expect(
      screen.getByText(
        'This could be 1.2 or 1200 litres. Type the one you mean.',
      ),
    ).toBeOnTheScreen();
  });
});

describe('the odometer', () => {
  it.each([
    ['100,700', 'Refuel saved'],
    ['99,000', 'Enter at least 100,000 km, the reading on 4 Jan.'],
    ['101,500', 'Enter at most 101,400 km, the reading on 6 Jan.'],
  ])(
    'answers %s between two refuels with "%s"',
    async (odometer, expectedText) => {
      await openFuel({ fuelRecords });
      await fillRefuelForm({ Odometer: odometer });
      await pickRefuelTime(TUESDAY);

      await pressControl('Save refuel');

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('is checked again when the date changes', async () => {
    await openFuel({ fuelRecords });
    await submitRefuel({ Odometer: '100700' });

    await pickRefuelTime(TUESDAY);

    expect(screen.getByText('Last reading 100,000 km')).toBeOnTheScreen();
  });

  it('asks for confirmation of a jump', async () => {
    await openFuel({ fuelRecords: [MONDAY_RECORD] });

    await submitRefuel({ Odometer: '1,007,000' });

    expect(
      screen.getByText(/is 907,000 km more than the last reading/),
    ).toBeOnTheScreen();
  });
});

describe('the directive warning', () => {
  it.each([
    [{ Station: 'Esso' }, 'Esso is not on the list of allowed stations.'],
    [{ Station: 'rasthof jura' }, 'Rasthof Jura is a forbidden station.'],
    [
      { Litres: '501' },
      'The directive allows up to 500 L at Autohof Oberpfalz.',
    ],
  ])('gives its reason for %j', async (fields, expectedText) => {
    await openFuel({ fuelDirectives });

    await submitRefuel(fields);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('names a forbidden station within 500 m', async () => {
    await openFuel({ fuelDirectives }, setPositionNearForbiddenStation);

    await submitRefuel();

    expect(screen.getByText(/within 500 m of Rasthof Jura/)).toBeOnTheScreen();
  });

  it('ignores the position for an earlier refuel', async () => {
    const { backend } = await openFuel(
      { fuelDirectives },
      setPositionNearForbiddenStation,
    );
    await fillRefuelForm();
    await pickRefuelTime(TUESDAY);

    await pressControl('Save refuel');

    expect(backend.tables.fuelRecords).toMatchObject([
      { lat: null, outsideDirective: false },
    ]);
  });

  it('uses the name alone without location permission', async () => {
    const { backend } = await openFuel(
      { fuelDirectives },
      ({ permissions }) => {
        permissions.statuses.location = 'blocked';
      },
    );

    await submitRefuel();

    expect(backend.tables.fuelRecords).toMatchObject([
      { outsideDirective: false },
    ]);
  });

  it('saves nothing on Go back', async () => {
    const { backend } = await openFuel({ fuelDirectives });
    await submitRefuel({ Station: 'Esso' });

    await pressControl('Go back');

    expect(backend.tables.fuelRecords).toEqual([]);
  });
});

describe('suggestions', () => {
  it('completes part of a name', async () => {
    await openFuel({ fuelRecords });
    await pressControl('Add refuel');
    await fillField('Station', 'lodz');

    await pressControl('Orlen Łódź');

    expect(screen.getByLabelText('Station')).toHaveDisplayValue('Orlen Łódź');
  });

  it('lists the directive nearest first, then earlier stations', async () => {
    await openFuel(
      { fuelDirectives, fuelRecords },
      setPositionNearForbiddenStation,
    );
    await pressControl('Add refuel');

    await pressControl('Choose a station');

    const [first, second, third] = screen.getAllByRole('radio');
    expect(first).toHaveAccessibleName(/^Rasthof Jura, Forbidden/);
    expect(second).toHaveAccessibleName(/^Autohof Oberpfalz, Allowed/);
    expect(third).toHaveAccessibleName('Orlen Łódź, Used before');
  });

  it('starts with the last currency', async () => {
    await openFuel({ fuelRecords });

    await pressControl('Add refuel');

    expect(screen.getByLabelText('Currency, PLN')).toBeOnTheScreen();
  });

  it("takes a known station's currency", async () => {
    await openFuel({ fuelRecords });
    await pressControl('Add refuel');

    await pressControl('Autohof Oberpfalz');

    expect(screen.getByLabelText('Currency, EUR')).toBeOnTheScreen();
  });

  it('keeps a currency that the driver chose', async () => {
    await openFuel({ fuelRecords });
    await pressControl('Add refuel');
    await pressControl('Currency, PLN');
    await pressControl(/^CHF/, 'radio');

    await pressControl('Autohof Oberpfalz');

    expect(screen.getByLabelText('Currency, CHF')).toBeOnTheScreen();
  });
});

it('refuses a time in the future', async () => {
  await openFuel();
  await fillRefuelForm();
  await pickRefuelTime('2027-01-09T09:00:00.000Z');

  await pressControl('Save refuel');

  expect(
    screen.getByText('The date and time are in the future.'),
  ).toBeOnTheScreen();
});

it('asks before a changed form is left', async () => {
  await openFuel();
  await fillRefuelForm();

  await pressControl('Back');

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

it('leaves an unchanged form without asking, also after some minutes', async () => {
  await openFuel();
  await pressControl('Add refuel');
  await advanceTime(120_000);

  await pressControl('Back');

  expect(screen.getByText('No fuel directive')).toBeOnTheScreen();
});

it('keeps the form when the device cannot store the refuel', async () => {
  const { device } = await openFuel();
  await fillRefuelForm();
  await pressControl('Gallery');
  device.uploadStorage.maxFileCount = 0;

  await pressControl('Save refuel');

  expect(screen.getByLabelText('Litres')).toHaveDisplayValue('412,5');
});

it('makes one row when the response to a stored refuel is lost', async () => {
  const { backend, device } = await openFuel();
  device.network.interceptRequests(
    'POST /fuel-records',
    async forwardRequest => {
      await forwardRequest();
      throw new TypeError('Network request failed');
    },
  );
  await submitRefuel();
  device.network.clearInterceptors();

  await advanceTime(5_000);

  expect(device.network.findRequests('POST /fuel-records')).toHaveLength(2);
  expect(backend.tables.fuelRecords).toHaveLength(1);
});
