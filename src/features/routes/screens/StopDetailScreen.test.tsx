import { screen } from '@testing-library/react-native';
import { buildRoute, buildTask } from '../../../../test/builders/routes';
import { pressControl, renderApp } from '../../../../test/support/renderApp';
import { TEST_NOW } from '../../../../test/support/testSetup';

async function openStopDetail(stop) {
  const app = await renderApp({
    tables: {
      routes: [
        buildRoute({
          status: 'active',
          stops: [stop, { name: 'Depot Neckar' }],
        }),
      ],
    },
  });
  await pressControl(/^Open active route/);
  await pressControl(/stop, Frischelager Süd/);
  return {
    ...app,
    getTask: () => app.backend.tables.routes[0].stops[0].tasks[0],
  };
}

it('sends a ticked task', async () => {
  const { getTask } = await openStopDetail({ tasks: [buildTask()] });

  await pressControl('Check the seal', 'checkbox');

  expect(getTask().doneAt).toBe(TEST_NOW);
});

it('reopens a ticked task', async () => {
  const { getTask } = await openStopDetail({
    tasks: [buildTask({ doneAt: TEST_NOW })],
  });

  await pressControl(/^Check the seal/, 'checkbox');

  expect(getTask().doneAt).toBeNull();
});

it('dials the contact', async () => {
  const { device } = await openStopDetail({ contactPhone: '+49 911 555 0142' });

  await pressControl('Call the contact');

  expect(device.links.openedUrls).toEqual(['tel:+499115550142']);
});

it('returns to the next stop after Done', async () => {
  await openStopDetail({ status: 'arrived' });

  await pressControl('Done');
  await pressControl('Finish stop');

  expect(
    screen.getByRole('button', { name: /^Next stop, Depot Neckar/ }),
  ).toBeOnTheScreen();
});
