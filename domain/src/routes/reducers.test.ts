import {
  buildRoute,
  buildStop,
  buildTask,
} from '../../../test/builders/routes';
import {
  applyRouteStart,
  applyStopTaskUpdate,
  applyStopUpdate,
  reorderStops,
} from './reducers';

const TIME = '2027-01-08T10:00:00.000Z';
const ARRIVED = { status: 'arrived', arrivedAt: TIME } as const;
const DONE = { status: 'done', doneAt: TIME } as const;
const SKIPPED = {
  status: 'skipped',
  skippedAt: TIME,
  skipReason: 'Closed',
} as const;

describe('applyStopUpdate', () => {
  it.each([
    ['pending', ARRIVED, 'arrived'],
    ['pending', SKIPPED, 'skipped'],
    ['pending', DONE, 'pending'],
    ['arrived', DONE, 'done'],
    ['arrived', SKIPPED, 'skipped'],
    ['done', ARRIVED, 'done'],
    ['done', SKIPPED, 'done'],
    ['skipped', ARRIVED, 'skipped'],
  ])('takes a %s stop with %j to %s', (status, update, expectedStatus) => {
    const [route] = applyStopUpdate(
      [buildRoute({ stops: [{ id: 'a', status }] })],
      'a',
      update,
    );

    expect(route.stops[0].status).toBe(expectedStatus);
  });

  it('keeps the first arrival time', () => {
    const routes = applyStopUpdate(
      [buildRoute({ stops: [{ id: 'a' }] })],
      'a',
      ARRIVED,
    );

    expect(
      applyStopUpdate(routes, 'a', {
        ...ARRIVED,
        arrivedAt: '2027-01-08T11:00:00.000Z',
      }),
    ).toEqual(routes);
  });

  it.each([
    ['active', 'skipped', 'done'],
    ['active', 'pending', 'active'],
    ['cancelled', 'done', 'cancelled'],
  ])(
    'takes a route that is %s, and whose other stop is %s, to %s',
    (status, otherStatus, expectedStatus) => {
      const route = buildRoute({
        status,
        stops: [{ id: 'a', status: 'arrived' }, { status: otherStatus }],
      });

      expect(applyStopUpdate([route], 'a', DONE)[0].status).toBe(
        expectedStatus,
      );
    },
  );
});

describe('applyRouteStart', () => {
  const STARTED_AT = '2027-01-08T07:00:00.000Z';

  it('activates an assigned route', () => {
    expect(
      applyRouteStart([buildRoute({ id: 'a' })], 'a', STARTED_AT)[0],
    ).toMatchObject({
      status: 'active',
      startedAt: STARTED_AT,
      updatedAt: STARTED_AT,
    });
  });

  it('does not activate a second route', () => {
    expect(
      applyRouteStart(
        [buildRoute({ id: 'a' }), buildRoute({ status: 'active' })],
        'a',
        STARTED_AT,
      )[0].status,
    ).toBe('assigned');
  });

  it('does not activate a cancelled route', () => {
    expect(
      applyRouteStart(
        [buildRoute({ id: 'a', status: 'cancelled' })],
        'a',
        STARTED_AT,
      )[0].status,
    ).toBe('cancelled');
  });
});

describe('reorderStops', () => {
  function getOrder(stops, stopIds) {
    const numberedStops = stops.map((stop, index) =>
      buildStop({ seq: (index + 1) * 10, ...stop }),
    );
    return reorderStops(numberedStops, stopIds).map(stop => stop.id);
  }

  it('applies the given order', () => {
    expect(
      getOrder([{ id: 'a' }, { id: 'b' }, { id: 'c' }], ['c', 'a', 'b']),
    ).toEqual(['c', 'a', 'b']);
  });

  it('keeps the position of a stop that dispatch added', () => {
    expect(
      getOrder([{ id: 'a' }, { id: 'added' }, { id: 'b' }], ['b', 'a']),
    ).toEqual(['b', 'added', 'a']);
  });

  it('ignores a stop that dispatch removed', () => {
    expect(getOrder([{ id: 'a' }, { id: 'b' }], ['b', 'removed', 'a'])).toEqual(
      ['b', 'a'],
    );
  });

  it.each([
    [
      'only of the legs that change',
      ['b', 'a', 'c', 'd'],
      [null, null, null, 60],
    ],
    [
      'of no leg when the order is unchanged',
      ['a', 'b', 'c', 'd'],
      [60, 60, 60, 60],
    ],
  ])('clears the planned time %s', (_name, stopIds, expected) => {
    const stops = ['a', 'b', 'c', 'd'].map((id, seq) =>
      buildStop({ id, seq, plannedDriveMin: 60 }),
    );

    expect(
      reorderStops(stops, stopIds).map(stop => stop.plannedDriveMin),
    ).toEqual(expected);
  });

  it('does not move a finished stop', () => {
    expect(
      getOrder([{ id: 'a', status: 'done' }, { id: 'b' }], ['b', 'a']),
    ).toEqual(['a', 'b']);
  });
});

describe('applyStopTaskUpdate', () => {
  it('changes only the named task', () => {
    const route = buildRoute({
      stops: [{ tasks: [buildTask({ id: 'a' }), buildTask()] }],
    });

    const [{ stops }] = applyStopTaskUpdate([route], 'a', TIME);

    expect(stops[0].tasks.map(task => task.doneAt)).toEqual([TIME, null]);
  });
});
