import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../shared/components/Banner';
import type { PrintJob } from '../../../store/printing/PrintJobs';
import { usePrinterStatus } from '../hooks/usePrinterStatus';

/** Names what the driver has to deal with first. `failure` is that of the document's kept job. */
export function PrinterNotice({
  failure,
}: {
  failure: PrintJob['failure'] | undefined;
}): ReactElement | null {
  const { t } = useTranslation();
  const { name, bluetoothProblem } = usePrinterStatus();
  if (bluetoothProblem) {
    return (
      <Banner
        tone="warning"
        icon="bluetooth-off"
        title={t(`printer.statuses.${bluetoothProblem}`)}
        text={t(`printer.bluetoothProblems.${bluetoothProblem}`)}
      />
    );
  }
  if (!failure) {
    return null;
  }
  if (failure === 'unavailable' && name === 'connected') {
    return (
      <Banner
        tone="success"
        icon="printer-check"
        title={t('printing.recovered.title')}
        text={t('printing.recovered.text')}
      />
    );
  }
  return (
    <Banner
      tone="warning"
      icon="printer-off-outline"
      title={t(`printing.failures.${failure}.title`)}
      text={t(`printing.failures.${failure}.text`)}
    />
  );
}
