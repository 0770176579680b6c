import type { Stop } from '@kilopost/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../shared/components/Banner';
import { Button } from '../../../shared/components/Button';
import { ConfirmSheet } from '../../../shared/components/ConfirmSheet';
import { useSave } from '../../../shared/hooks/useSave';
import { useStores } from '../../../store/hooks/useStores';

/** Finishes a stop after a confirmation, which lists the open tasks without blocking on them. */
export function DoneButton({
  stop,
  onSaved,
}: {
  stop: Stop;
  onSaved?: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { routes } = useStores();
  const { isSaving, runSave } = useSave();
  const [isConfirming, setIsConfirming] = useState(false);
  const openTasks = stop.tasks.filter(task => !task.doneAt);

  function finishStop(): void {
    setIsConfirming(false);
    runSave(() => routes.markStopDone(stop), {
      successText: t('stops.saved.done'),
      onSaved,
    });
  }

  return (
    <>
      <Button
        icon="check"
        label={t('stops.done')}
        isBusy={isSaving}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          icon="check"
          tone="success"
          title={t('stops.finish.title')}
          text={t('stops.finish.text', { name: stop.name })}
          confirmLabel={t('stops.finish.confirm')}
          onConfirm={finishStop}
          onClose={() => setIsConfirming(false)}
        >
          {openTasks.length > 0 && (
            <Banner
              tone="warning"
              icon="format-list-checks"
              title={t('stops.tasks.stillOpen', { count: openTasks.length })}
              text={openTasks.map(task => `• ${task.text}`).join('\n')}
            />
          )}
        </ConfirmSheet>
      )}
    </>
  );
}
