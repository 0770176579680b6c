import {
  isTruckNavigationApp,
  NAVIGATION_APPS,
  type NavigationApp,
} from '@kilopost/domain';
import type { TFunction } from 'i18next';
import type { Choice } from '../../shared/components/ChoiceSheet';

export function getNavigationAppChoices(t: TFunction): Choice<NavigationApp>[] {
  return NAVIGATION_APPS.map(app => ({
    value: app,
    title: t(`navigationApps.names.${app}`),
    icon: isTruckNavigationApp(app) ? 'truck' : 'car',
    detail: isTruckNavigationApp(app)
      ? t('navigationApps.truckRouting')
      : t('navigationApps.carRouting'),
  }));
}
