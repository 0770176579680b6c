import type { TripSheet } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../shared/components/Banner';
import { Card } from '../../../shared/components/Card';
import { FigureRow } from '../../../shared/components/FigureRow';
import { useFormatter } from '../../../shared/hooks/useFormatter';

export function AcceptedSheetFacts({
  sheet,
}: {
  sheet: TripSheet;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const readings = [
    { label: t('tripSheets.odometer.start'), odometer: sheet.odoStart },
    { label: t('tripSheets.odometer.end'), odometer: sheet.odoEnd },
  ];
  return (
    <>
      <Card>
        <FigureRow
          figures={readings.map(({ label, odometer }) => ({
            label,
            value: odometer === null ? '–' : formatter.formatNumber(odometer),
          }))}
        />
      </Card>
      {sheet.changedAfterAcceptance ? (
        <Banner
          tone="warning"
          icon="pencil-outline"
          text={t('tripSheets.changedAfterAcceptance')}
        />
      ) : (
        <Banner
          tone="success"
          icon="check-all"
          text={t('tripSheets.accepted')}
        />
      )}
    </>
  );
}
