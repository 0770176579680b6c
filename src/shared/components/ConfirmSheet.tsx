import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { EqualColumns } from './EqualColumns';
import { Sheet, type SheetProps } from './Sheet';

interface ConfirmSheetProps extends Omit<SheetProps, 'footer'> {
  confirmLabel: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm: () => void;
}

export function ConfirmSheet({
  confirmLabel,
  isDestructive,
  isBusy,
  onConfirm,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheetProps}
      footer={
        <EqualColumns>
          <Button
            variant="neutral"
            label={t('common.goBack')}
            onPress={sheetProps.onClose}
          />
          <Button
            variant={isDestructive ? 'destructive' : 'filled'}
            label={confirmLabel}
            isBusy={isBusy}
            onPress={onConfirm}
          />
        </EqualColumns>
      }
    />
  );
}
