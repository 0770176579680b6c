import type { FuelRecord } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../shared/components/AppText';
import { Banner } from '../../../shared/components/Banner';
import { ConfirmSheet } from '../../../shared/components/ConfirmSheet';
import type { RefuelWarning } from '../listRefuelWarnings';

interface RefuelWarningSheetProps {
  record: FuelRecord;
  warnings: RefuelWarning[];
  onConfirm: () => void;
  onClose: () => void;
}

export function RefuelWarningSheet({
  record,
  warnings,
  ...callbacks
}: RefuelWarningSheetProps): ReactElement {
  const { t } = useTranslation();
  const singleWarning = warnings.length === 1 ? warnings[0] : undefined;
  return (
    <ConfirmSheet
      icon="alert-outline"
      tone="warning"
      title={singleWarning?.title ?? t('fuel.warnings.severalTitle')}
      confirmLabel={t('fuel.warnings.confirm')}
      {...callbacks}
    >
      {singleWarning ? (
        <AppText>{singleWarning.text}</AppText>
      ) : (
        warnings.map(warning => (
          <Banner
            key={warning.title}
            tone="warning"
            icon="alert-outline"
            {...warning}
          />
        ))
      )}
      {(record.outsideDirective || record.exceedsMaxLitres) && (
        <AppText color="textSecondary">{t('fuel.warnings.marked')}</AppText>
      )}
    </ConfirmSheet>
  );
}
