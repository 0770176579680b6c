import { XMLParser } from 'fast-xml-parser';
import { displayName, name } from '../../app.json';
import { LANGUAGES } from '../../src/i18n/languages';
import { NIGHT_COLORS } from '../../src/shared/theme/palettes';
import { APP_ID, listNavigationSchemes, readProjectFile } from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';

function parseXmlFile(filePath: string) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
  });
  return parser.parse(readProjectFile(filePath), true);
}

const { manifest } = parseXmlFile(`${MAIN_DIRECTORY}/AndroidManifest.xml`);
const buildScript = readProjectFile('android/app/build.gradle').toString();

it.each([
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'CAMERA',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_SPECIAL_USE',
  'INTERNET',
  'POST_NOTIFICATIONS',
])('declares the permission %s', permission => {
  expect(manifest['uses-permission']).toContainEqual({
    name: `android.permission.${permission}`,
  });
});

it.each([
  'BLUETOOTH',
  'BLUETOOTH_ADMIN',
  'BLUETOOTH_CONNECT',
  'BLUETOOTH_SCAN',
])('merges the permission %s from the Bluetooth library', permission => {
  const library = parseXmlFile(
    'node_modules/react-native-bluetooth-classic/android/src/main/AndroidManifest.xml',
  );

  expect(library.manifest['uses-permission']).toContainEqual(
    expect.objectContaining({ name: `android.permission.${permission}` }),
  );
});

it.each(['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'])(
  'removes the merged permission %s',
  permission => {
    expect(manifest['uses-permission']).toContainEqual({
      name: `android.permission.${permission}`,
      node: 'remove',
    });
  },
);

it.each([...listNavigationSchemes('android'), 'tel'])(
  'queries the URL scheme %s',
  scheme => {
    expect(manifest.queries.intent).toContainEqual({
      action: { name: 'android.intent.action.VIEW' },
      data: { scheme },
    });
  },
);

it('queries the text-to-speech engines', () => {
  expect(manifest.queries.intent).toContainEqual({
    action: { name: 'android.intent.action.TTS_SERVICE' },
  });
});

it("replaces the type of Notifee's foreground service", () => {
  expect(manifest.application.service).toMatchObject({
    name: 'app.notifee.core.ForegroundService',
    foregroundServiceType: 'specialUse',
    replace: 'android:foregroundServiceType',
  });
});

it('excludes the stored sessions from backups', () => {
  expect(manifest.application.allowBackup).toBe('false');
});

it('has the drawable that the notification adapters name', () => {
  expect(
    parseXmlFile(`${MAIN_DIRECTORY}/res/drawable/ic_notification.xml`),
  ).toHaveProperty('vector');
});

it('declares every language', () => {
  const config = parseXmlFile(`${MAIN_DIRECTORY}/res/xml/locales_config.xml`);

  expect(config['locale-config'].locale).toEqual(
    LANGUAGES.map(language => ({ name: language })),
  );
});

it('launches on the background of the night theme', () => {
  const { resources } = parseXmlFile(`${MAIN_DIRECTORY}/res/values/colors.xml`);

  expect(resources.color).toContainEqual({
    name: 'launch_background',
    '#text': NIGHT_COLORS.background,
  });
});

it('has the display name of app.json', () => {
  const { resources } = parseXmlFile(
    `${MAIN_DIRECTORY}/res/values/strings.xml`,
  );

  expect(resources.string['#text']).toBe(displayName);
});

it('starts the component that index.js registers', () => {
  const activity = readProjectFile(
    `${MAIN_DIRECTORY}/java/com/kilopost/driver/MainActivity.kt`,
  );

  expect(activity.toString()).toContain(`String = "${name}"`);
});

it('has the application id', () => {
  expect(buildScript).toContain(`applicationId "${APP_ID}"`);
});

it('never signs a release with the debug key', () => {
  const releaseBuildType = /buildTypes \{.*release \{(.*?)\}/s.exec(
    buildScript,
  );

  expect(releaseBuildType?.[1]).not.toContain('debug');
});
