import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../shared/components/EmptyState';
import { Screen } from '../../../shared/components/Screen';
import { BluetoothAccessButton } from '../components/BluetoothAccessButton';
import { PairingSteps } from '../components/PairingSteps';
import { PrinterSearchStep } from '../components/PrinterSearchStep';
import { PrinterSetupStep } from '../components/PrinterSetupStep';
import { usePrinterStatus } from '../hooks/usePrinterStatus';
import { useReconnectOnFocus } from '../hooks/useReconnectOnFocus';

/** Pairing in three steps: Bluetooth, search, set-up. A paired printer opens at the last. */
export function PrinterScreen(): ReactElement {
  const { t } = useTranslation();
  const { printer, bluetoothProblem } = usePrinterStatus();
  const [stage, setStage] = useState<'opened' | 'changing' | 'paired'>(
    'opened',
  );
  useReconnectOnFocus();

  if (bluetoothProblem) {
    const needsPermission =
      bluetoothProblem === 'requestable' || bluetoothProblem === 'blocked';
    return (
      <Screen
        title={t('printer.title')}
        footer={
          needsPermission && <BluetoothAccessButton status={bluetoothProblem} />
        }
      >
        <PairingSteps currentStep="bluetooth" />
        <EmptyState
          icon={
            bluetoothProblem === 'requestable' ? 'bluetooth' : 'bluetooth-off'
          }
          tone={bluetoothProblem === 'requestable' ? 'accent' : 'warning'}
          title={t(`printer.statuses.${bluetoothProblem}`)}
          text={t(`printer.bluetoothProblems.${bluetoothProblem}`)}
        />
      </Screen>
    );
  }
  if (!printer || stage === 'changing') {
    return <PrinterSearchStep onPaired={() => setStage('paired')} />;
  }
  return (
    <PrinterSetupStep
      printer={printer}
      isNewlyPaired={stage === 'paired'}
      onChangePrinter={() => setStage('changing')}
    />
  );
}
