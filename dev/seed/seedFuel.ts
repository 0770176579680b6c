import { getDayAt, type FuelDirectiveItem } from '@kilopost/domain';
import type { Database } from '../../backend/src/database/connection';
import {
  insertFuelDirective,
  type DirectiveDraft,
} from '../dispatch/insertFuelDirective';
import { TEST_COMPANY } from '../testLogins';
import { getTimeOnDay } from './sampleTimes';
import type { Fleet } from './seedFleet';

/** Invented stations along the D5 and the A6. */
const STATIONS: FuelDirectiveItem[] = [
  {
    stationName: 'Truck Centrum Rozvadov',
    lat: 49.6553,
    lon: 12.5661,
    rule: 'allowed',
    maxLitres: null,
  },
  {
    stationName: 'Autohof Oberpfalz',
    lat: 49.4012,
    lon: 12.0214,
    rule: 'allowed',
    maxLitres: 300,
  },
  {
    stationName: 'Tankpark Hohenlohe',
    lat: 49.2071,
    lon: 9.6213,
    rule: 'allowed',
    maxLitres: 150,
  },
  {
    stationName: 'Rasthof Jura',
    lat: 49.3962,
    lon: 11.2904,
    rule: 'forbidden',
    maxLitres: null,
  },
  {
    stationName: 'Rasthof Frankenhöhe',
    lat: 49.2425,
    lon: 10.3531,
    rule: 'forbidden',
    maxLitres: null,
  },
];

const CZECH_REFUEL = {
  station: 'Truck Centrum Rozvadov',
  price_per_litre: '34.90',
  currency: 'CZK',
  full_tank: true,
};
const GERMAN_REFUEL = {
  station: 'Autohof Oberpfalz',
  litres: '300',
  currency: 'EUR',
  full_tank: false,
};
const FORBIDDEN_REFUEL = {
  ...GERMAN_REFUEL,
  station: 'Rasthof Jura',
  litres: '270',
  price_per_litre: '1.799',
  outside_directive: true,
};

const REFUEL_COUNT = 50;
const REFUEL_INTERVAL_DAYS = 3;
const REFUEL_INTERVAL_KM = 1_413;
const LATEST_ODOMETER_KM = 412_318;

/** Returns a directive that is valid between two days, given as offsets from today. */
export function buildSampleDirective(
  firstDayOffset: number,
  lastDayOffset: number,
): DirectiveDraft {
  const { timeZone } = TEST_COMPANY;
  return {
    validFrom: getDayAt(getTimeOnDay(firstDayOffset, '12:00'), timeZone),
    validTo: getDayAt(getTimeOnDay(lastDayOffset, '12:00'), timeZone),
    items: STATIONS,
  };
}

/** Adds a current and an upcoming directive, and five months of refuels up to yesterday. */
export async function seedFuel(
  database: Database,
  { vehicleId, driverId }: Fleet,
): Promise<void> {
  await insertFuelDirective(database, vehicleId, buildSampleDirective(-4, 9));
  await insertFuelDirective(database, vehicleId, {
    ...buildSampleDirective(10, 23),
    items: STATIONS.filter(
      ({ stationName }) => stationName !== 'Tankpark Hohenlohe',
    ),
  });
  // The remainders vary litres, prices, times and distances.
  const rows = Array.from({ length: REFUEL_COUNT }, (_, index) => ({
    ...(index % 2 === 0
      ? { ...CZECH_REFUEL, litres: `${520 + (index % 5) * 7}.${index % 9}` }
      : { ...GERMAN_REFUEL, price_per_litre: `1.6${index % 7}9` }),
    ...(index === 1 && FORBIDDEN_REFUEL),
    vehicle_id: vehicleId,
    driver_id: driverId,
    at: getTimeOnDay(
      -1 - index * REFUEL_INTERVAL_DAYS,
      `${10 + (index % 7)}:25`,
    ),
    odometer:
      LATEST_ODOMETER_KM - index * REFUEL_INTERVAL_KM + (index % 7) * 23,
  }));
  await database.insertInto('fuel_records').values(rows).execute();
}
