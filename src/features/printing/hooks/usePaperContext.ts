import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { useActiveDriver, useProfile } from '../../../store/hooks/useProfile';
import { useLogTime } from '../../units/hooks/useLogTime';
import { useTemperatureTexts } from '../../units/hooks/useTemperatureTexts';
import type { PaperContext } from '../documents/paperContext';

/** Times are in `timeZone`, or else in the device's zone. */
export function usePaperContext(timeZone?: string | null): PaperContext {
  const { t } = useTranslation();
  const formatter = useFormatter(timeZone);
  const temperatureTexts = useTemperatureTexts();
  const profile = useProfile();
  const driverName = useActiveDriver()?.name ?? '';
  const now = useLogTime();
  return useMemo(
    () => ({
      t,
      formatter,
      temperatureTexts,
      companyName: profile?.company.name ?? '',
      plate: profile?.vehicle?.plate ?? '',
      driverName,
      now,
    }),
    [driverName, formatter, now, profile, t, temperatureTexts],
  );
}
