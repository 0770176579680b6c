import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { TemperatureTexts } from '../TemperatureTexts';

export function useTemperatureTexts(): TemperatureTexts {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return useMemo(() => new TemperatureTexts(t, formatter), [formatter, t]);
}
