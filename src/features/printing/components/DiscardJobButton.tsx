import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { ConfirmSheet } from '../../../shared/components/ConfirmSheet';
import { useSave } from '../../../shared/hooks/useSave';
import { useStores } from '../../../store/hooks/useStores';

export function DiscardJobButton({ jobKey }: { jobKey: string }): ReactElement {
  const { t } = useTranslation();
  const { printJobs } = useStores();
  const { runSave } = useSave();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function discardJob(): void {
    setIsSheetOpen(false);
    runSave(() => printJobs.removeJob(jobKey));
  }

  return (
    <>
      <Button
        variant="neutral"
        label={t('printing.discard.action')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ConfirmSheet
          icon="printer-off-outline"
          tone="danger"
          title={t('printing.discard.title')}
          text={t('printing.discard.text')}
          confirmLabel={t('printing.discard.confirm')}
          isDestructive
          onConfirm={discardJob}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
