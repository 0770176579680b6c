import {
  dispatchMessage,
  insertMessageHistory,
} from '../support/dispatchMessages';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import type { TestBackend } from '../support/startTestBackend';

async function openThread(phone: Phone) {
  await phone.signIn();
  await phone.pressControl(/^Messages/);
}

async function sendMessage(phone: Phone, body: string) {
  await phone.fillField('Message', body);
  await phone.pressControl('Send');
}

/** Scrolls by `stepPx` at a time until `text` is in view. */
async function scrollToText(phone: Phone, text: string, stepPx: number) {
  await phone.page.getByTestId('message-list').hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, stepPx);
    await expect(phone.getText(text)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
}

async function getUnreadBodies(backend: TestBackend, vehicleId: string) {
  const rows = await backend.runSql(
    `select body from messages where vehicle_id = $1 and from_role = 'dispatcher' and read_at is null`,
    [vehicleId],
  );
  return rows.map(row => row.body);
}

test('acceptance check 7: an offline message is queued, then sent', async ({
  backend,
  fleet,
  phone,
}) => {
  await openThread(phone);
  await phone.setSwitch('airplaneMode', true);
  await sendMessage(phone, 'Yes, there is room.');
  await expect(phone.getText(/· Queued$/)).toBeVisible();

  await phone.setSwitch('airplaneMode', false);

  await expect(phone.getText(/· Sent$/)).toBeVisible();
  expect(
    await backend.runSql(
      'select from_role, body, delivery_state from messages where vehicle_id = $1',
      [fleet.vehicleId],
    ),
  ).toEqual([
    {
      from_role: 'driver',
      body: 'Yes, there is room.',
      delivery_state: 'sent',
    },
  ]);
});

test('a message inserted while LISTEN is down arrives within 10 s', async ({
  backend,
  fleet,
  phone,
}) => {
  await openThread(phone);
  await dispatchMessage(backend, fleet.vehicleId, 'First message');
  await expect(phone.getText('First message')).toBeVisible();

  const terminatedConnections = await backend.runSql(
    `select pg_terminate_backend(pid, 5000) from pg_stat_activity
     where datname = current_database() and application_name = 'kilopost-listener'`,
  );
  await dispatchMessage(backend, fleet.vehicleId, 'Second message');

  expect(terminatedConnections).toHaveLength(1);
  await expect(phone.getText('Second message')).toBeVisible({
    timeout: 10_000,
  });
});

test("dispatch's read receipt reaches the bubble", async ({
  backend,
  fleet,
  phone,
}) => {
  await openThread(phone);
  await sendMessage(phone, 'Loaded');
  await expect(phone.getText(/· Sent$/)).toBeVisible();

  await backend.runSql(
    'update messages set read_at = now() where vehicle_id = $1',
    [fleet.vehicleId],
  );

  await expect(phone.getText(/· Read$/)).toBeVisible();
});

test('a backlog opens at its start, and only the shown part becomes read', async ({
  backend,
  fleet,
  phone,
}) => {
  await insertMessageHistory(backend, fleet.vehicleId, 40, { isRead: false });

  await openThread(phone);

  await expect(phone.getText('27 unread')).toBeInViewport();
  await expect
    .poll(() => getUnreadBodies(backend, fleet.vehicleId))
    .not.toContain('Message 1');
  expect(await getUnreadBodies(backend, fleet.vehicleId)).toEqual(
    expect.arrayContaining(['Message 10', 'Message 40']),
  );
});

test('a new message scrolls into view at the end of a long thread', async ({
  backend,
  fleet,
  phone,
}) => {
  await insertMessageHistory(backend, fleet.vehicleId, 60);
  await openThread(phone);
  await expect(phone.getText('Message 60')).toBeInViewport();

  await dispatchMessage(backend, fleet.vehicleId, 'Use gate 3');

  await expect(phone.getText('Use gate 3')).toBeInViewport();
});

test('scrolling up loads the pages back to the first message', async ({
  backend,
  fleet,
  phone,
}) => {
  await insertMessageHistory(backend, fleet.vehicleId, 130);
  await openThread(phone);

  await scrollToText(phone, 'Message 1', -1_500);
});

test('an older page leaves the visible messages in place', async ({
  backend,
  fleet,
  page,
  phone,
}) => {
  let releasePage = () => {};
  const release = new Promise<void>(resolve => (releasePage = resolve));
  await page.route(/messages\?before/, route =>
    release.then(() => route.continue()),
  );
  await insertMessageHistory(backend, fleet.vehicleId, 130);
  await openThread(phone);
  await scrollToText(phone, 'Message 81', -5_000);

  releasePage();

  await expect(phone.getText('Message 80')).toBeVisible();
  await expect(phone.getText('Message 82')).toBeInViewport();
});

test('the date scroller reaches a day that is not loaded', async ({
  backend,
  fleet,
  phone,
}) => {
  await insertMessageHistory(backend, fleet.vehicleId, 200, { interval: '0' });
  await backend.runSql(
    `insert into messages (vehicle_id, body, sent_at, read_at)
     select $1, 'Old message ' || number, now() - interval '40 days', now() from generate_series(1, 3) as number`,
    [fleet.vehicleId],
  );
  await openThread(phone);

  await phone.pressControl('Jump to date');
  await phone.pressControl(/, 3 messages$/);

  await expect(phone.getText('Old message 1')).toBeInViewport();
  await scrollToText(phone, 'Message 200', 1_500);
});

test('a backlog longer than a page opens at its start', async ({
  backend,
  fleet,
  phone,
}) => {
  await insertMessageHistory(backend, fleet.vehicleId, 140, { isRead: false });

  await openThread(phone);

  await expect
    .poll(() => getUnreadBodies(backend, fleet.vehicleId))
    .not.toContain('Message 1');
  await expect(phone.getText('94 unread')).toBeInViewport();
});

test('sending from the middle of the history returns to the latest message', async ({
  backend,
  fleet,
  phone,
}) => {
  await insertMessageHistory(backend, fleet.vehicleId, 200, { interval: '0' });
  await backend.runSql(
    `insert into messages (vehicle_id, body, sent_at, read_at)
     select $1, format('Day %s, message %s', age, number), now() - age * interval '1 day', now()
     from unnest(array[70, 40]) as age, generate_series(1, age) as number`,
    [fleet.vehicleId],
  );
  await openThread(phone);
  await phone.pressControl('Jump to date');
  await phone.pressControl(/, 40 messages$/);
  await expect(phone.getText('Day 40, message 1')).toBeInViewport();

  await sendMessage(phone, 'Leaving now');

  await expect(phone.getText(/· Sent$/)).toBeInViewport();
});
