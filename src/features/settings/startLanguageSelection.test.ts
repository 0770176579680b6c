import { screen } from '@testing-library/react-native';
import { buildFuelDirective } from '../../../test/builders/fuel';
import { buildRoute } from '../../../test/builders/routes';
import { buildTaps } from '../../../test/builders/workingTime';
import { renderAppWithPrinter } from '../../../test/support/printing';
import {
  pressControl,
  renderApp,
  runAndSettle,
} from '../../../test/support/renderApp';
import { TEST_NOW } from '../../../test/support/testSetup';

function buildDeviceOptions(...languageCodes: string[]) {
  return {
    prepareDevice: ({ locale }) => (locale.languageCodes = languageCodes),
  };
}

async function chooseLanguage(name: string) {
  await pressControl('Settings');
  await pressControl(/^Language/);
  await pressControl(name, 'radio');
}

it('starts in the first device language that the app has', async () => {
  await renderApp(buildDeviceOptions('uk', 'pl', 'de'));

  expect(screen.getByText('Ustawienia')).toBeOnTheScreen();
});

it('falls back to English', async () => {
  await renderApp(buildDeviceOptions('fr'));

  expect(screen.getByText('Settings')).toBeOnTheScreen();
});

it('follows a device language that changed in the background', async () => {
  const { device } = await renderApp();

  device.locale.languageCodes = ['cs'];
  await runAndSettle(() => device.lifecycle.setInForeground(true));

  expect(screen.getByText('Nastavení')).toBeOnTheScreen();
});

it('translates an open screen when a language is chosen', async () => {
  await renderApp();

  await chooseLanguage('Deutsch');
  await pressControl('Zurück');

  expect(screen.getByText('Touren')).toBeOnTheScreen();
});

it('keeps the chosen language across a restart', async () => {
  const { restartApp } = await renderApp();
  await chooseLanguage('Čeština');

  await restartApp();

  expect(screen.getByText('Nastavení')).toBeOnTheScreen();
});

it('returns to the device language', async () => {
  await renderApp();
  await chooseLanguage('Deutsch');

  await pressControl(/^Sprache,/);
  await pressControl(/^Automatisch/, 'radio');

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

it('validates a form in the device language', async () => {
  await renderApp({ ...buildDeviceOptions('pl'), isSignedIn: false });

  await pressControl('Zaloguj się');

  expect(screen.getAllByText('Wypełnij to pole.')).toHaveLength(3);
});

it.each([
  ['de', 'Neue Tankvorgabe. Gültig vom 4. Januar bis zum 17. Januar.'],
  ['pl', 'Nowe wytyczne tankowania. Obowiązują od 4 stycznia do 17 stycznia.'],
  ['cs', 'Nový pokyn k tankování. Platí od 4. ledna do 17. ledna.'],
])('speaks with the %s voice and month names', async (language, phrase) => {
  const app = await renderApp(buildDeviceOptions(language));
  const speakPhrase = jest.spyOn(app.device.speaker, 'speakPhrase');

  app.backend.tables.fuelDirectives = [buildFuelDirective()];
  await app.pushChange('fuel-directives');

  expect(speakPhrase).toHaveBeenCalledWith(phrase, language);
});

it('translates the ongoing notification after a switch', async () => {
  const { device } = await renderApp();
  const startService = jest.spyOn(device.foregroundService, 'startService');

  await chooseLanguage('Deutsch');

  expect(startService).toHaveBeenLastCalledWith(
    expect.objectContaining({ title: 'Für die Dispo erreichbar' }),
  );
});

it('translates a scheduled warning after a switch', async () => {
  const { device } = await renderApp({
    tables: { stateEntries: buildTaps(TEST_NOW, [['driving', 60]]) },
  });

  await chooseLanguage('Polski');

  expect([...device.notifications.scheduled.values()]).toContainEqual(
    expect.objectContaining({ title: 'Przerwa za 15 minut' }),
  );
});

it('prints in the device language, without the accents that the printer lacks', async () => {
  const { getPrintouts } = await renderAppWithPrinter({
    ...buildDeviceOptions('pl'),
    tables: { routes: [buildRoute({ status: 'active' })] },
  });

  await pressControl(/^Drukowanie, /);
  await pressControl('Drukuj');

  expect(getPrintouts()[0].text).toContain('PROTOKOL PRZEKAZANIA');
});
