import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../shared/components/ConfirmSheet';
import { IconButton } from '../../../shared/components/IconButton';

interface RemovePageButtonProps {
  pageNumber: number;
  isDisabled: boolean;
  onRemove: () => void;
}

/** Asks first, because a double tap would otherwise also remove the next page. */
export function RemovePageButton({
  pageNumber,
  isDisabled,
  onRemove,
}: RemovePageButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  function removePage(): void {
    setIsConfirming(false);
    onRemove();
  }

  return (
    <>
      <IconButton
        icon="delete-outline"
        tone="danger"
        label={t('documents.removePage')}
        isDisabled={isDisabled}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          icon="delete-outline"
          tone="danger"
          title={t('documents.removal.title', { pageNumber })}
          text={t('documents.removal.text')}
          confirmLabel={t('documents.removal.confirm')}
          isDestructive
          onConfirm={removePage}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
