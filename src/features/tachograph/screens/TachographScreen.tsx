import { calculateRemainingDriving } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../shared/components/Card';
import { EmptyState } from '../../../shared/components/EmptyState';
import {
  LoadPlaceholder,
  StaleDataBanner,
} from '../../../shared/components/LoadState';
import { Screen } from '../../../shared/components/Screen';
import { SplitLayout } from '../../../shared/components/SplitLayout';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { useIsWideWindow } from '../../../shared/hooks/useIsWideWindow';
import { useCollection } from '../../../store/hooks/useCollection';
import { useStores } from '../../../store/hooks/useStores';
import { useDriverStatus } from '../../workingState/hooks/useDriverStatus';
import { AllowanceCards } from '../components/AllowanceCards';
import { DataQualityBanners } from '../components/DataQualityBanners';
import { Footnote } from '../components/Footnote';
import { LimitRings } from '../components/LimitRings';
import { TachographDayCard } from '../components/TachographDayCard';
import { describeDataSource } from '../describeDataSource';

export function TachographScreen(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isWide = useIsWideWindow();
  const log = useCollection(useStores().workingTime.tachoLog);
  const status = useDriverStatus();
  const source = log.data.at(-1)?.source.trim();

  const placeholder = log.isLoaded ? (
    <EmptyState
      icon="gauge"
      title={t('tachograph.empty.title')}
      text={t('tachograph.empty.text')}
      action={{
        label: t('tachograph.empty.action'),
        icon: 'refresh',
        isBusy: log.isRefreshing,
        onPress: log.refreshData,
      }}
    />
  ) : (
    <LoadPlaceholder status={log} />
  );
  if (!status) {
    return <Screen title={t('tachograph.title')}>{placeholder}</Screen>;
  }

  const footnotes = (
    <>
      {status.rules.multiManning && (
        <Footnote
          icon="account-multiple-outline"
          text={t('tachograph.crewRules')}
        />
      )}
      {source ? (
        <Footnote
          icon="gauge"
          text={t('tachograph.sources.name', { source })}
        />
      ) : null}
      <Footnote icon="information-outline" text={t('tachograph.advisory')} />
    </>
  );
  return (
    <Screen
      title={t('tachograph.title')}
      subtitle={describeDataSource(t, formatter, status)}
      isFullWidth={isWide}
    >
      {log.isLoaded && <StaleDataBanner status={log} />}
      <SplitLayout
        primary={
          <>
            <Card>
              <LimitRings
                remainingDriving={calculateRemainingDriving(status)}
              />
            </Card>
            {log.data.length > 0 ? (
              <TachographDayCard />
            ) : (
              <Card>{placeholder}</Card>
            )}
            <DataQualityBanners status={status} />
            {isWide && footnotes}
          </>
        }
        secondary={<AllowanceCards limits={status.limits} />}
      />
      {!isWide && footnotes}
    </Screen>
  );
}
