import plist from 'plist';
import { displayName } from '../../app.json';
import { version } from '../../package.json';
import { LANGUAGES } from '../../src/i18n/languages';
import { TYPOGRAPHY } from '../../src/shared/theme/tokens';
import { APP_ID, listNavigationSchemes, readProjectFile } from './projectFiles';

const USAGE_DESCRIPTION_KEYS = [
  'NSBluetoothAlwaysUsageDescription',
  // react-native-permissions checks for both Bluetooth keys.
  'NSBluetoothPeripheralUsageDescription',
  'NSCameraUsageDescription',
  // The geolocation library requires both location keys.
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  // The system file viewer offers "Save Image".
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
const FONT_FILE_NAMES = [
  ...new Set(Object.values(TYPOGRAPHY).map(style => `${style.fontFamily}.ttf`)),
];
const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

function readIosFile(filePath: string) {
  return readProjectFile(`ios/${filePath}`).toString();
}

const infoPlist = plist.parse(readIosFile('Kilopost/Info.plist'));
const project = readIosFile('Kilopost.xcodeproj/project.pbxproj');

/** Returns the setting's value in each build configuration that has it. */
function getBuildSettingValues(name: string) {
  const matches = project.matchAll(new RegExp(`\\b${name} = "?(.*?)"?;`, 'g'));
  return [...matches].map(([, value]) => value);
}

it.each(USAGE_DESCRIPTION_KEYS)('has a text for %s', key => {
  expect(infoPlist[key]).toMatch(/^Kilopost .+\.$/);
});

it.each(LANGUAGES)('has every usage description in "%s"', language => {
  const strings = readIosFile(`Kilopost/${language}.lproj/InfoPlist.strings`);

  const keys = [...strings.matchAll(/^"(\w+)" = "[^"]+";$/gm)].map(
    ([, key]) => key,
  );

  expect(keys).toEqual(USAGE_DESCRIPTION_KEYS);
});

it.each(LANGUAGES)('references the strings file of "%s"', language => {
  expect(project).toContain(`Kilopost/${language}.lproj/InfoPlist.strings;`);
});

it('declares every language', () => {
  expect(infoPlist.CFBundleLocalizations).toEqual(LANGUAGES);
});

it.each(['Bluetooth', 'Camera', 'LocationWhenInUse', 'Notifications'])(
  'compiles the permission handler %s',
  handler => {
    expect(readIosFile('Podfile')).toMatch(
      new RegExp(`^setup_permissions\\(.*'${handler}'`, 'm'),
    );
  },
);

it('queries the URL schemes of the navigation apps', () => {
  expect(infoPlist.LSApplicationQueriesSchemes).toEqual(
    listNavigationSchemes('ios'),
  );
});

it('registers the text fonts and the icon font', () => {
  expect(new Set(infoPlist.UIAppFonts)).toEqual(
    new Set([...FONT_FILE_NAMES, 'MaterialDesignIcons.ttf']),
  );
});

it.each([
  ...FONT_FILE_NAMES,
  'Images.xcassets',
  'InfoPlist.strings',
  'LaunchScreen.storyboard',
  'PrivacyInfo.xcprivacy',
])('copies %s into the app bundle', fileName => {
  const resourcesPhase = /isa = PBXResourcesBuildPhase;.*?\};/s.exec(project);

  expect(resourcesPhase?.[0]).toContain(`/* ${fileName} in Resources */`);
});

it('rotates to landscape on an iPhone', () => {
  expect(infoPlist.UISupportedInterfaceOrientations).toEqual([
    'UIInterfaceOrientationLandscapeLeft',
    'UIInterfaceOrientationLandscapeRight',
    'UIInterfaceOrientationPortrait',
  ]);
});

it('has the display name of app.json', () => {
  expect(infoPlist.CFBundleDisplayName).toBe(displayName);
});

it('has the version of package.json in both configurations', () => {
  expect(getBuildSettingValues('MARKETING_VERSION')).toEqual([
    version,
    version,
  ]);
});

it('has the bundle id in both configurations', () => {
  expect(getBuildSettingValues('PRODUCT_BUNDLE_IDENTIFIER')).toEqual([
    APP_ID,
    APP_ID,
  ]);
});

it('has an app icon without an alpha channel', () => {
  const icon = readProjectFile(
    'ios/Kilopost/Images.xcassets/AppIcon.appiconset/AppIcon.png',
  );

  expect(icon[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
});
