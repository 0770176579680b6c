import {
  buildRoute,
  buildStop,
  buildTask,
} from '../../../test/builders/routes';
import { findRouteChanges } from './routeChanges';

const route = buildRoute({ stops: [{}, {}] });
const [first, second] = route.stops;

function getKinds(previous, current) {
  return findRouteChanges(previous, current).map(change => change.kind);
}

it('ignores a new route without stops', () => {
  expect(getKinds([], [{ ...route, stops: [] }])).toEqual([]);
});

it('reports a route as added once it has a stop', () => {
  expect(getKinds([{ ...route, stops: [] }], [route])).toEqual(['added']);
});

it('reports an open route that disappears as withdrawn', () => {
  expect(getKinds([route], [])).toEqual(['withdrawn']);
});

it('ignores a finished route that disappears', () => {
  expect(getKinds([{ ...route, status: 'done' }], [])).toEqual([]);
});

it.each([
  ['a cancellation', ['cancelled'], { status: 'cancelled' }],
  [
    'a new time window',
    ['edited'],
    { stops: [{ ...first, windowTo: '2027-01-08T12:00:00.000Z' }, second] },
  ],
  ['a new file', ['extended'], { files: [{ id: 'id', storageKey: 'key' }] }],
  ['a removed stop', ['edited'], { stops: [first] }],
  ['a new stop order', ['edited'], { stops: [second, first] }],
  ['an inserted stop', ['extended'], { stops: [first, buildStop(), second] }],
  [
    'a new task',
    ['extended'],
    { stops: [first, { ...second, tasks: [buildTask()] }] },
  ],
  [
    'progress',
    [],
    { status: 'active', stops: [{ ...first, status: 'done' }, second] },
  ],
])('reports %s as %j', (_description, expected, fields) => {
  expect(getKinds([route], [{ ...route, ...fields }])).toEqual(expected);
});
