import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import type { AppNavigation } from '../../../shared/types/navigation';
import { useStores } from '../../../store/hooks/useStores';
import type { PrintDocument } from '../../../store/printing/PrintJobs';
import { usePrint } from '../hooks/usePrint';
import { usePrinterStatus } from '../hooks/usePrinterStatus';
import { BluetoothAccessButton } from './BluetoothAccessButton';

/** Prints `document`, or offers the step that has to come first. */
export function PrintButton({
  document,
  isRetry,
}: {
  document: PrintDocument;
  isRetry: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const { printJobs } = useStores();
  const { name, printer, bluetoothProblem, isBusy } = usePrinterStatus();
  const runPrint = usePrint({ showsFailure: true });
  if (bluetoothProblem === 'requestable' || bluetoothProblem === 'blocked') {
    return <BluetoothAccessButton status={bluetoothProblem} />;
  }
  if (!printer && !bluetoothProblem) {
    return (
      <Button
        icon="printer-search"
        label={t('printer.choose')}
        onPress={() => navigation.navigate('Printer')}
      />
    );
  }
  const idleLabel = isRetry ? t('printing.retry') : t('printing.action');
  return (
    <Button
      icon={isRetry ? 'refresh' : 'printer'}
      label={isBusy ? t(`printer.statuses.${name}`) : idleLabel}
      isBusy={isBusy}
      isDisabled={bluetoothProblem !== null}
      onPress={() => runPrint(() => printJobs.printDocument(document))}
    />
  );
}
