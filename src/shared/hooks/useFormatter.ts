import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Formatter } from '../../i18n/Formatter';
import { useServices } from '../services/ServicesContext';

/** Returns a formatter for the current language, in `timeZone` or else the device's zone. */
export function useFormatter(timeZone?: string | null): Formatter {
  const { t, i18n } = useTranslation();
  const deviceTimeZone = useServices().locale.getTimeZone();
  return useMemo(
    () => new Formatter(t, i18n.language, timeZone ?? deviceTimeZone),
    [deviceTimeZone, i18n.language, t, timeZone],
  );
}
