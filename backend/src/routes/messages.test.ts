import { randomUUID } from 'node:crypto';
import { MAX_UNREAD_MESSAGE_COUNT, messageSchema } from '@kilopost/domain';
import {
  dispatchMessage,
  insertMessageHistory,
} from '../../../test/support/dispatchMessages';
import { setUpBackendTests } from '../../../test/support/setUpBackendTests';
import { connectSocket, waitForEvent } from '../../../test/support/sockets';

const backend = setUpBackendTests();

async function getMessages(query = '') {
  const { body } = await backend.driver.sendRequest('GET', `/messages${query}`);
  return messageSchema.array().parse(body);
}

function postMessage(fields = {}) {
  return backend.driver.sendRequest('POST', '/messages', {
    id: randomUUID(),
    body: 'Loaded',
    ...fields,
  });
}

function markRead(ids, readAt?) {
  return backend.driver.sendRequest('POST', '/messages/read', { ids, readAt });
}

function insertHistory(count, options?) {
  return insertMessageHistory(backend, backend.fleet.vehicleId, count, options);
}

async function insertMessage(columns) {
  const { id } = await backend.database
    .insertInto('messages')
    .values({ vehicle_id: backend.fleet.vehicleId, body: 'Text', ...columns })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

function getRange(messages) {
  return [messages[0].body, messages.at(-1).body, messages.length];
}

describe('GET /messages', () => {
  const BEFORE_ASSIGNMENT = '2020-01-01T00:00:00Z';

  it('returns the latest 50, oldest first', async () => {
    await insertHistory(60);

    expect(getRange(await getMessages())).toEqual([
      'Message 11',
      'Message 60',
      50,
    ]);
  });

  it('adds an unread message that is older than the latest page', async () => {
    await insertHistory(60);
    await insertMessage({ body: 'Unread', sent_at: BEFORE_ASSIGNMENT });

    expect(getRange(await getMessages())).toEqual(['Unread', 'Message 60', 51]);
  });

  it('limits the number of unread messages', async () => {
    await insertHistory(600, { isRead: false });

    const received = (await getMessages()).filter(
      ({ fromRole }) => fromRole === 'dispatcher',
    );

    expect(received).toHaveLength(MAX_UNREAD_MESSAGE_COUNT);
  });

  it("omits the previous crew's conversation", async () => {
    await insertMessage({
      sent_at: BEFORE_ASSIGNMENT,
      read_at: BEFORE_ASSIGNMENT,
    });

    expect(await getMessages()).toEqual([]);
  });

  it('keeps a message from before the assignment once the driver has read it', async () => {
    const id = await insertMessage({ sent_at: BEFORE_ASSIGNMENT });

    await markRead([id]);

    expect(await getMessages()).toMatchObject([{ id }]);
  });

  it("omits another vehicle's messages", async () => {
    await dispatchMessage(backend, (await backend.createFleet()).vehicleId);

    expect(await getMessages()).toEqual([]);
  });

  it('pages backwards through messages with equal times', async () => {
    await insertHistory(120, { interval: '0' });
    const [{ sentAt, seq }] = await getMessages();

    const page = await getMessages(`?before=${sentAt}&seq=${seq}`);

    expect(getRange(page)).toEqual(['Message 21', 'Message 70', 50]);
  });

  it('pages forwards from a time', async () => {
    await insertHistory(120, { isRead: false });

    const page = await getMessages(`?after=${BEFORE_ASSIGNMENT}`);

    expect(getRange(page)).toEqual(['Message 1', 'Message 50', 50]);
  });

  it.each([
    ['before=yesterday', 'before'],
    ['seq=1e30', 'seq'],
    [`before=${BEFORE_ASSIGNMENT}&after=${BEFORE_ASSIGNMENT}`, 'after'],
  ])('refuses ?%s', async (query, fieldName) => {
    expect(
      await backend.driver.sendRequest('GET', `/messages?${query}`),
    ).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining(`querystring.${fieldName}`) },
    });
  });
});

describe('GET /messages/days', () => {
  it.each([
    ['', '2020-01-02'],
    ['?timeZone=Europe/Lisbon', '2020-01-01'],
  ])('with the query "%s" counts 23:30 UTC on %s', async (query, day) => {
    const sentAt = '2020-01-01T23:30:00.000Z';
    await insertMessage({ sent_at: sentAt });

    const { body } = await backend.driver.sendRequest(
      'GET',
      `/messages/days${query}`,
    );

    expect(body).toEqual([{ day, firstSentAt: sentAt, messageCount: 1 }]);
  });

  it("omits the days of the previous crew's conversation", async () => {
    await insertMessage({ from_role: 'driver', sent_at: '2020-01-01Z' });

    expect(
      (await backend.driver.sendRequest('GET', '/messages/days')).body,
    ).toEqual([]);
  });

  it('refuses an unknown time zone', async () => {
    await insertHistory(1);

    expect(
      (
        await backend.driver.sendRequest(
          'GET',
          '/messages/days?timeZone=Mars/Base',
        )
      ).status,
    ).toBe(400);
  });
});

describe('POST /messages', () => {
  it("stores the text with its author and the tap's time", async () => {
    const fields = {
      body: `Łódź '); -- 🚚`,
      sentAt: '2020-01-01T10:00:00.000Z',
    };

    await postMessage({ ...fields, fromRole: 'dispatcher' });

    expect(await getMessages()).toMatchObject([
      { ...fields, fromRole: 'driver', driverId: backend.fleet.driverId },
    ]);
  });

  it('answers concurrent replays alike and stores one row', async () => {
    const id = randomUUID();

    const responses = await Promise.all([
      postMessage({ id }),
      postMessage({ id }),
    ]);

    expect(responses).toMatchObject(
      Array(2).fill({ status: 200, body: { id } }),
    );
    expect(await getMessages()).toHaveLength(1);
  });

  it('keeps a message from a fast clock before its reply', async () => {
    await postMessage({ sentAt: '2199-01-01T00:00:00Z' });
    await dispatchMessage(backend, backend.fleet.vehicleId, 'Reply');

    expect(getRange(await getMessages())).toEqual(['Loaded', 'Reply', 2]);
  });

  it.each([
    ['blank', ' \n'],
    ['too long', 'x'.repeat(2_001)],
    ['a NUL character', '\0'],
  ])('refuses a body that is %s', async (_description, body) => {
    expect(await postMessage({ body })).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining('body.body') },
    });
  });

  it.each(['\u0085', '\u001c'])(
    'does not fail on the control character %j',
    async body => {
      expect((await postMessage({ body })).status).toBeLessThan(500);
    },
  );

  it("answers 404 for another company's vehicle", async () => {
    const { vehicleId } = await backend.createFleet();

    expect((await postMessage({ vehicleId })).status).toBe(404);
  });

  it("answers 404 for the id of somebody else's message", async () => {
    const id = await dispatchMessage(
      backend,
      (await backend.createFleet()).vehicleId,
    );

    expect((await postMessage({ id })).status).toBe(404);
  });

  it("notifies the co-driver's device", async () => {
    const coDriver = await backend.logInCoDriver();
    const event = waitForEvent(
      await connectSocket(backend.url, coDriver.sessionToken),
      'collection:changed',
    );

    await postMessage();

    expect(await event).toEqual({ collection: 'messages' });
  });
});

describe('POST /messages/read', () => {
  it('keeps the time of the first receipt', async () => {
    const id = await insertMessage({ sent_at: '2020-01-01Z' });

    await markRead([id], '2020-01-02T00:00:00.000Z');
    await markRead([id]);

    expect(await getMessages()).toMatchObject([
      { readAt: '2020-01-02T00:00:00.000Z' },
    ]);
  });

  it("leaves the driver's own message unread", async () => {
    const { body } = await postMessage();

    await markRead([body.id]);

    expect(await getMessages()).toMatchObject([{ readAt: null }]);
  });

  it("leaves another company's message unread", async () => {
    const id = await dispatchMessage(
      backend,
      (await backend.createFleet()).vehicleId,
    );

    await markRead([id]);

    expect(
      await backend.runSql('select read_at from messages where id = $1', [id]),
    ).toEqual([{ read_at: null }]);
  });
});

it('emits message:new for a message from the console', async () => {
  const event = waitForEvent(
    await connectSocket(backend.url, backend.driver.sessionToken),
    'message:new',
  );

  const id = await dispatchMessage(backend, backend.fleet.vehicleId);

  expect(await event).toEqual({ collection: 'messages', id });
});

it("lists the company's templates in GET /me, in order", async () => {
  await backend.runSql(
    `insert into message_templates (company_id, body) values ($1, 'Zpoždění'), ($1, 'Naloženo')`,
    [backend.fleet.companyId],
  );

  const { body } = await backend.driver.sendRequest('GET', '/me');

  expect(body.messageTemplates).toEqual(['Zpoždění', 'Naloženo']);
});
