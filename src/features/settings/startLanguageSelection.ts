import { selectLanguage } from '../../i18n/languages';
import type { Unsubscribe } from '../../shared/utils/emitter';
import type { AppStores } from '../../store/createAppStores';

/** Keeps i18next on the chosen language, or on the device's while the setting is `automatic`. */
export function startLanguageSelection({
  i18n,
  settings,
  sync,
}: AppStores): Unsubscribe {
  const { lifecycle, locale } = sync.services;

  function applyLanguage(): void {
    const setting = settings.language.getValue();
    const language =
      setting === 'automatic'
        ? selectLanguage(locale.getLanguageCodes())
        : setting;
    if (language !== i18n.language) {
      // With bundled resources, the change completes synchronously.
      void i18n.changeLanguage(language);
    }
  }

  const subscriptions = [
    settings.language.store.subscribe(applyLanguage),
    // Android keeps the process running while the system language is changed.
    lifecycle.onChange(applyLanguage),
  ];
  applyLanguage();
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
