import type { Position } from '../common';

export const NAVIGATION_APPS = [
  'sygicTruck',
  'copilotTruck',
  'googleMaps',
  'waze',
  'deviceMap',
] as const;
export type NavigationApp = (typeof NAVIGATION_APPS)[number];

export interface Destination extends Position {
  name: string;
}

export function isTruckNavigationApp(app: NavigationApp): boolean {
  return app === 'sygicTruck' || app === 'copilotTruck';
}

export function buildNavigationUrl(
  app: NavigationApp,
  destination: Destination,
  platform: 'android' | 'ios',
): string {
  // toFixed avoids exponent notation near the prime meridian.
  const lat = destination.lat.toFixed(6);
  const lon = destination.lon.toFixed(6);
  switch (app) {
    case 'sygicTruck':
      // Sygic takes the longitude first.
      return `com.sygic.aura://coordinate%7C${lon}%7C${lat}%7Cdrive`;
    case 'copilotTruck':
      return `copilot://mydestination?type=LOCATION&action=GOTO&lat=${lat}&long=${lon}`;
    case 'googleMaps':
      return platform === 'ios'
        ? `comgooglemaps://?daddr=${lat},${lon}&directionsmode=driving`
        : `google.navigation:q=${lat},${lon}`;
    case 'waze':
      return `waze://?ll=${lat},${lon}&navigate=yes`;
    case 'deviceMap':
      return platform === 'ios'
        ? `https://maps.apple.com/?daddr=${lat},${lon}&dirflg=d`
        : `geo:0,0?q=${lat},${lon}(${encodeGeoLabel(destination.name)})`;
  }
}

/** Parentheses delimit the label of a geo URL, and encodeURIComponent leaves them as they are. */
function encodeGeoLabel(label: string): string {
  return encodeURIComponent(label)
    .replaceAll('(', '%28')
    .replaceAll(')', '%29');
}
