import { buildNavigationUrl, NAVIGATION_APPS } from '@kilopost/domain';
import { readFileSync } from 'node:fs';
import path from 'node:path';

export const APP_ID = 'com.kilopost.driver';

export function readProjectFile(filePath: string): Buffer {
  return readFileSync(path.join(__dirname, '../..', filePath));
}

/** Returns the custom URL schemes that the navigation hand-off opens. */
export function listNavigationSchemes(platform: 'android' | 'ios'): string[] {
  const destination = { name: 'Depot', lat: 50, lon: 14 };
  return NAVIGATION_APPS.map(app =>
    buildNavigationUrl(app, destination, platform).replace(/:.*/, ''),
  ).filter(scheme => scheme !== 'https');
}
