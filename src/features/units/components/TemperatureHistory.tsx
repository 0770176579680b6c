import {
  buildTemperatureLog,
  findExcursions,
  hasSetRange,
  listLogPeriods,
  type LogPeriod,
  type TempReading,
  type UnitAttachment,
} from '@kilopost/domain';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { EqualColumns } from '../../../shared/components/EqualColumns';
import { Tabs } from '../../../shared/components/Tabs';
import { joinParts } from '../../../shared/utils/joinParts';
import { useTemperatureTexts } from '../hooks/useTemperatureTexts';
import { ChartLegend } from './ChartLegend';
import { ExcursionList } from './ExcursionList';
import { TemperatureChart } from './TemperatureChart';

const STATISTIC_NAMES = ['minimum', 'mean', 'maximum'] as const;

interface TemperatureHistoryProps {
  attachment: UnitAttachment;
  readings: TempReading[];
  now: string;
}

/** The chart and the statistics of a chosen period. */
export function TemperatureHistory({
  attachment,
  readings,
  now,
}: TemperatureHistoryProps): ReactElement {
  const { t } = useTranslation();
  const texts = useTemperatureTexts();
  const [periodName, setPeriodName] = useState<LogPeriod['name']>('day');
  const periods = useMemo(
    () => listLogPeriods(attachment, now),
    [attachment, now],
  );
  const period = periods.find(({ name }) => name === periodName) ?? periods[0];
  const log = useMemo(
    () => buildTemperatureLog(readings, period),
    [period, readings],
  );
  const excursions = useMemo(
    () => findExcursions(log.readings, attachment.unit),
    [attachment, log],
  );
  const { statistics, faultyCount } = log;
  return (
    <>
      <Tabs
        options={periods.map(({ name }) => ({
          value: name,
          label: t(`temperatures.tabs.${name}`),
        }))}
        value={period.name}
        onChange={setPeriodName}
      />
      {statistics ? (
        <Card>
          <EqualColumns>
            {STATISTIC_NAMES.map(name => (
              <View key={name} accessible>
                <AppText variant="button" isTabular isCentered>
                  {texts.formatCelsius(statistics[name])}
                </AppText>
                <AppText variant="caption" color="textSecondary" isCentered>
                  {t(`temperatures.${name}`)}
                </AppText>
              </View>
            ))}
          </EqualColumns>
          <TemperatureChart
            log={log}
            extremes={statistics}
            unit={attachment.unit}
            now={now}
          />
          <ChartLegend
            log={log}
            unit={attachment.unit}
            hasExcursions={excursions.length > 0}
          />
          <AppText variant="caption" color="textSecondary">
            {joinParts(
              [
                hasSetRange(attachment.unit) &&
                  texts.describeExcursions(excursions),
                texts.describeGaps(log),
                faultyCount > 0 &&
                  t('temperatures.faultyNote', { count: faultyCount }),
              ],
              ' ',
            )}
          </AppText>
        </Card>
      ) : (
        <Card>
          <AppText color="textSecondary" isCentered>
            {t('temperatures.emptyPeriod')}
          </AppText>
        </Card>
      )}
      {excursions.length > 0 && (
        <ExcursionList excursions={excursions} now={now} />
      )}
    </>
  );
}
