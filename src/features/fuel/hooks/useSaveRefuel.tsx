import {
  getDirectiveFlags,
  getRefuelCoordinates,
  getStationVisit,
  type FuelDirective,
  type FuelRecord,
} from '@kilopost/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useSave } from '../../../shared/hooks/useSave';
import { useCompanyTimeZone } from '../../../store/hooks/useProfile';
import { useStores } from '../../../store/hooks/useStores';
import { RefuelWarningSheet } from '../components/RefuelWarningSheet';
import { listRefuelWarnings, type RefuelWarning } from '../listRefuelWarnings';
import type { RefuelValues } from '../refuelFormSchema';
import { useFuelRecord } from './useFuelRecords';
import type { RefuelSubject } from './useRefuelForm';

interface Draft {
  record: FuelRecord;
  receipt: RefuelValues['receipt'];
  warnings: RefuelWarning[];
}

interface SaveRefuel {
  submitRefuel: (values: RefuelValues) => void;
  isSaving: boolean;
  isSaved: boolean;
  /** Render it: it asks for confirmation when the refuel has warnings. */
  warningSheet: ReactElement | null;
}

/** `records` and `directives` are those of the subject's vehicle. */
export function useSaveRefuel(
  { original, ...identity }: RefuelSubject,
  records: FuelRecord[],
  directives: FuelDirective[],
): SaveRefuel {
  const { t } = useTranslation();
  const { files, fuel, position, sync } = useStores();
  const timeZone = useCompanyTimeZone();
  const currentReceipt = (useFuelRecord(identity.id) ?? original)?.receipt;
  const { isSaving, runSave } = useSave();
  const [isSaved, setIsSaved] = useState(false);
  const [unconfirmedDraft, setUnconfirmedDraft] = useState<Draft | null>(null);

  function buildDraft({ receipt, ...values }: RefuelValues): Draft {
    // A correction keeps the position of the refuel, wherever the truck is now.
    const fix = original?.record ?? {
      at: sync.clock.getNow(),
      ...position.getRecentPosition(),
    };
    const fields = {
      ...identity,
      ...values,
      ...getRefuelCoordinates(values.at, fix),
    };
    const visit = getStationVisit(fields, directives, timeZone);
    const record = {
      ...fields,
      ...getDirectiveFlags(visit, values.litres),
      receiptKey: null,
    };
    return {
      record,
      receipt,
      warnings: listRefuelWarnings(t, record, visit, records),
    };
  }

  function enqueueDraft(draft: Draft): Promise<string> {
    const { record } = draft;
    const receipt =
      draft.receipt === 'unchanged' ? currentReceipt : draft.receipt;
    const enqueueRecord = original ? fuel.correctRecord : fuel.addRecord;
    if (!receipt) {
      return enqueueRecord(record);
    }
    if ('storageKey' in receipt) {
      return enqueueRecord({ ...record, receiptKey: receipt.storageKey });
    }
    return 'uri' in receipt
      ? files.storeFile(receipt, file => enqueueRecord(record, file))
      : enqueueRecord(record, receipt);
  }

  function saveDraft(draft: Draft): void {
    setUnconfirmedDraft(null);
    runSave(() => enqueueDraft(draft), {
      successText: t('fuel.form.saved'),
      onSaved: () => setIsSaved(true),
    });
  }

  function submitRefuel(values: RefuelValues): void {
    Keyboard.dismiss();
    const draft = buildDraft(values);
    if (draft.warnings.length > 0) {
      setUnconfirmedDraft(draft);
    } else {
      saveDraft(draft);
    }
  }

  const warningSheet = unconfirmedDraft && (
    <RefuelWarningSheet
      record={unconfirmedDraft.record}
      warnings={unconfirmedDraft.warnings}
      onConfirm={() => saveDraft(unconfirmedDraft)}
      onClose={() => setUnconfirmedDraft(null)}
    />
  );
  return { submitRefuel, isSaving, isSaved, warningSheet };
}
