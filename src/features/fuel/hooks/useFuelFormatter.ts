import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { useCompanyTimeZone } from '../../../store/hooks/useProfile';
import { useStores } from '../../../store/hooks/useStores';
import { FuelFormatter } from '../FuelFormatter';

/** Dates are in the company's time zone, which also cuts months and validity. */
export function useFuelFormatter(): FuelFormatter {
  const { t } = useTranslation();
  const { clock } = useStores().sync;
  const formatter = useFormatter(useCompanyTimeZone());
  return new FuelFormatter(t, formatter, () => clock.getNow());
}
