import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Banner } from '../../../shared/components/Banner';
import { Button } from '../../../shared/components/Button';
import { RowGroup } from '../../../shared/components/Card';
import { Disc } from '../../../shared/components/Disc';
import { EmptyState } from '../../../shared/components/EmptyState';
import { Row } from '../../../shared/components/Row';
import { Screen } from '../../../shared/components/Screen';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { useSave } from '../../../shared/hooks/useSave';
import type { PrinterDevice } from '../../../shared/services/PrinterPort';
import { useTheme } from '../../../shared/theme';
import { useStores } from '../../../store/hooks/useStores';
import { usePrinterSearch } from '../hooks/usePrinterSearch';
import { PairingSteps } from './PairingSteps';

const ADDRESS_SUFFIX_LENGTH = 5;

export function PrinterSearchStep({
  onPaired,
}: {
  onPaired: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { printerConnection } = useStores();
  const { status, devices, restartSearch, stopSearch } = usePrinterSearch();
  const { isSaving: isPairing, runSave } = useSave();
  const [chosenDevice, setChosenDevice] = useState<PrinterDevice | null>(null);

  function pairPrinter(device: PrinterDevice): void {
    runSave(async () => {
      stopSearch();
      setChosenDevice(device);
      if (await printerConnection.pairPrinter(device)) {
        onPaired();
      }
    });
  }

  function searchAgain(): void {
    setChosenDevice(null);
    restartSearch();
  }

  function renderDevice(device: PrinterDevice): ReactElement {
    const isConnecting = isPairing && device.id === chosenDevice?.id;
    return (
      <Row
        key={device.id}
        leading={<Disc icon="bluetooth" />}
        title={getDeviceTitle(device, devices)}
        detail={isConnecting ? t('printer.statuses.connecting') : undefined}
        trailing={
          isConnecting ? <ActivityIndicator color={colors.accent} /> : undefined
        }
        onPress={() => pairPrinter(device)}
      />
    );
  }

  const footer = (
    <Button
      variant="outlined"
      icon="refresh"
      label={
        status === 'searching'
          ? t('printer.search.running')
          : t('printer.search.again')
      }
      isBusy={status === 'searching'}
      isDisabled={isPairing}
      onPress={searchAgain}
    />
  );
  return (
    <Screen title={t('printer.title')} footer={footer}>
      <PairingSteps currentStep="search" />
      {devices.length === 0 ? (
        <EmptyState
          icon="printer-search"
          tone={status === 'searching' ? 'accent' : 'warning'}
          title={t(`printer.search.empty.${status}.title`)}
          text={t(`printer.search.empty.${status}.text`)}
        />
      ) : (
        <>
          {chosenDevice && !isPairing ? (
            <Banner
              tone="danger"
              icon="alert-circle-outline"
              text={t('printer.search.pairingFailed', {
                name: chosenDevice.name,
              })}
            />
          ) : (
            <Banner
              tone="accent"
              icon="information-outline"
              text={t('printer.search.instruction')}
            />
          )}
          <SectionLabel text={t('printer.search.found')} />
          <RowGroup>{devices.map(renderDevice)}</RowGroup>
        </>
      )}
    </Screen>
  );
}

/** Printers of one model share a name. Their self-test page shows the address that tells them apart. */
function getDeviceTitle(
  device: PrinterDevice,
  devices: PrinterDevice[],
): string {
  const isAmbiguous = devices.some(
    ({ id, name }) => name === device.name && id !== device.id,
  );
  return isAmbiguous
    ? `${device.name} (${device.id.slice(-ADDRESS_SUFFIX_LENGTH)})`
    : device.name;
}
