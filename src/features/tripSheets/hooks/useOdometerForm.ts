import { zodResolver } from '@hookform/resolvers/zod';
import {
  findTripDistanceProblem,
  MAX_DAILY_DISTANCE_KM,
  parseOdometer,
  type TripSheet,
} from '@kilopost/domain';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { createNumberSchema } from '../../../i18n/createNumberSchema';
import { useFormatter } from '../../../shared/hooks/useFormatter';

type Readings = Pick<TripSheet, 'odoStart' | 'odoEnd'>;

export type OdometerForm = UseFormReturn<
  Record<keyof Readings, string>,
  unknown,
  Readings
>;

/** Follows `readings` as they are fetched, except in a field that the driver has changed. */
export function useOdometerForm(readings: Readings): OdometerForm {
  const { t } = useTranslation();
  const formatter = useFormatter();

  function formatReading(odometer: number | null): string {
    return odometer === null ? '' : formatter.formatNumber(odometer);
  }

  const readingSchema = createNumberSchema<number | null>(t, text =>
    text.trim() === '' ? { value: null } : parseOdometer(text),
  );
  const schema = z
    .object({ odoStart: readingSchema, odoEnd: readingSchema })
    .superRefine((values, context) => {
      const problem = findTripDistanceProblem(values);
      if (problem) {
        const message = t(`tripSheets.odometer.errors.${problem}`, {
          maximum: MAX_DAILY_DISTANCE_KM,
        });
        context.addIssue({ code: 'custom', path: ['odoEnd'], message });
      }
    });

  return useForm({
    resolver: zodResolver(schema),
    values: {
      odoStart: formatReading(readings.odoStart),
      odoEnd: formatReading(readings.odoEnd),
    },
    resetOptions: { keepDirtyValues: true },
  });
}
