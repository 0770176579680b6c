import {
  findOdometerConflict,
  isRefuelInFuture,
  parseLitres,
  parseOdometer,
  parsePrice,
  stationNameSchema,
  type FuelRecord,
} from '@kilopost/domain';
import type { TFunction } from 'i18next';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { createNumberSchema } from '../../i18n/createNumberSchema';
import type { TemporaryFile } from '../../shared/services/files';
import type { FuelFormatter } from './FuelFormatter';

/** The validated form. */
export interface RefuelValues extends Pick<
  FuelRecord,
  | 'station'
  | 'at'
  | 'odometer'
  | 'litres'
  | 'pricePerLitre'
  | 'currency'
  | 'fullTank'
> {
  /** An unchanged receipt is looked up on saving, because its upload can finish while the form is open. */
  receipt: TemporaryFile | null | 'unchanged';
}

/** The form as typed. */
export type RefuelInput = Omit<RefuelValues, 'odometer'> & { odometer: string };

export type RefuelControl = Control<RefuelInput, unknown, RefuelValues>;

interface SchemaContext {
  t: TFunction;
  formatter: FuelFormatter;
  now: string;
  records: FuelRecord[];
  /** Passed in, so that the odometer is checked even while other fields are invalid. */
  refuel: Pick<FuelRecord, 'id' | 'at'>;
}

export function createRefuelFormSchema({
  t,
  formatter,
  now,
  records,
  refuel,
}: SchemaContext): z.ZodType<RefuelValues, RefuelInput> {
  const orderedOdometerSchema = z.number().superRefine((odometer, context) => {
    const conflict = findOdometerConflict(records, { ...refuel, odometer });
    if (conflict) {
      const { errorCode, bound } = conflict;
      context.addIssue(
        t(`fuel.form.${errorCode}`, {
          kilometres: bound.odometer,
          date: formatter.formatDate(bound.at),
        }),
      );
    }
  });
  return z.object({
    station: stationNameSchema,
    at: z
      .string()
      .refine(at => !isRefuelInFuture(at, now), t('errors.refuel_in_future')),
    odometer: createNumberSchema(t, parseOdometer).pipe(orderedOdometerSchema),
    litres: createNumberSchema(t, parseLitres),
    pricePerLitre: createNumberSchema(t, parsePrice),
    currency: z.string(),
    fullTank: z.boolean(),
    receipt: z.custom<RefuelValues['receipt']>(),
  });
}
