import { randomUUID } from 'node:crypto';
import { getDayAt, shiftDay } from '@kilopost/domain';
import { getTimeOnDay } from '../../../dev/seed/sampleTimes';
import { TEST_COMPANY } from '../../../dev/testLogins';
import { addMinutes } from '../../../test/builders/workingTime';
import { setUpBackendTests } from '../../../test/support/setUpBackendTests';
import { waitUntil } from '../../../test/support/waitUntil';

const START = getTimeOnDay(-3, '08:00');
const DAY = getDayAt(START, TEST_COMPANY.timeZone);
const SENT = { odoStart: 100_000, odoEnd: 100_600, status: 'sent' };
const MANUAL_REST = {
  state: 'rest',
  manual: true,
  start: START,
  end: addMinutes(START, 30),
};

const backend = setUpBackendTests();

function postEntry(fields) {
  return backend.driver.sendRequest('POST', '/state-entries', {
    id: randomUUID(),
    ...fields,
  });
}

async function logDrive() {
  await postEntry({ state: 'driving', start: START });
  await postEntry({ state: 'rest', start: addMinutes(START, 90) });
}

function putSheet(body, day = DAY) {
  return backend.driver.sendRequest('PUT', `/trip-sheets/${day}`, body);
}

function runDriverSql(text, ...parameters) {
  return backend.runSql(text, [backend.fleet.driverId, ...parameters]);
}

async function getSheet(day = DAY) {
  return (
    await runDriverSql(
      'select * from trip_sheets where driver_id = $1 and day = $2',
      day,
    )
  )[0];
}

function acceptSheet() {
  return runDriverSql(
    "update trip_sheets set status = 'accepted' where driver_id = $1 and day = $2",
    DAY,
  );
}

/** A pending or claimed refresh is due within a minute, and the one that follows it in five. */
async function waitUntilRefreshed() {
  const query =
    "select from trip_sheet_refreshes where driver_id = $1 and due_at < now() + interval '2 minutes'";
  await waitUntil(
    'the trip sheets are refreshed',
    async () => (await runDriverSql(query)).length === 0,
  );
}

describe('totals', () => {
  it('are stored with each tap', async () => {
    await logDrive();
    expect(await getSheet()).toMatchObject({
      driving_min: 90,
      rest_min: 870,
      status: 'draft',
    });
  });

  it('cover the days that an open entry runs through, without a request', async () => {
    await logDrive();
    await runDriverSql('delete from trip_sheets where driver_id = $1');
    await runDriverSql(
      'update trip_sheet_refreshes set stale_from = $2, due_at = now() where driver_id = $1',
      START,
    );
    await waitUntilRefreshed();
    expect((await getSheet(shiftDay(DAY, 2))).rest_min).toBeGreaterThanOrEqual(
      23 * 60,
    );
  });

  it('follow an entry that the console inserts', async () => {
    await runDriverSql(
      "insert into state_entries (driver_id, state, start_at, end_at) values ($1, 'other_work', $2, $3)",
      START,
      addMinutes(START, 40),
    );
    await waitUntilRefreshed();
    expect((await getSheet()).work_min).toBe(40);
  });

  it('are recalculated when the console reopens an accepted sheet', async () => {
    await logDrive();
    await acceptSheet();
    await postEntry(MANUAL_REST);
    await runDriverSql(
      "update trip_sheets set status = 'draft' where driver_id = $1",
    );
    await waitUntilRefreshed();
    expect(await getSheet()).toMatchObject({
      driving_min: 60,
      changed_after_acceptance: false,
    });
  });

  it('follow a change of the company’s time zone', async () => {
    await logDrive();
    await backend.runSql(
      "update companies set time_zone = 'Europe/Helsinki' where id = $1",
      [backend.fleet.companyId],
    );
    await waitUntilRefreshed();
    expect((await getSheet()).rest_min).toBe(810);
  });

  it('return to zero when the console deletes the entries', async () => {
    await logDrive();
    await runDriverSql('delete from state_entries where driver_id = $1');
    await waitUntilRefreshed();
    expect(await getSheet()).toMatchObject({ driving_min: 0, rest_min: 0 });
  });
});

describe('a manual record', () => {
  it('returns a sent day to draft', async () => {
    await logDrive();
    await putSheet(SENT);
    await postEntry(MANUAL_REST);
    expect(await getSheet()).toMatchObject({
      status: 'draft',
      driving_min: 60,
    });
  });

  it('leaves a sent day alone when it is replayed', async () => {
    const { body } = await postEntry(MANUAL_REST);
    await putSheet(SENT);
    await postEntry({ ...MANUAL_REST, id: body.id });
    expect((await getSheet()).status).toBe('sent');
  });

  it('flags an accepted day and keeps its totals', async () => {
    await logDrive();
    await acceptSheet();
    await postEntry(MANUAL_REST);
    expect(await getSheet()).toMatchObject({
      status: 'accepted',
      driving_min: 90,
      changed_after_acceptance: true,
    });
  });

  it('does not flag a later accepted day', async () => {
    await logDrive();
    await acceptSheet();
    await postEntry({
      ...MANUAL_REST,
      start: addMinutes(START, -1_500),
      end: addMinutes(START, -1_440),
    });
    expect((await getSheet()).changed_after_acceptance).toBe(false);
  });
});

describe('PUT /trip-sheets/:day', () => {
  it('stores the readings and the status', async () => {
    await putSheet(SENT);
    expect(await getSheet()).toMatchObject({
      odo_start: 100_000,
      odo_end: 100_600,
      status: 'sent',
    });
  });

  it('answers a replay after acceptance like the first request', async () => {
    const { body } = await putSheet(SENT);
    await acceptSheet();
    expect(await putSheet(SENT)).toMatchObject({ status: 200, body });
    expect((await getSheet()).status).toBe('accepted');
  });

  it('refuses new readings on an accepted sheet', async () => {
    await putSheet(SENT);
    await acceptSheet();
    expect(await putSheet({ ...SENT, odoEnd: 100_700 })).toMatchObject({
      status: 409,
      body: { code: 'trip_sheet_accepted' },
    });
  });

  it.each([
    ['body.odoEnd', { ...SENT, odoEnd: 99_000 }, DAY],
    ['body.status', { ...SENT, status: 'accepted' }, DAY],
    ['params.day', SENT, '2027-02-30'],
    ['params.day', SENT, '2999-01-01'],
  ])('refuses an invalid %s', async (fieldName, body, day) => {
    expect(await putSheet(body, day)).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining(fieldName) },
    });
  });
});

it.each([
  ['/trip-sheets', 1],
  ['/trip-sheets?limit=62', 2],
])(
  'GET %s returns %i of a recent and an old sheet',
  async (path, expectedCount) => {
    await putSheet(SENT);
    await putSheet(SENT, shiftDay(DAY, -90));
    expect((await backend.driver.sendRequest('GET', path)).body).toHaveLength(
      expectedCount,
    );
  },
);
