import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../shared/components/Card';
import { Disc } from '../../../shared/components/Disc';
import { Row } from '../../../shared/components/Row';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { useAlertProblems } from '../hooks/useAlertProblems';

export function AlertProblemsSection(): ReactElement | null {
  const { t } = useTranslation();
  const problems = useAlertProblems();
  if (problems.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel text={t('alerts.problems.title')} />
      <RowGroup>
        {problems.map(({ kind, icon, openSystemScreen }) => (
          <Row
            key={kind}
            leading={<Disc icon={icon} tone="warning" />}
            title={t(`alerts.problems.${kind}.title`)}
            detail={t(`alerts.problems.${kind}.text`)}
            onPress={openSystemScreen}
          />
        ))}
      </RowGroup>
    </>
  );
}
