import { MINUTE_MS } from '@kilopost/domain';
import { screen } from '@testing-library/react-native';
import { buildRoute } from '../../../../test/builders/routes';
import {
  advanceTime,
  pressControl,
  renderApp,
} from '../../../../test/support/renderApp';
import { buildErrorResponse } from '../../../../test/support/testSetup';

async function openOutboxWithArrival(breakConnection) {
  const app = await renderApp({
    tables: { routes: [buildRoute({ status: 'active' })] },
  });
  await breakConnection(app);
  await pressControl('Arrived');
  await pressControl(/1 (unsent )?item/);
  return app;
}

function rejectWrites({ device }) {
  device.network.interceptRequests('PATCH', () =>
    buildErrorResponse('not_found'),
  );
}

it('lists a write made offline with its time', async () => {
  await openOutboxWithArrival(app => app.setConnected(false));

  expect(screen.getByText('10:42 · Frischelager Süd')).toBeOnTheScreen();
  expect(screen.getByText('Queued')).toBeOnTheScreen();
});

it('empties when the connection returns', async () => {
  const { setConnected } = await openOutboxWithArrival(app =>
    app.setConnected(false),
  );

  await setConnected(true);

  expect(screen.getByText('Everything is sent')).toBeOnTheScreen();
});

it('sends a failed item with "Try again"', async () => {
  const { device } = await openOutboxWithArrival(app =>
    app.device.network.failRequests('PATCH'),
  );
  await advanceTime(33 * MINUTE_MS);
  device.network.clearInterceptors();

  await pressControl('Try again');

  expect(screen.getByText('Everything is sent')).toBeOnTheScreen();
});

it('explains a rejected item', async () => {
  await openOutboxWithArrival(rejectWrites);

  expect(
    screen.getByText('Dispatch has removed this, or it is no longer yours.'),
  ).toBeOnTheScreen();
});

it('discards a rejected item after a confirmation', async () => {
  await openOutboxWithArrival(rejectWrites);

  await pressControl('Discard');
  await pressControl('Discard item');

  expect(screen.getByText('Everything is sent')).toBeOnTheScreen();
});
