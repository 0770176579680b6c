import { buildDocument, buildScan } from '../../../test/builders/proof';
import { buildRoute, buildTask } from '../../../test/builders/routes';
import {
  addDocument,
  applyStopDocument,
  applyStopScan,
  buildStopTarget,
  sortDocuments,
} from './reducers';

const routes = [
  buildRoute({
    stops: [
      {
        tasks: [
          buildTask(),
          buildTask({ kind: 'scan' }),
          buildTask({ kind: 'scan' }),
        ],
      },
    ],
  }),
];
const [stop] = routes[0].stops;

function listDoneFlags([route]) {
  return route.stops[0].tasks.map(task => task.doneAt !== null);
}

it('ticks the first open task of the same kind', () => {
  const result = applyStopScan(routes, { stopId: stop.id }, buildScan());

  expect(listDoneFlags(result)).toEqual([false, true, false]);
});

it('ticks one task for a run of scans', () => {
  const target = buildStopTarget(stop, 'scan');

  const result = applyStopScan(
    applyStopScan(routes, target, buildScan()),
    target,
    buildScan(),
  );

  expect(listDoneFlags(result)).toEqual([false, true, false]);
});

it('changes nothing when the same scan is applied again', () => {
  const scan = buildScan();
  const result = applyStopScan(routes, { stopId: stop.id }, scan);

  expect(applyStopScan(result, { stopId: stop.id }, scan)).toEqual(result);
});

it('leaves the routes alone for a scan without a stop', () => {
  expect(applyStopScan(routes, {}, buildScan())).toBe(routes);
});

it('sorts the newest document first, with its pages in order', () => {
  const older = buildDocument({ createdAt: '2020-01-01T00:00:00.000Z' });
  const [firstPage, secondPage] = [1, 2].map(pageNumber =>
    buildDocument({ pageNumber }),
  );

  expect(sortDocuments([older, secondPage, firstPage])).toEqual([
    firstPage,
    secondPage,
    older,
  ]);
});

describe('a page that is applied again after its upload', () => {
  const queuedPage = buildDocument({ storageKey: null });
  const uploadedPage = { ...queuedPage, storageKey: 'key-1' };

  it('gets its storage key in the list', () => {
    expect(addDocument([queuedPage], uploadedPage)).toEqual([uploadedPage]);
  });

  it('gets its storage key at its stop', () => {
    const queuedRoutes = [
      buildRoute({ stops: [{ id: 'stop-1', documents: [queuedPage] }] }),
    ];

    expect(
      applyStopDocument(queuedRoutes, { stopId: 'stop-1' }, uploadedPage),
    ).toMatchObject([{ stops: [{ documents: [uploadedPage] }] }]);
  });
});
