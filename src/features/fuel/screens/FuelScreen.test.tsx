import { screen } from '@testing-library/react-native';
import {
  ALLOWED_STATION,
  buildFuelDirective,
  buildFuelRecord,
  FORBIDDEN_STATION,
  getPositionNorthOf,
} from '../../../../test/builders/fuel';
import { openFuel, submitRefuel } from '../../../../test/support/fuelScreens';
import {
  pressControl,
  setWindowSize,
} from '../../../../test/support/renderApp';

describe('the directive tab', () => {
  const fuelDirectives = [buildFuelDirective()];

  it('shows the validity', async () => {
    await openFuel({ fuelDirectives });

    expect(
      screen.getByText('Directive valid 4 Jan – 17 Jan'),
    ).toBeOnTheScreen();
  });

  it('lists allowed stations nearest first, with distance and limit', async () => {
    const items = [
      { ...ALLOWED_STATION, stationName: 'Far', lat: 48.5, maxLitres: null },
      ALLOWED_STATION,
    ];

    await openFuel(
      { fuelDirectives: [buildFuelDirective({ items })] },
      device => {
        device.location.position = getPositionNorthOf(ALLOWED_STATION, 2_400);
      },
    );

    expect(
      screen.getAllByText(/ km · /).map(text => text.props.children),
    ).toEqual(['2.4 km · up to 500 L', '102 km · no limit']);
  });

  it('hands an allowed station to the navigation app', async () => {
    const { device } = await openFuel({ fuelDirectives });

    await pressControl('Navigate to Autohof Oberpfalz');
    await pressControl(/^Waze/);

    expect(device.links.openedUrls).toEqual([
      expect.stringMatching(/^waze:.*49\.4/),
    ]);
  });

  it('offers no navigation to a forbidden station', async () => {
    await openFuel({ fuelDirectives });

    expect(
      screen.queryByRole('button', { name: 'Navigate to Rasthof Jura' }),
    ).toBeNull();
  });

  it('opens the system settings when location is blocked', async () => {
    const { device } = await openFuel({ fuelDirectives }, ({ permissions }) => {
      permissions.statuses.location = 'blocked';
    });

    await pressControl('Turn on');

    expect(device.permissions.settingsOpenCount).toBe(1);
  });

  it('says when a directive allows no station', async () => {
    await openFuel({
      fuelDirectives: [buildFuelDirective({ items: [FORBIDDEN_STATION] })],
    });

    expect(screen.getByText(/allows no station/)).toBeOnTheScreen();
  });

  it('has no directive after the last day of validity', async () => {
    await openFuel({
      fuelDirectives: [buildFuelDirective({ validTo: '2027-01-07' })],
    });

    expect(screen.getByText('No fuel directive')).toBeOnTheScreen();
  });

  it('opens an upcoming directive', async () => {
    await openFuel({
      fuelDirectives: [buildFuelDirective({ validFrom: '2027-01-11' })],
    });

    await pressControl('Next directive, Valid 11 Jan – 17 Jan');

    expect(screen.getByText('Autohof Oberpfalz')).toBeOnTheScreen();
  });

  it('loads on Retry after a failed first load', async () => {
    const { device } = await openFuel({ fuelDirectives }, ({ network }) =>
      network.failRequests('GET /fuel-directives'),
    );
    device.network.clearInterceptors();

    await pressControl('Retry');

    expect(screen.getByText('Autohof Oberpfalz')).toBeOnTheScreen();
  });
});

describe('the log tab', () => {
  const OCTOBER_RECORD = buildFuelRecord({
    at: '2026-10-20T09:00:00.000Z',
    odometer: 99_000,
  });

  async function openLog(fuelRecords, prepareDevice) {
    const app = await openFuel({ fuelRecords }, prepareDevice);
    await pressControl('Log', 'tab');
    return app;
  }

  function failOlderPages({ network }) {
    network.failRequests('GET /fuel-records?before');
  }

  it('says when it is empty', async () => {
    await openLog([]);

    expect(screen.getByText('No refuels yet')).toBeOnTheScreen();
  });

  it.each(['550 L', '880.00', '27.5 L/100 km'])(
    'shows the month figure %s',
    async text => {
      await openLog([
        buildFuelRecord({ at: '2026-12-30T09:00:00.000Z', odometer: 99_000 }),
        buildFuelRecord(),
        buildFuelRecord({
          at: '2027-01-06T09:00:00.000Z',
          odometer: 101_000,
          litres: '250',
        }),
      ]);

      expect(screen.getByText(text)).toBeOnTheScreen();
    },
  );

  it('loads older months at the end of the list', async () => {
    await openLog([buildFuelRecord(), OCTOBER_RECORD]);

    expect(await screen.findByText('October 2026')).toBeOnTheScreen();
  });

  it('loads older months on Retry after a failure', async () => {
    const { device } = await openLog(
      [buildFuelRecord(), OCTOBER_RECORD],
      failOlderPages,
    );
    device.network.clearInterceptors();

    await pressControl('Retry');

    expect(screen.getByText('October 2026')).toBeOnTheScreen();
  });

  it('withholds the totals of a month that is partly loaded', async () => {
    await openLog([OCTOBER_RECORD], failOlderPages);

    expect(
      screen.getByText('Totals appear once this month has loaded.'),
    ).toBeOnTheScreen();
  });

  it('shows a queued refuel after a restart without a connection', async () => {
    const { restartApp, setConnected } = await openFuel();
    await setConnected(false);
    await submitRefuel();

    await restartApp();
    await pressControl('Fuel');
    await pressControl('Log', 'tab');

    expect(
      screen.getByRole('button', {
        name: /^Autohof Oberpfalz, 412.5 L.*Queued/,
      }),
    ).toBeOnTheScreen();
  });
});

it('shows the directive and the log together in a wide window', async () => {
  await openFuel();

  setWindowSize({ width: 1180, height: 744 });

  expect(screen.getAllByText(/^No (fuel directive|refuels yet)$/)).toHaveLength(
    2,
  );
});

it('offers no form without a vehicle', async () => {
  await openFuel({ vehicle: null });

  expect(screen.queryByRole('button', { name: 'Add refuel' })).toBeNull();
});
