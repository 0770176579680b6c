import { HOUR_MS, MINUTE_MS } from '@kilopost/domain';
import { startNotesSync } from '../../../test/support/startNotesSync';
import {
  buildErrorResponse,
  DRIVER_LOGIN,
} from '../../../test/support/testSetup';

/** 5 s + 30 s + 2 min + 6 × 5 min */
const TIME_UNTIL_FAILED_MS = 1_955_000;

let context;
beforeEach(async () => {
  context = await startNotesSync();
});

async function addFailedNote(text) {
  context.network.failRequests('POST /notes');
  const id = await context.addNote(text);
  await jest.advanceTimersByTimeAsync(TIME_UNTIL_FAILED_MS);
  return id;
}

describe('without a connection', () => {
  beforeEach(async () => {
    context.network.setConnected(false);
    await context.addNote('a');
    await jest.advanceTimersByTimeAsync(8 * HOUR_MS);
  });

  it('makes and counts no attempt', () => {
    expect(context.getAttemptCount()).toBe(0);
    expect(context.sync.outbox.getItems()).toMatchObject([
      { status: 'queued', attemptCount: 0 },
    ]);
  });

  it('sends as soon as the connection returns, also after a restart', async () => {
    await context.restartEngine();

    context.network.setConnected(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(context.getReceivedTexts()).toEqual(['a']);
  });
});

describe('after a transient failure', () => {
  it.each([
    [
      'a network error',
      () => Promise.reject(new TypeError('Network request failed')),
    ],
    ['408', () => buildErrorResponse('invalid_request', 408)],
    ['429', () => buildErrorResponse('too_many_attempts')],
    ['an unknown endpoint', () => buildErrorResponse('unknown_endpoint')],
    ['500', () => buildErrorResponse('internal_error')],
    ["a captive portal's 200", () => new Response('<html>Log in</html>')],
    [
      "a proxy's 403",
      () =>
        new Response('{"code":"blocked","message":"Blocked"}', { status: 403 }),
    ],
  ])('keeps the item queued on %s', async (_name, interceptor) => {
    context.network.interceptRequests('POST /notes', interceptor);

    await context.addNote('a');

    expect(context.sync.outbox.getItems()).toMatchObject([
      { status: 'queued', attemptCount: 1 },
    ]);
  });

  it('counts a timeout of 20 s as an attempt', async () => {
    context.network.stallRequests('POST /notes');
    await context.addNote('a');

    await jest.advanceTimersByTimeAsync(20_000);

    expect(context.sync.outbox.getItems()).toMatchObject([{ attemptCount: 1 }]);
  });

  it('retries after 5 s, 30 s, 2 min, then every 5 min', async () => {
    const startMs = Date.now();
    const attemptSeconds = [];
    context.network.interceptRequests('POST /notes', () => {
      attemptSeconds.push((Date.now() - startMs) / 1000);
      return buildErrorResponse('internal_error');
    });

    await context.addNote('a');
    await jest.advanceTimersByTimeAsync(13 * MINUTE_MS);

    expect(attemptSeconds).toEqual([0, 5, 35, 155, 455, 755]);
  });

  it('sends the item id as the idempotency key of every attempt', async () => {
    context.network.failRequests('POST /notes');
    const id = await context.addNote('a');

    await jest.advanceTimersByTimeAsync(5_000);

    const requests = context.network.findRequests('POST /notes');
    expect(
      requests.map(({ headers }) => headers.get('idempotency-key')),
    ).toEqual([id, id]);
  });

  it('repeats the same request after a lost response', async () => {
    context.network.interceptRequests('POST /notes', async forwardRequest => {
      await forwardRequest();
      throw new TypeError('Network request failed');
    });
    await context.addNote('a');

    await jest.advanceTimersByTimeAsync(5_000);

    const [first, second] = context.network.findRequests('POST /notes');
    expect(second.body).toEqual(first.body);
  });
});

describe('after 10 attempts', () => {
  it('marks the item failed', async () => {
    await addFailedNote('a');

    expect(context.sync.outbox.getItems()).toMatchObject([
      { status: 'failed', attemptCount: 10 },
    ]);
  });

  it('blocks only its own ordering key', async () => {
    await addFailedNote('a');
    context.network.clearInterceptors();

    await context.addNote('same key');
    await context.addNote('other key', 'other');

    expect(context.getReceivedTexts()).toEqual(['other key']);
  });

  it('sends the key in order after a manual retry', async () => {
    const id = await addFailedNote('a');
    await context.addNote('b');
    context.network.clearInterceptors();

    await context.sync.sender.retryItem(id);
    await jest.advanceTimersByTimeAsync(0);

    expect(context.getReceivedTexts()).toEqual(['a', 'b']);
  });

  it('makes one more attempt at a socket connection', async () => {
    await addFailedNote('a');

    context.device.pushChannel.emitStatus('connected');
    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

    expect(context.getAttemptCount()).toBe(11);
  });

  it('makes one more attempt at the periodic fetch', async () => {
    await addFailedNote('a');

    await jest.advanceTimersByTimeAsync(30 * MINUTE_MS);

    expect(context.getAttemptCount()).toBe(11);
  });
});

describe('after a 401', () => {
  it('shares one token refresh and resends at once', async () => {
    context.backend.tables.sessions[0].sessionToken = 'rotated';

    await Promise.all([
      context.addNote('a', 'first'),
      context.addNote('b', 'second'),
    ]);

    expect(context.network.findRequests('POST /auth/refresh')).toHaveLength(1);
    expect(context.getReceivedTexts()).toEqual(['a', 'b']);
  });

  it('signs the driver out when the refresh also returns 401', async () => {
    context.backend.tables.sessions = [];

    await context.addNote('a');

    expect(context.sync.sessions.getActiveDriverId()).toBeNull();
  });

  it('keeps the item, uncounted, for the next sign-in', async () => {
    context.backend.tables.sessions = [];
    await context.addNote('a');
    context.network.stallRequests('POST /notes');

    await context.sync.sessions.addSession(
      await context.sync.api.logIn(DRIVER_LOGIN),
    );

    expect(context.sync.outbox.getItems()).toMatchObject([
      { status: 'queued', attemptCount: 0 },
    ]);
  });

  it('stays signed in when the refresh response is lost', async () => {
    context.backend.tables.sessions[0].sessionToken = 'rotated';
    context.network.failRequests('POST /auth/refresh');

    await context.addNote('a');

    expect(context.sync.sessions.getActiveDriverId()).not.toBeNull();
  });
});

describe('after another 4xx with an error body', () => {
  beforeEach(async () => {
    context.network.interceptRequests('POST /notes', () =>
      buildErrorResponse('not_found'),
    );
    await context.addNote('a');
    context.network.clearInterceptors();
  });

  it('keeps the item with its reason across a restart', async () => {
    await context.restartEngine();

    expect(context.sync.outbox.getItems()).toMatchObject([
      { status: 'rejected', errorCode: 'not_found' },
    ]);
  });

  it('does not retry', async () => {
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(context.getAttemptCount()).toBe(1);
  });

  it('does not apply the item', () => {
    expect(context.notes.getView().data).toEqual([]);
  });

  it('does not block its ordering key', async () => {
    await context.addNote('b');

    expect(context.getReceivedTexts()).toEqual(['b']);
  });
});
