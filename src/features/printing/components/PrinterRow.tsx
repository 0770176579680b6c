import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Disc } from '../../../shared/components/Disc';
import { Row } from '../../../shared/components/Row';
import type { AppNavigation } from '../../../shared/types/navigation';
import { joinParts } from '../../../shared/utils/joinParts';
import { usePrinterStatus } from '../hooks/usePrinterStatus';

/** Names the paired printer and its state, and opens pairing. */
export function PrinterRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const { name, printer, tone } = usePrinterStatus();
  return (
    <Row
      leading={
        <Disc icon="printer-pos" tone={tone === 'warning' ? tone : 'accent'} />
      }
      title={t('printer.title')}
      detail={joinParts([printer?.name, t(`printer.statuses.${name}`)])}
      onPress={() => navigation.navigate('Printer')}
    />
  );
}
