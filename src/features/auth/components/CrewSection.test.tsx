import { MINUTE_MS } from '@kilopost/domain';
import { screen } from '@testing-library/react-native';
import {
  CO_DRIVER_ID,
  DRIVER_ID,
} from '../../../../dev/inMemoryBackend/accounts';
import { buildTaps } from '../../../../test/builders/workingTime';
import {
  advanceTime,
  fillField,
  pressControl,
  renderApp,
  runAndSettle,
} from '../../../../test/support/renderApp';
import {
  CO_DRIVER_LOGIN,
  DRIVER_LOGIN,
  TEST_NOW,
} from '../../../../test/support/testSetup';

async function signInCoDriver({ username, password } = CO_DRIVER_LOGIN) {
  await pressControl('Settings');
  await pressControl(/^Add co-driver/);
  await fillField('Username', username);
  await fillField('Password', password);
  await pressControl('Sign in');
}

/** The first driver has been driving for `drivingMin` when the co-driver signs in. */
async function renderCrew(drivingMin = 30) {
  const app = await renderApp({
    tables: { stateEntries: buildTaps(TEST_NOW, [['driving', drivingMin]]) },
  });
  await runAndSettle(() =>
    app.getStores().crew.signInCoDriver(CO_DRIVER_LOGIN),
  );
  return app;
}

async function changeCrew(outgoingChoice) {
  await pressControl('Crew change');
  if (outgoingChoice) {
    await pressControl(outgoingChoice, 'radio');
  }
  await pressControl('Change driver');
}

describe('co-driver sign-in', () => {
  it('adds the co-driver to the crew', async () => {
    await renderApp();
    await signInCoDriver();
    expect(screen.getByText('Anna Kowalska')).toBeOnTheScreen();
  });

  it('refuses a driver who is not assigned to the vehicle', async () => {
    const { backend } = await renderApp();
    backend.tables.vehicle.coDriverId = null;
    await signInCoDriver();
    expect(screen.getByText(/not assigned to your vehicle/)).toBeOnTheScreen();
  });

  it('refuses the driver who is already signed in', async () => {
    await renderApp();
    await signInCoDriver(DRIVER_LOGIN);
    expect(screen.getByText(/already signed in/)).toBeOnTheScreen();
  });
});

describe('crew change', () => {
  it('closes the outgoing driver’s entry with rest', async () => {
    const { backend } = await renderCrew();
    await changeCrew();
    expect(backend.tables.stateEntries).toMatchObject([
      { driverId: DRIVER_ID, state: 'driving', end: TEST_NOW },
      { driverId: DRIVER_ID, state: 'rest', end: null },
    ]);
  });

  it('works from Settings', async () => {
    const { backend } = await renderCrew();
    await pressControl('Settings');
    await changeCrew();
    expect(backend.tables.vehicle.currentDriverId).toBe(CO_DRIVER_ID);
  });

  it('shows the incoming driver’s own log', async () => {
    await renderCrew();
    await changeCrew();
    expect(screen.getByText('No state set')).toBeOnTheScreen();
  });

  it('sends each driver’s offline writes as that driver, after a restart', async () => {
    const { backend, restartApp, setConnected } = await renderCrew();
    await setConnected(false);
    await changeCrew();
    await restartApp();
    await pressControl(/^Working state/);
    await pressControl('Driving');
    await setConnected(true);
    const openStates = backend.tables.stateEntries
      .filter(({ end }) => !end)
      .map(({ driverId, state }) => [driverId, state]);
    expect(Object.fromEntries(openStates)).toEqual({
      [DRIVER_ID]: 'rest',
      [CO_DRIVER_ID]: 'driving',
    });
  });

  it.each([
    [60, '4 h 30 min'],
    [90, '3 h'],
  ])(
    'with a co-driver who joined after %i min, leaves %s until a break after 45 min in the passenger seat',
    async (drivingMin, expectedTime) => {
      await renderCrew(drivingMin);
      await changeCrew(/^Availability/);
      await advanceTime(45 * MINUTE_MS);
      await changeCrew();
      expect(
        screen.getByRole('button', {
          name: new RegExp(`: ${expectedTime} until a break`),
        }),
      ).toBeOnTheScreen();
    },
  );
});

describe('co-driver sign-out', () => {
  it('leaves the active driver signed in', async () => {
    const { getStores } = await renderCrew();
    await pressControl('Settings');
    await pressControl('Sign out co-driver');
    await pressControl('Sign out now');
    expect(getStores().sync.sessions.getDriverIds()).toEqual([DRIVER_ID]);
  });

  it('offers Rest for a state that would keep running', async () => {
    const { backend } = await renderCrew();
    await changeCrew(/^Availability/);
    await pressControl('Settings');
    await pressControl('Sign out co-driver');
    await pressControl('Set Rest');
    expect(backend.tables.stateEntries.at(-1)).toMatchObject({
      driverId: DRIVER_ID,
      state: 'rest',
      end: null,
    });
  });
});

it('says who is active after the backend ends one session', async () => {
  const { backend, pushChange } = await renderCrew();
  backend.tables.sessions = backend.tables.sessions.filter(
    ({ driver }) => driver.id !== DRIVER_ID,
  );
  await pushChange('me');
  expect(screen.getByText(/now logged for Anna Kowalska/)).toBeOnTheScreen();
});
