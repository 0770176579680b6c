import {
  buildNavigationUrl,
  type Destination,
  type NavigationApp,
} from '@kilopost/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { ChoiceSheet } from '../../shared/components/ChoiceSheet';
import { useServices } from '../../shared/services/ServicesContext';
import { useStores } from '../../store/hooks/useStores';
import { getNavigationAppChoices } from './getNavigationAppChoices';

interface NavigationHandOff {
  navigateTo: (destination: Destination) => void;
  /** Render it: it asks for an app when none is chosen or the chosen one is missing. */
  appSheet: ReactElement | null;
}

interface AppPrompt {
  destination: Destination;
  missingApp?: NavigationApp;
}

export function useNavigationHandOff(): NavigationHandOff {
  const { t } = useTranslation();
  const { links } = useServices();
  const { navigationApp } = useStores().settings;
  const [prompt, setPrompt] = useState<AppPrompt | null>(null);

  async function openApp(
    app: NavigationApp,
    destination: Destination,
  ): Promise<void> {
    const url = buildNavigationUrl(
      app,
      destination,
      Platform.OS === 'ios' ? 'ios' : 'android',
    );
    const isOpened = await links.openUrl(url);
    setPrompt(isOpened ? null : { destination, missingApp: app });
    // A fallback is for one trip: it never replaces the driver's choice.
    if (isOpened && navigationApp.getValue() === null) {
      await navigationApp.trySetValue(app);
    }
  }

  function navigateTo(destination: Destination): void {
    const app = navigationApp.getValue();
    if (app) {
      void openApp(app, destination);
    } else {
      setPrompt({ destination });
    }
  }

  const appSheet = prompt && (
    <ChoiceSheet
      title={
        prompt.missingApp
          ? t('navigationApps.missingTitle', {
              app: t(`navigationApps.names.${prompt.missingApp}`),
            })
          : t('navigationApps.title')
      }
      text={
        prompt.missingApp
          ? t('navigationApps.missingText')
          : t('navigationApps.firstChoice')
      }
      choices={getNavigationAppChoices(t).filter(
        choice => choice.value !== prompt.missingApp,
      )}
      onSelect={app => void openApp(app, prompt.destination)}
      onClose={() => setPrompt(null)}
    />
  );
  return { navigateTo, appSheet };
}
