import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { getLocales, getTimeZone } from 'react-native-localize';
import type { PushChannel } from '../shared/services/PushChannel';
import type { Services } from '../shared/services/Services';
import { CameraView } from './cameraView';
import { createChunkedStorage } from './chunkedStorage';
import { readBuildConfiguration } from './configuration';
import { createConnectivity } from './connectivity';
import { DateTimePicker } from './dateTimePicker';
import { fileCache } from './fileCache';
import { filePickers } from './filePickers';
import { fileViewer } from './fileViewer';
import { createForegroundService } from './foregroundService';
import { lifecycle } from './lifecycle';
import { links } from './links';
import { createLocationProvider } from './location';
import { createMapView } from './mapView';
import { createNotifications } from './notifications';
import { PdfView } from './pdfView';
import { createPermissions } from './permissions';
import { createPrinterPort } from './printer/createPrinterPort';
import { speaker } from './speaker';
import { systemAppearance } from './systemAppearance';
import { uploadStorage } from './uploadStorage';

export function createNativeServices(
  createPushChannel: (apiUrl: string) => PushChannel,
): Services {
  const { apiUrl, mapboxAccessToken } = readBuildConfiguration();
  const permissions = createPermissions();
  return {
    configuration: { apiUrl },
    logger: console,
    // A named store: the default export is the legacy one, which Android caps at 6 MB.
    storage: createChunkedStorage(createAsyncStorage('kilopost')),
    uploadStorage,
    fileCache,
    filePickers,
    fileViewer,
    fetch,
    connectivity: createConnectivity(lifecycle),
    pushChannel: createPushChannel(apiUrl),
    speaker,
    notifications: createNotifications(lifecycle, console),
    foregroundService: createForegroundService(),
    lifecycle,
    locale: {
      getTimeZone,
      getLanguageCodes: () => getLocales().map(locale => locale.languageCode),
    },
    keepAwake: { activate: activateKeepAwake, deactivate: deactivateKeepAwake },
    location: createLocationProvider(permissions),
    permissions,
    printer: createPrinterPort(console),
    links,
    systemAppearance,
    MapView: mapboxAccessToken ? createMapView(mapboxAccessToken) : null,
    DateTimePicker,
    CameraView,
    PdfView,
  };
}
