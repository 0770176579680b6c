import { fireEvent, screen } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { SAMPLE_STROKE } from '../../../dev/seed/sampleFiles';
import { buildTaps } from '../../../test/builders/workingTime';
import { buildMessage } from '../../../test/builders/messages';
import { buildRoute, buildTask } from '../../../test/builders/routes';
import { buildUnit, buildUnitTables } from '../../../test/builders/units';
import { fillRefuelForm, openFuel } from '../../../test/support/fuelScreens';
import {
  advanceTime,
  fillField,
  pressControl,
  renderApp,
  runAndSettle,
} from '../../../test/support/renderApp';
import { renderStop } from '../../../test/support/renderStop';
import { CO_DRIVER_LOGIN, TEST_NOW } from '../../../test/support/testSetup';

async function openScreen(controls, tables = {}) {
  const app = await renderApp({ tables });
  for (const control of controls) {
    await pressControl(control);
  }
  return app;
}

function openActiveRoute(controls, stops = [{}]) {
  return openScreen([/^Open active route/, ...controls], {
    routes: [buildRoute({ status: 'active', stops })],
  });
}

async function drawSignature() {
  await pressControl('Signature');
  await fillField('Signer’s name', 'Petra Müller');
  fireEvent(screen.getByLabelText('Signature pad'), 'layout', {
    nativeEvent: { layout: { width: 350, height: 300 } },
  });
  await runAndSettle(() =>
    fireGestureHandler(getByGestureTestId('signature-gesture'), SAMPLE_STROKE),
  );
}

async function openCrewChange({ getStores }) {
  await runAndSettle(() => getStores().crew.signInCoDriver(CO_DRIVER_LOGIN));
  await pressControl('Crew change');
}

/** Every write that a tap makes: how to reach its screen, what to enter, and the control that saves it. */
const WRITES = [
  {
    name: 'a route start',
    openApp: () =>
      openScreen([/^Routes/, /^Praha/], { routes: [buildRoute()] }),
    control: 'Start route',
  },
  {
    name: 'a stop order',
    openApp: () => openActiveRoute([/^Depot/], [{}, { name: 'Depot' }]),
    control: 'Go here next',
  },
  {
    name: 'an arrival',
    openApp: () => openActiveRoute([]),
    control: 'Arrived',
  },
  {
    name: 'a finished stop',
    openApp: () => openActiveRoute(['Done'], [{ status: 'arrived' }]),
    control: 'Finish stop',
  },
  {
    name: 'a skipped stop',
    openApp: () => openActiveRoute(['Skip this stop', 'Site closed']),
    control: 'Skip stop',
  },
  {
    name: 'a task',
    openApp: () => renderStop({ tasks: [buildTask()] }),
    control: 'Check the seal',
    role: 'checkbox',
  },
  {
    name: 'a message',
    openApp: () => openScreen(['Messages']),
    enterData: () => fillField('Message', 'Loaded'),
    control: 'Send',
  },
  {
    name: 'a working state',
    openApp: () => openScreen([/^Working state/]),
    control: 'Rest',
  },
  {
    name: 'an activity record',
    openApp: () =>
      openScreen([/^Working state/, 'Add activity record', 'Rest']),
    control: 'Save record',
  },
  {
    name: 'a trip sheet',
    openApp: () =>
      openScreen(['Trip sheets', /^Today,/], {
        stateEntries: buildTaps(TEST_NOW, [['driving', 90]]),
      }),
    enterData: () => fillField('Odometer start', '100000'),
    control: 'Save',
  },
  {
    name: 'a crew change',
    openApp: () => renderApp(),
    enterData: openCrewChange,
    control: 'Change driver',
  },
  {
    name: 'a refuel',
    openApp: () => openFuel(),
    enterData: () => fillRefuelForm(),
    control: 'Save refuel',
  },
  {
    name: 'an attach',
    openApp: () => openScreen(['Trailers'], { units: [buildUnit()] }),
    enterData: () => fillField('Attach by number', 'TR-207'),
    control: 'Attach',
  },
  {
    name: 'a detach',
    openApp: () => openScreen(['Trailers', 'Detach'], buildUnitTables()),
    control: 'Yes, detach',
  },
  {
    name: 'a temperature',
    openApp: () =>
      openScreen(
        ['Trailers', 'Temperatures', 'Add reading'],
        buildUnitTables(),
      ),
    enterData: () => fillField('Temperature', '4'),
    control: 'Save',
  },
  {
    name: 'a document',
    openApp: () => openScreen(['Documents', 'Capture document', 'Take photo']),
    control: 'Send',
  },
  {
    name: 'a scan',
    openApp: () => openScreen(['Scan']),
    enterData: ({ device }) =>
      runAndSettle(() => device.camera.showBarcode('PAL-0042')),
    control: 'Confirm',
  },
  {
    name: 'a signature',
    openApp: () => renderStop({}),
    enterData: drawSignature,
    control: 'Save',
  },
];

it.each(WRITES)(
  'reports full storage at the tap that saves $name',
  async ({ openApp, enterData, control, role }) => {
    const app = await openApp();
    await enterData?.(app);
    app.device.storage.isFull = true;

    await pressControl(control, role);

    expect(
      screen.getByText(
        'Not saved. Free up storage on this device and try again.',
      ),
    ).toBeOnTheScreen();
    expect(app.getStores().sync.outbox.getItems()).toEqual([]);
  },
);

it('leaves a message unread when its read receipt cannot be stored', async () => {
  const { device } = await renderApp({
    tables: {
      messages: [buildMessage({ fromRole: 'dispatcher', readAt: null })],
    },
  });
  device.storage.isFull = true;

  await pressControl(/^Messages/);
  await advanceTime(1_000);
  await pressControl('Back');

  expect(
    screen.getByRole('button', { name: /^Messages.*1/ }),
  ).toBeOnTheScreen();
});
