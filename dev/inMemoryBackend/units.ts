import {
  applyUnitAttach,
  applyUnitDetach,
  attachRequestSchema,
  detachRequestSchema,
  manualReadingRequestSchema,
  mergeReadings,
  normaliseUnitNumber,
  readingQuerySchema,
  unitQuerySchema,
  type TempReading,
  type Unit,
  type UnitAttachment,
} from '@kilopost/domain';
import {
  createNotFoundError,
  RequestError,
} from '../../backend/src/http/RequestError';
import type { Endpoint } from './router';

export interface UnitTables {
  units: Unit[];
  unitAttachments: UnitAttachment[];
  unitIdsOnOtherVehicles: string[];
  readingsByUnitId: Record<string, TempReading[]>;
}

export function createUnitTables(): UnitTables {
  return {
    units: [],
    unitAttachments: [],
    unitIdsOnOtherVehicles: [],
    readingsByUnitId: {},
  };
}

export function createUnitEndpoints(tables: UnitTables): Endpoint[] {
  return [
    {
      method: 'GET',
      path: '/units',
      handleRequest({ query }) {
        const { number } = unitQuerySchema.parse(query);
        return tables.units.filter(
          unit =>
            !number ||
            normaliseUnitNumber(unit.number) === normaliseUnitNumber(number),
        );
      },
    },
    {
      method: 'GET',
      path: '/unit-attachments',
      handleRequest: () => tables.unitAttachments,
    },
    {
      method: 'POST',
      path: '/units/:id/attach',
      handleRequest({ id, body }) {
        const { attachedAt = new Date().toISOString() } =
          attachRequestSchema.parse(body);
        const unit = tables.units.find(candidate => candidate.id === id);
        if (!unit) {
          throw createNotFoundError('unit id', id);
        }
        if (tables.unitIdsOnOtherVehicles.includes(id)) {
          throw new RequestError(
            'unit_attached_elsewhere',
            `unit id ${id} is attached to another vehicle`,
          );
        }
        tables.unitAttachments = applyUnitAttach(
          tables.unitAttachments,
          unit,
          attachedAt,
        );
        return { id };
      },
    },
    {
      method: 'POST',
      path: '/units/:id/detach',
      handleRequest({ id, body }) {
        const { detachedAt = new Date().toISOString() } =
          detachRequestSchema.parse(body);
        tables.unitAttachments = applyUnitDetach(
          tables.unitAttachments,
          id,
          detachedAt,
        );
        return { id };
      },
    },
    {
      method: 'GET',
      path: '/units/:id/temp-readings',
      handleRequest({ id, query }) {
        const { from, to } = readingQuerySchema.parse(query);
        return (tables.readingsByUnitId[id] ?? []).filter(
          ({ at }) => at >= from && at < to,
        );
      },
    },
    {
      method: 'POST',
      path: '/units/:id/temp-readings',
      handleRequest({ id: unitId, body }) {
        const { id, at, celsius } = manualReadingRequestSchema.parse(body);
        tables.readingsByUnitId[unitId] = mergeReadings(
          tables.readingsByUnitId[unitId] ?? [],
          [{ at, celsius, manual: true }],
        );
        return { id };
      },
    },
  ];
}
