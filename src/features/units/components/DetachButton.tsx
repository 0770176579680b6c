import type { Unit } from '@kilopost/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { ConfirmSheet } from '../../../shared/components/ConfirmSheet';
import { useSave } from '../../../shared/hooks/useSave';
import { useStores } from '../../../store/hooks/useStores';

export function DetachButton({ unit }: { unit: Unit }): ReactElement {
  const { t } = useTranslation();
  const { units } = useStores();
  const { isSaving, runSave } = useSave();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function detachUnit(): void {
    setIsSheetOpen(false);
    runSave(() => units.detachUnit(unit), {
      successText: t('units.detach.saved', { number: unit.number }),
    });
  }

  return (
    <>
      <Button
        variant="neutral"
        icon="link-off"
        label={t('units.detach.action')}
        isBusy={isSaving}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ConfirmSheet
          icon="link-off"
          tone="warning"
          title={t('units.detach.title', { number: unit.number })}
          text={t('units.detach.text')}
          confirmLabel={t('units.detach.confirm')}
          onConfirm={detachUnit}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
