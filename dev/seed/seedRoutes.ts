import type { Database } from '../../backend/src/database/connection';
import {
  insertRoute,
  type RouteDraft,
  type StopDraft,
} from '../dispatch/insertRoute';
import { getTimeFromNow, getTimeOnDay } from './sampleTimes';
import type { Fleet } from './seedFleet';
import { SITES } from './sites';

type StopFields = Partial<StopDraft>;

export async function seedRoutes(
  database: Database,
  { vehicleId }: Fleet,
): Promise<void> {
  for (const route of [
    buildFinishedRoute(),
    buildActiveRoute(),
    ...buildAssignedRoutes(),
  ]) {
    await insertRoute(database, vehicleId, route);
  }
}

/** The route that `npm run dispatch -- route` sends. */
export function buildExtraRoute(name = 'Plzeň – Brno'): RouteDraft {
  return {
    name,
    stops: [
      {
        ...SITES.plzen,
        ...buildLoad(22),
        ...buildDayWindow(2, '06:00', '07:30'),
      },
      {
        ...SITES.rudna,
        ...buildUnload(8),
        ...buildDayWindow(2, '09:00', '10:00'),
      },
      {
        ...SITES.brno,
        ...buildUnload(14),
        ...buildDayWindow(2, '13:30', '16:00'),
      },
    ],
  };
}

function buildFinishedRoute(): RouteDraft {
  const doneAt = getTimeOnDay(-1, '15:52');
  return {
    name: 'Brno – Praha',
    status: 'done',
    updatedAt: doneAt,
    stops: [
      {
        ...SITES.brno,
        ...buildLoad(28),
        status: 'done',
        arrivedAt: getTimeOnDay(-1, '06:04'),
        doneAt: getTimeOnDay(-1, '06:40'),
      },
      {
        ...SITES.rudna,
        ...buildUnload(28),
        status: 'done',
        arrivedAt: getTimeOnDay(-1, '15:10'),
        doneAt,
      },
    ],
  };
}

function buildActiveRoute(): RouteDraft {
  return {
    name: 'Praha – Stuttgart',
    status: 'active',
    stops: [
      {
        ...SITES.rudna,
        ...buildLoad(33),
        ...buildHourWindow(-5, -4),
        status: 'done',
        arrivedAt: getTimeFromNow(-4.9),
        doneAt: getTimeFromNow(-4.3),
      },
      {
        ...SITES.nuremberg,
        ...buildUnload(14),
        ...buildHourWindow(1, 2.5),
        reference: '88213',
        instructions: 'Gate 3, ramp 12. Keep at 2–6 °C.',
      },
      {
        ...SITES.heilbronn,
        ...buildUnload(9),
        ...buildHourWindow(5.5, 7.5),
        plannedDriveMin: 135,
      },
      {
        ...SITES.stuttgart,
        ...buildUnload(10),
        ...buildHourWindow(19.5, 21.5),
        plannedDriveMin: 55,
      },
    ],
  };
}

function buildAssignedRoutes(): RouteDraft[] {
  return [
    {
      name: 'Stuttgart – Lyon',
      stops: [
        {
          ...SITES.stuttgart,
          ...buildLoad(30),
          ...buildDayWindow(2, '09:00', '10:00'),
          reference: '88214',
        },
        {
          ...SITES.strasbourg,
          ...buildUnload(12),
          ...buildDayWindow(2, '13:30', '15:00'),
        },
        {
          ...SITES.lyon,
          ...buildUnload(18),
          ...buildDayWindow(2, '19:00', '22:00'),
        },
      ],
    },
    {
      name: 'Lyon – Praha',
      stops: [
        {
          ...SITES.vienne,
          ...buildLoad(33),
          ...buildDayWindow(4, '06:30', '08:00'),
        },
        {
          ...SITES.plzen,
          ...buildUnload(11),
          ...buildDayWindow(5, '11:00', '14:00'),
        },
        {
          ...SITES.rudna,
          ...buildUnload(22),
          ...buildDayWindow(5, '15:00', '18:00'),
        },
      ],
    },
  ];
}

function buildLoad(palletCount: number): StopFields {
  return {
    kind: 'load',
    tasks: [
      { kind: 'check', text: `Load ${palletCount} pallets` },
      { kind: 'check', text: 'Check the seal' },
    ],
  };
}

function buildUnload(palletCount: number): StopFields {
  return {
    kind: 'unload',
    tasks: [
      { kind: 'check', text: `Unload ${palletCount} pallets` },
      { kind: 'scan', text: 'Scan pallet labels' },
      { kind: 'document', text: 'Photograph delivery note' },
      { kind: 'signature', text: 'Get a signature' },
    ],
  };
}

function buildDayWindow(
  dayOffset: number,
  from: string,
  to: string,
): StopFields {
  return {
    windowFrom: getTimeOnDay(dayOffset, from),
    windowTo: getTimeOnDay(dayOffset, to),
  };
}

function buildHourWindow(
  fromHourOffset: number,
  toHourOffset: number,
): StopFields {
  return {
    windowFrom: getTimeFromNow(fromHourOffset),
    windowTo: getTimeFromNow(toHourOffset),
  };
}
