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
import { translateNumberError } from '../../../i18n/translateNumberError';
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

  const readingSchema = z
    .string()
    .trim()
    .transform((text, context) => {
      if (text === '') {
        return null;
      }
      const result = parseOdometer(text);
      if ('errorCode' in result) {
        context.addIssue({
          code: 'custom',
          message: translateNumberError(t, result.errorCode, text),
        });
        return z.NEVER;
      }
      return result.value;
    });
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
