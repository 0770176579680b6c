import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../shared/components/Card';
import { Disc } from '../../../shared/components/Disc';
import { EmptyState } from '../../../shared/components/EmptyState';
import { ListGap } from '../../../shared/components/ListGap';
import { LoadPlaceholder } from '../../../shared/components/LoadState';
import { Row } from '../../../shared/components/Row';
import { ScrollingPane } from '../../../shared/components/ScrollingPane';
import type { AppNavigation } from '../../../shared/types/navigation';
import type { Directives } from '../hooks/useDirectives';
import { useFuelFormatter } from '../hooks/useFuelFormatter';
import { StationList } from './StationList';

export function DirectivePane({
  current,
  upcoming,
  status,
}: Directives): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const formatter = useFuelFormatter();

  if (!status.isLoaded) {
    return (
      <ScrollingPane>
        <LoadPlaceholder status={status} />
      </ScrollingPane>
    );
  }

  const upcomingRow = upcoming && (
    <>
      <RowGroup>
        <Row
          leading={<Disc icon="calendar-arrow-right" />}
          title={t('fuel.directive.upcoming.title')}
          detail={t('fuel.directive.upcoming.validity', {
            period: formatter.formatValidity(upcoming),
          })}
          onPress={() => navigation.navigate('UpcomingDirective')}
        />
      </RowGroup>
      <ListGap />
    </>
  );
  if (current) {
    return (
      <StationList
        stations={current.items}
        status={status}
        footer={upcomingRow}
      />
    );
  }
  return (
    <ScrollingPane>
      <EmptyState
        icon="gas-station-outline"
        title={t('fuel.directive.empty.title')}
        text={t('fuel.directive.empty.text')}
      />
      {upcomingRow}
    </ScrollingPane>
  );
}
