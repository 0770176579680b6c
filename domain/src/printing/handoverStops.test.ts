import { buildRoute } from '../../../test/builders/routes';
import { listHandoverStops } from './handoverStops';

it('lists the latest visit first and pending stops last', () => {
  const stops = [
    { name: 'Left', status: 'done', doneAt: '2027-01-08T06:00:00.000Z' },
    {
      name: 'Current',
      status: 'arrived',
      arrivedAt: '2027-01-08T09:00:00.000Z',
    },
    { name: 'Next' },
  ];

  expect(
    listHandoverStops([buildRoute({ status: 'active', stops })]).map(
      ({ stop }) => stop.name,
    ),
  ).toEqual(['Current', 'Left', 'Next']);
});

it('lists a stop of an assigned route only on request', () => {
  const route = buildRoute({ stops: [{}, {}] });

  expect(listHandoverStops([route], route.stops[1].id)).toEqual([
    { route, stop: route.stops[1] },
  ]);
});
