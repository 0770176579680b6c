import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tabs } from '../../../shared/components/Tabs';
import type { ScreenProps } from '../../../shared/types/navigation';
import type { PrintDocument } from '../../../store/printing/PrintJobs';
import { HandoverPrint } from '../components/HandoverPrint';
import { TemperatureLogPrint } from '../components/TemperatureLogPrint';
import { useReconnectOnFocus } from '../hooks/useReconnectOnFocus';

const TEMPLATES: PrintDocument['template'][] = ['handover', 'temperatureLog'];

export function PrintScreen({
  navigation,
  route: { params },
}: ScreenProps<'Print'>): ReactElement {
  const { t } = useTranslation();
  const [template, setTemplate] = useState<PrintDocument['template']>(
    params?.unitId ? 'temperatureLog' : 'handover',
  );
  useReconnectOnFocus();

  const tabs = (
    <Tabs
      options={TEMPLATES.map(value => ({
        value,
        label: t(`printing.templates.${value}`),
      }))}
      value={template}
      onChange={setTemplate}
    />
  );
  return template === 'handover' ? (
    <HandoverPrint
      tabs={tabs}
      stopId={params?.stopId}
      onSelectStop={stopId => navigation.setParams({ stopId })}
    />
  ) : (
    <TemperatureLogPrint
      tabs={tabs}
      unitId={params?.unitId}
      onSelectUnit={unitId => navigation.setParams({ unitId })}
    />
  );
}
