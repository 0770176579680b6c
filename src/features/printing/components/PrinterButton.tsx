import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../shared/components/IconButton';
import type { AppNavigation } from '../../../shared/types/navigation';
import { useKeptJobs } from '../hooks/useKeptJobs';
import { usePrinterStatus } from '../hooks/usePrinterStatus';

/** Shows the printer's state and the number of kept jobs, and opens Print. */
export function PrinterButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const { name, icon, tone } = usePrinterStatus();
  const count = useKeptJobs().length;
  return (
    <IconButton
      icon={icon}
      tone={count > 0 ? 'warning' : tone}
      count={count}
      label={t('printing.openWithStatus', {
        count,
        status: t(`printer.statuses.${name}`),
      })}
      onPress={() => navigation.navigate('Print')}
    />
  );
}
