import { randomUUID } from 'node:crypto';
import type {
  FuelDirective,
  FuelDirectiveItem,
  FuelRecord,
} from '@kilopost/domain';
import { DRIVER_ID, VEHICLE_ID } from '../../dev/inMemoryBackend/accounts';

const METRES_PER_DEGREE_OF_LATITUDE = 111_195;

export const ALLOWED_STATION: FuelDirectiveItem = {
  stationName: 'Autohof Oberpfalz',
  lat: 49.4,
  lon: 12,
  rule: 'allowed',
  maxLitres: 500,
};
export const FORBIDDEN_STATION: FuelDirectiveItem = {
  stationName: 'Rasthof Jura',
  lat: 49.4,
  lon: 11.3,
  rule: 'forbidden',
  maxLitres: null,
};

export function getPositionNorthOf(
  { lat, lon }: FuelDirectiveItem,
  metres: number,
) {
  return { lat: lat + metres / METRES_PER_DEGREE_OF_LATITUDE, lon };
}

export function buildFuelDirective(
  fields: Partial<FuelDirective> = {},
): FuelDirective {
  return {
    id: randomUUID(),
    vehicleId: VEHICLE_ID,
    validFrom: '2027-01-04',
    validTo: '2027-01-17',
    createdAt: '2027-01-03T12:00:00.000Z',
    items: [ALLOWED_STATION, FORBIDDEN_STATION],
    ...fields,
  };
}

export function buildFuelRecord(fields: Partial<FuelRecord> = {}): FuelRecord {
  return {
    id: randomUUID(),
    vehicleId: VEHICLE_ID,
    driverId: DRIVER_ID,
    at: '2027-01-04T09:00:00.000Z',
    odometer: 100_000,
    litres: '300',
    pricePerLitre: '1.6',
    currency: 'EUR',
    station: ALLOWED_STATION.stationName,
    fullTank: true,
    receiptKey: null,
    lat: null,
    lon: null,
    outsideDirective: false,
    exceedsMaxLitres: false,
    ...fields,
  };
}
