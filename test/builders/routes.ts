import { randomUUID } from 'node:crypto';
import type { Route, Stop, StopTask } from '@kilopost/domain';

export function buildTask(fields: Partial<StopTask> = {}): StopTask {
  return {
    id: randomUUID(),
    kind: 'check',
    text: 'Check the seal',
    doneAt: null,
    ...fields,
  };
}

export function buildStop(fields: Partial<Stop> = {}): Stop {
  return {
    id: randomUUID(),
    routeId: randomUUID(),
    seq: 1,
    name: 'Frischelager Süd',
    address: 'Hafenstraße 41, Nürnberg',
    lat: 49.4052,
    lon: 11.0553,
    windowFrom: null,
    windowTo: null,
    status: 'pending',
    skipReason: null,
    arrivedAt: null,
    doneAt: null,
    skippedAt: null,
    kind: 'other',
    reference: null,
    contactPhone: null,
    instructions: null,
    timeZone: null,
    plannedDriveMin: null,
    tasks: [],
    documents: [],
    scans: [],
    signatures: [],
    ...fields,
  };
}

/** Builds a route whose stops are numbered in the given order. */
export function buildRoute({
  stops = [{}],
  ...fields
}: Partial<Omit<Route, 'stops'>> & { stops?: Partial<Stop>[] } = {}): Route {
  const id = fields.id ?? randomUUID();
  return {
    id,
    vehicleId: randomUUID(),
    driverId: null,
    name: 'Praha – Stuttgart',
    status: 'assigned',
    createdAt: '2027-01-08T05:00:00.000Z',
    updatedAt: '2027-01-08T05:00:00.000Z',
    files: [],
    stops: stops.map((stop, index) =>
      buildStop({ seq: index + 1, ...stop, routeId: id }),
    ),
    ...fields,
  };
}
