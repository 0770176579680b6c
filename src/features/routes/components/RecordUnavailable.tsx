import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import {
  LoadPlaceholder,
  type LoadStatus,
} from '../../../shared/components/LoadState';
import { Screen } from '../../../shared/components/Screen';
import type { AppNavigation } from '../../../shared/types/navigation';

interface RecordUnavailableProps {
  subject: 'routes' | 'stops';
  status: LoadStatus & { isLoaded: boolean };
}

/** The screen of a route or stop that is not loaded yet, or that dispatch has taken away. */
export function RecordUnavailable({
  subject,
  status,
}: RecordUnavailableProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  return (
    <Screen
      title={subject === 'routes' ? t('routes.route') : t('stops.stop')}
      footer={
        <Button
          icon="home"
          label={t('common.backToHome')}
          onPress={() => navigation.popToTop()}
        />
      }
    >
      {status.isLoaded ? (
        <EmptyState
          icon="map-marker-off-outline"
          tone="warning"
          title={t(`${subject}.unavailable.title`)}
          text={t(`${subject}.unavailable.text`)}
        />
      ) : (
        <LoadPlaceholder status={status} />
      )}
    </Screen>
  );
}
