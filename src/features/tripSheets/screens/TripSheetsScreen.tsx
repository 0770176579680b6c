import { getDayAt } from '@kilopost/domain';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../shared/components/EmptyState';
import { ListGap } from '../../../shared/components/ListGap';
import {
  LoadPlaceholder,
  StaleDataBanner,
} from '../../../shared/components/LoadState';
import { Screen } from '../../../shared/components/Screen';
import type { ScreenProps } from '../../../shared/types/navigation';
import { useNow } from '../../../store/hooks/useNow';
import {
  useActiveDriver,
  useCompanyTimeZone,
} from '../../../store/hooks/useProfile';
import { useStatePeriods } from '../../workingState/hooks/useStatePeriods';
import { EarlierSheetsFooter } from '../components/EarlierSheetsFooter';
import { TripSheetCard } from '../components/TripSheetCard';
import { WeekHeader } from '../components/WeekHeader';
import { groupSheetsByWeek, type SheetListItem } from '../groupSheetsByWeek';
import { useTripSheets } from '../hooks/useTripSheets';

export function TripSheetsScreen({
  navigation,
}: ScreenProps<'TripSheets'>): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const timeZone = useCompanyTimeZone();
  const sheets = useTripSheets(now, timeZone);
  const periods = useStatePeriods();
  const header = {
    title: t('tripSheets.title'),
    subtitle: useActiveDriver()?.name,
  };

  function renderItem({ item }: { item: SheetListItem }): ReactElement {
    if ('monday' in item) {
      return <WeekHeader week={item} today={getDayAt(now, timeZone)} />;
    }
    return (
      <TripSheetCard
        sheet={item}
        periods={periods}
        now={now}
        timeZone={timeZone}
        onPress={() => navigation.navigate('TripSheet', { day: item.day })}
      />
    );
  }

  if (sheets.data.length === 0 && !sheets.isLoaded) {
    return (
      <Screen {...header}>
        <LoadPlaceholder status={sheets} />
      </Screen>
    );
  }
  if (sheets.data.length === 0) {
    return (
      <Screen {...header}>
        <StaleDataBanner status={sheets} />
        <EmptyState
          icon="clipboard-text-clock-outline"
          title={t('tripSheets.empty.title')}
          text={t('tripSheets.empty.text')}
          action={{
            label: t('tripSheets.empty.action'),
            icon: 'timer-outline',
            onPress: () => navigation.navigate('WorkingState'),
          }}
        />
        <EarlierSheetsFooter />
      </Screen>
    );
  }
  return (
    <Screen {...header} isScrollable={false}>
      <StaleDataBanner status={sheets} />
      <FlashList
        data={groupSheetsByWeek(sheets.data)}
        keyExtractor={item =>
          'monday' in item ? `week:${item.monday}` : item.day
        }
        getItemType={item => ('monday' in item ? 'week' : 'sheet')}
        renderItem={renderItem}
        ItemSeparatorComponent={ListGap}
        ListFooterComponent={EarlierSheetsFooter}
        // A new day at the top must come into view.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshing={sheets.isRefreshing}
        onRefresh={sheets.refreshData}
      />
    </Screen>
  );
}
