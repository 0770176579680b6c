import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../shared/components/Banner';
import { EmptyState } from '../../../shared/components/EmptyState';
import { Screen } from '../../../shared/components/Screen';
import type { ScreenProps } from '../../../shared/types/navigation';
import { StationList } from '../components/StationList';
import { useDirectives } from '../hooks/useDirectives';
import { useFuelFormatter } from '../hooks/useFuelFormatter';

export function UpcomingDirectiveScreen({
  navigation,
}: ScreenProps<'UpcomingDirective'>): ReactElement {
  const { t } = useTranslation();
  const formatter = useFuelFormatter();
  const { upcoming, status } = useDirectives();

  if (!upcoming) {
    return (
      <Screen title={t('fuel.directive.upcoming.title')}>
        <EmptyState
          icon="calendar-blank-outline"
          title={t('fuel.directive.upcoming.unavailableTitle')}
          text={t('fuel.directive.upcoming.unavailableText')}
          action={{
            label: t('common.goBack'),
            onPress: () => navigation.goBack(),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('fuel.directive.upcoming.title')}
      subtitle={t('fuel.directive.upcoming.validity', {
        period: formatter.formatValidity(upcoming),
      })}
      isScrollable={false}
    >
      <Banner
        tone="accent"
        icon="calendar-arrow-right"
        text={t('fuel.directive.upcoming.notice', {
          date: formatter.formatDate(upcoming.validFrom),
        })}
      />
      <StationList stations={upcoming.items} status={status} />
    </Screen>
  );
}
