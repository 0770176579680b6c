import { zodResolver } from '@hookform/resolvers/zod';
import type { FuelRecord } from '@kilopost/domain';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createIssueTranslator } from '../../../i18n/createIssueTranslator';
import { useStores } from '../../../store/hooks/useStores';
import {
  createRefuelFormSchema,
  type RefuelInput,
  type RefuelValues,
} from '../refuelFormSchema';
import { useFuelFormatter } from './useFuelFormatter';
import type { FuelRecordVersion } from './useFuelRecords';

const DEFAULT_CURRENCY = 'EUR';

/** The record that a form writes. */
export interface RefuelSubject extends Pick<
  FuelRecord,
  'id' | 'vehicleId' | 'driverId'
> {
  /** The version that a correction replaces. */
  original?: FuelRecordVersion;
}

/** `records` are those of the subject's vehicle, newest first. */
export function useRefuelForm(
  { id, original }: RefuelSubject,
  records: FuelRecord[],
): UseFormReturn<RefuelInput, unknown, RefuelValues> {
  const { t } = useTranslation();
  const { clock } = useStores().sync;
  const formatter = useFuelFormatter();

  function getDefaultValues(): RefuelInput {
    if (!original) {
      return {
        station: '',
        at: clock.getNow(),
        odometer: '',
        litres: '',
        pricePerLitre: '',
        currency: records[0]?.currency ?? DEFAULT_CURRENCY,
        fullTank: true,
        receipt: 'unchanged',
      };
    }
    const { record } = original;
    return {
      station: record.station,
      at: record.at,
      odometer: String(record.odometer),
      litres: formatter.formatFieldValue(record.litres),
      pricePerLitre: formatter.formatFieldValue(record.pricePerLitre),
      currency: record.currency,
      fullTank: record.fullTank,
      receipt: 'unchanged',
    };
  }

  return useForm<RefuelInput, unknown, RefuelValues>({
    defaultValues: getDefaultValues(),
    resolver(values, context, options) {
      const schema = createRefuelFormSchema({
        t,
        formatter,
        records,
        now: clock.getNow(),
        refuel: { id, at: values.at },
      });
      return zodResolver(schema, { error: createIssueTranslator(t) })(
        values,
        context,
        options,
      );
    },
  });
}
