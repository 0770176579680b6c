import { printFormatSchema, type PrintFormat } from '@kilopost/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { RowGroup } from '../../../shared/components/Card';
import { ConfirmSheet } from '../../../shared/components/ConfirmSheet';
import { Disc } from '../../../shared/components/Disc';
import { EqualColumns } from '../../../shared/components/EqualColumns';
import { Row } from '../../../shared/components/Row';
import { Screen } from '../../../shared/components/Screen';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { SwitchRow } from '../../../shared/components/SwitchRow';
import { Tabs } from '../../../shared/components/Tabs';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { useSave } from '../../../shared/hooks/useSave';
import { joinParts } from '../../../shared/utils/joinParts';
import { useNow } from '../../../store/hooks/useNow';
import { useStores } from '../../../store/hooks/useStores';
import type { Printer } from '../../../store/printing/PrinterConnection';
import { buildTestPage } from '../documents/buildTestPage';
import { usePrint } from '../hooks/usePrint';
import { usePrinterStatus } from '../hooks/usePrinterStatus';
import { PairingSteps } from './PairingSteps';

interface PrinterSetupStepProps {
  printer: Printer;
  isNewlyPaired: boolean;
  onChangePrinter: () => void;
}

/** The paired printer's state, paper and test page. */
export function PrinterSetupStep({
  printer,
  isNewlyPaired,
  onChangePrinter,
}: PrinterSetupStepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { printerConnection, printJobs } = useStores();
  const status = usePrinterStatus();
  const { runSave } = useSave();
  const runPrint = usePrint({ showsFailure: false });
  const [isForgetSheetOpen, setIsForgetSheetOpen] = useState(false);
  const time = useFormatter().formatShortTime(printer.lastConnected, useNow());

  function saveFormat(changes: Partial<PrintFormat>): void {
    runSave(() =>
      printerConnection.pairedPrinter.setValue({ ...printer, ...changes }),
    );
  }

  const footer = (
    <EqualColumns>
      <Button
        variant="outlined"
        icon="printer-outline"
        label={t('printer.testPage')}
        isBusy={status.isBusy}
        onPress={() =>
          runPrint(() => printJobs.printTestPage(buildTestPage(t, printer)))
        }
      />
      <Button
        icon="check"
        label={t('printer.done')}
        onPress={() => navigation.goBack()}
      />
    </EqualColumns>
  );
  return (
    <Screen title={t('printer.title')} footer={footer}>
      {isNewlyPaired && <PairingSteps currentStep="test" />}
      <RowGroup>
        <Row
          leading={<Disc icon={status.icon} tone={status.tone} />}
          title={printer.name}
          detail={joinParts([
            t(`printer.statuses.${status.name}`),
            status.name === 'disconnected' &&
              t('printer.lastConnected', { time }),
          ])}
        />
      </RowGroup>
      <SectionLabel text={t('printer.paperWidth')} />
      <Tabs
        options={printFormatSchema.shape.paperWidth.options.map(width => ({
          value: width,
          label: t('printer.millimetres', { width }),
        }))}
        value={printer.paperWidth}
        onChange={paperWidth => saveFormat({ paperWidth })}
      />
      <RowGroup>
        <SwitchRow
          leading={<Disc icon="format-letter-case" />}
          title={t('printer.latin2.title')}
          detail={t('printer.latin2.detail')}
          value={printer.hasLatin2}
          onChange={hasLatin2 => saveFormat({ hasLatin2 })}
        />
        <Row
          leading={<Disc icon="printer-search" />}
          title={t('printer.change')}
          onPress={onChangePrinter}
        />
        <Row
          leading={<Disc icon="delete-outline" tone="danger" />}
          title={t('printer.forget.action')}
          onPress={() => setIsForgetSheetOpen(true)}
        />
      </RowGroup>
      {isForgetSheetOpen && (
        <ConfirmSheet
          icon="delete-outline"
          tone="danger"
          title={t('printer.forget.title', { name: printer.name })}
          text={t('printer.forget.text')}
          confirmLabel={t('printer.forget.confirm')}
          isDestructive
          onConfirm={() => runSave(() => printerConnection.forgetPrinter())}
          onClose={() => setIsForgetSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
