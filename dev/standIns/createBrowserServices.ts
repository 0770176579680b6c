import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Services } from '../../src/shared/services/Services';
import { createSocketPushChannel } from '../../src/sync/live/socketPushChannel';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserForegroundService } from './browserForegroundService';
import { BrowserNotifications } from './BrowserNotifications';
import { browserFileCache } from './browserFileCache';
import {
  browserFilePickers,
  browserFileViewer,
  BrowserPdfView,
} from './browserFiles';
import { browserPermissions } from './browserPermissions';
import { BrowserPrinter } from './BrowserPrinter';
import { BrowserSpeaker } from './BrowserSpeaker';
import { browserUploadStorage } from './browserUploadStorage';
import { logDeviceEvent } from './deviceLog';
import { isSwitchOn, subscribeToSwitch } from './deviceSwitches';
import { SketchCameraView } from './SketchCameraView';
import { SketchMapView } from './SketchMapView';

/** On the A6 between the Czech border and Nuremberg. */
const POSITION = { lat: 49.4021, lon: 11.8562 };
const TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;
/** The simulated phone lacks CoPilot, so that the fallback can be tried. */
const MISSING_APP_SCHEME = 'copilot:';

export function createBrowserServices(): Services {
  const apiUrl = `${window.location.origin}/api`;
  return {
    configuration: { apiUrl },
    logger: console,
    storage: createAsyncStorage('kilopost'),
    uploadStorage: browserUploadStorage,
    fileCache: browserFileCache,
    filePickers: browserFilePickers,
    fileViewer: browserFileViewer,
    fetch: (url, init) =>
      isSwitchOn('airplaneMode')
        ? Promise.reject(new TypeError('Network request failed'))
        : fetch(url, init),
    connectivity: {
      isConnected: () => !isSwitchOn('airplaneMode'),
      onChange: listener =>
        subscribeToSwitch('airplaneMode', isOn => listener(!isOn)),
    },
    pushChannel: createSocketPushChannel(apiUrl),
    speaker: new BrowserSpeaker(),
    notifications: new BrowserNotifications(),
    foregroundService: browserForegroundService,
    lifecycle: {
      isInForeground: () => !isSwitchOn('inBackground'),
      onChange: listener =>
        subscribeToSwitch('inBackground', isOn => listener(!isOn)),
    },
    locale: {
      getTimeZone: () => TIME_ZONE,
      getLanguageCodes: () =>
        navigator.languages.map(tag => new Intl.Locale(tag).language),
    },
    keepAwake: {
      activate: () => logDeviceEvent('Display kept on'),
      deactivate: () => logDeviceEvent('Display may sleep'),
    },
    systemAppearance: {
      setColorScheme: colorScheme =>
        logDeviceEvent(`System dialogs: ${colorScheme}`),
    },
    location: {
      async getFix() {
        const status = await browserPermissions.getStatus('location');
        return status === 'granted'
          ? { ...POSITION, timestamp: Date.now() }
          : null;
      },
    },
    permissions: browserPermissions,
    printer: new BrowserPrinter(),
    links: {
      openUrl(url) {
        const isInstalled = !url.startsWith(MISSING_APP_SCHEME);
        logDeviceEvent(`${isInstalled ? 'Opened' : 'No app for'} ${url}`);
        return Promise.resolve(isInstalled);
      },
    },
    MapView: SketchMapView,
    DateTimePicker: BrowserDateTimePicker,
    CameraView: SketchCameraView,
    PdfView: BrowserPdfView,
  };
}
