import type { Stop } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { useSave } from '../../../shared/hooks/useSave';
import { useStores } from '../../../store/hooks/useStores';

export function ArrivedButton({
  stop,
  variant,
}: {
  stop: Stop;
  variant: 'filled' | 'outlined';
}): ReactElement {
  const { t } = useTranslation();
  const { routes } = useStores();
  const { isSaving, runSave } = useSave();
  return (
    <Button
      variant={variant}
      icon="map-marker-check"
      label={t('stops.arrived')}
      isBusy={isSaving}
      onPress={() =>
        runSave(() => routes.markStopArrived(stop), {
          successText: t('stops.saved.arrived'),
        })
      }
    />
  );
}
