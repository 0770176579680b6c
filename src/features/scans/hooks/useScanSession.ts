import {
  toVisibleScanValue,
  TYPED_SYMBOLOGY,
  type StopScan,
  type StopTarget,
} from '@kilopost/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Vibration } from 'react-native';
import { useSave } from '../../../shared/hooks/useSave';
import type { Barcode } from '../../../shared/services/camera';
import { useStores } from '../../../store/hooks/useStores';
import { HandledCodeFilter } from '../HandledCodeFilter';

const VIBRATION_DURATION_MS = 60;

export interface ScanSession {
  /** The code that waits for the driver's confirmation. */
  pendingCode: Barcode | null;
  /** Whether the stop already has the pending code. */
  isRepeat: boolean;
  isSaving: boolean;
  readFrame: (barcodes: Barcode[]) => void;
  /** Sends a typed code at once, unless it is a repeat. */
  enterCode: (value: string) => void;
  sendCode: (barcode: Barcode) => void;
  dismissCode: (barcode: Barcode) => void;
}

export function useScanSession(
  target: StopTarget | undefined,
  stopScans: StopScan[],
): ScanSession {
  const { t } = useTranslation();
  const { proof } = useStores();
  const { isSaving, runSave } = useSave();
  const [filter] = useState(() => new HandledCodeFilter());
  const [pendingCode, setPendingCode] = useState<Barcode | null>(null);

  function isScanned({ value }: Barcode): boolean {
    return stopScans.some(scan => scan.value === value);
  }

  function readFrame(barcodes: Barcode[]): void {
    const newCodes = filter.filterFrame(barcodes, Date.now());
    const barcode = newCodes.find(code => !isScanned(code)) ?? newCodes[0];
    if (barcode && !pendingCode) {
      setPendingCode(barcode);
      Vibration.vibrate(VIBRATION_DURATION_MS);
      AccessibilityInfo.announceForAccessibility(
        toVisibleScanValue(barcode.value),
      );
    }
  }

  function dismissCode(barcode: Barcode): void {
    filter.markHandled(barcode, Date.now());
    setPendingCode(null);
  }

  function sendCode(barcode: Barcode): void {
    runSave(() => proof.saveScan(barcode, target), {
      successText: t('scans.saved'),
      onSaved: () => dismissCode(barcode),
    });
  }

  function enterCode(value: string): void {
    const barcode = { value, symbology: TYPED_SYMBOLOGY };
    setPendingCode(barcode);
    if (!isScanned(barcode)) {
      sendCode(barcode);
    }
  }

  return {
    pendingCode,
    isRepeat: pendingCode !== null && !isSaving && isScanned(pendingCode),
    isSaving,
    readFrame,
    enterCode,
    sendCode,
    dismissCode,
  };
}
