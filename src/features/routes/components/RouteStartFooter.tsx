import { isStopOpen, type Route } from '@kilopost/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { useSave } from '../../../shared/hooks/useSave';
import type { AppNavigation } from '../../../shared/types/navigation';
import { useStores } from '../../../store/hooks/useStores';

/** Starts or continues an open route, or says which active route is in its way. */
export function RouteStartFooter({
  route,
  activeRoute,
}: {
  route: Route;
  activeRoute?: Route;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const { position, routes } = useStores();
  const { isSaving, runSave } = useSave();

  function openActiveRoute(): void {
    navigation.replace('ActiveRoute', { routeId: route.id });
  }

  function startRoute(): void {
    runSave(() => routes.startRoute(route), {
      onSaved() {
        openActiveRoute();
        void position.requestAccess();
      },
    });
  }

  if (route === activeRoute) {
    return (
      <Button
        icon="play"
        label={t('routes.continue')}
        onPress={openActiveRoute}
      />
    );
  }
  return (
    <>
      {activeRoute && (
        <AppText
          variant="caption"
          color="textSecondary"
          isCentered
          numberOfLines={2}
        >
          {t('routes.anotherActive', { name: activeRoute.name })}
        </AppText>
      )}
      <Button
        icon="play"
        label={t('routes.start')}
        isDisabled={activeRoute !== undefined || !route.stops.some(isStopOpen)}
        isBusy={isSaving}
        onPress={startRoute}
      />
    </>
  );
}
