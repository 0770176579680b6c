import {
  buildTemperatureLog,
  findLoadingPeriod,
  getFullLogPeriod,
  getLoggedAttachments,
  isAttachmentOpen,
  listLogPeriods,
  type UnitAttachment,
} from '@kilopost/domain';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '../../../shared/components/ChoiceRow';
import { EmptyState } from '../../../shared/components/EmptyState';
import { LoadPlaceholder } from '../../../shared/components/LoadState';
import type { AppNavigation } from '../../../shared/types/navigation';
import {
  useCollection,
  useCollectionView,
} from '../../../store/hooks/useCollection';
import { useNow } from '../../../store/hooks/useNow';
import { useStores } from '../../../store/hooks/useStores';
import type { PrintDocument } from '../../../store/printing/PrintJobs';
import { useReadings } from '../../units/hooks/useReadings';
import { UNIT_ICONS } from '../../units/unitIcons';
import { buildTemperatureLogBlocks } from '../documents/buildTemperatureLogBlocks';
import { usePaperContext } from '../hooks/usePaperContext';
import { PrintLayout } from './PrintLayout';

interface TemperatureLogPrintProps {
  tabs: ReactNode;
  unitId: string | undefined;
  onSelectUnit: (unitId: string) => void;
}

export function TemperatureLogPrint({
  tabs,
  unitId,
  onSelectUnit,
}: TemperatureLogPrintProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const attachments = useCollection(useStores().units.attachments);
  const candidates = getLoggedAttachments(attachments.data, useNow());
  const attachment =
    candidates.find(({ unit }) => unit.id === unitId) ??
    candidates.find(isAttachmentOpen) ??
    candidates[0];
  if (!attachment) {
    const placeholder = attachments.isLoaded ? (
      <EmptyState
        icon="truck-trailer"
        title={t('units.empty.title')}
        text={t('printing.noUnitsText')}
        action={{
          label: t('units.title'),
          onPress: () => navigation.navigate('Units'),
        }}
      />
    ) : (
      <LoadPlaceholder status={attachments} cardCount={2} />
    );
    return <PrintLayout tabs={tabs} placeholder={placeholder} />;
  }
  const unitRow = (
    <ChoiceRow
      icon={UNIT_ICONS[attachment.unit.kind]}
      title={t('printing.unit')}
      choices={candidates.map(({ unit }) => ({
        value: unit.id,
        title: unit.number,
        detail: t(`units.kinds.${unit.kind}`),
      }))}
      value={attachment.unit.id}
      onSelect={onSelectUnit}
    />
  );
  return (
    <UnitLogPrint
      tabs={tabs}
      attachment={attachment}
      unitRow={candidates.length > 1 && unitRow}
    />
  );
}

interface UnitLogPrintProps {
  tabs: ReactNode;
  attachment: UnitAttachment;
  unitRow: ReactNode;
}

function UnitLogPrint({
  tabs,
  attachment,
  unitRow,
}: UnitLogPrintProps): ReactElement {
  const context = usePaperContext();
  const { t, formatter, now } = context;
  const { unit } = attachment;
  const routes = useCollectionView(useStores().routes.collection).data;
  const readings = useReadings(unit.id);
  const [periodName, setPeriodName] = useState<string>();

  const fullPeriod = getFullLogPeriod(attachment, now);
  const loadingPeriod = findLoadingPeriod(routes, fullPeriod);
  const periods = [
    ...(loadingPeriod ? [loadingPeriod] : []),
    ...listLogPeriods(attachment, now),
  ];
  const { name, from, to } =
    periods.find(period => period.name === periodName) ??
    loadingPeriod ??
    fullPeriod;
  const canLoad = readings.isConnected && !readings.hasError;
  const isComplete = canLoad && readings.isLoaded;

  const document = useMemo(
    (): PrintDocument => ({
      key: `temperatureLog:${unit.id}:${name}`,
      template: 'temperatureLog',
      subject: unit.number,
      blocks: buildTemperatureLogBlocks(context, {
        unit,
        log: buildTemperatureLog(readings.data, { from, to }),
        isComplete,
      }),
    }),
    [context, from, isComplete, name, readings.data, to, unit],
  );

  if (canLoad && !readings.isLoaded) {
    return (
      <PrintLayout
        tabs={tabs}
        placeholder={<LoadPlaceholder status={readings} cardCount={2} />}
      />
    );
  }
  return (
    <PrintLayout
      tabs={tabs}
      document={document}
      warningText={isComplete ? undefined : t('printing.incompleteLog')}
    >
      {unitRow}
      <ChoiceRow
        icon="clock-outline"
        title={t('printing.period')}
        choices={periods.map(period => ({
          value: period.name,
          title: t(`printing.periods.${period.name}`),
          detail: t('printing.periodStart', {
            time: formatter.formatShortTime(period.from, now),
          }),
        }))}
        value={name}
        onSelect={setPeriodName}
      />
    </PrintLayout>
  );
}
