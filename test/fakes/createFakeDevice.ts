import type { Position } from '@kilopost/domain';
import { createScriptedPushChannel } from '../../dev/scriptedPushChannel';
import type { Services } from '../../src/shared/services/Services';
import { createFakeCamera } from './createFakeCamera';
import { createFakeView } from './createFakeView';
import { FakeFileCache } from './FakeFileCache';
import { FakeFilePickers, FakeFileViewer } from './fakeFiles';
import { FakeForegroundService } from './FakeForegroundService';
import { FakeLifecycle } from './FakeLifecycle';
import { FakeLinks } from './FakeLinks';
import { FakeNetwork } from './FakeNetwork';
import { FakeNotifications } from './FakeNotifications';
import { FakePermissions } from './FakePermissions';
import { FakePrinter } from './FakePrinter';
import { FakeSpeaker } from './FakeSpeaker';
import { FakeStorage } from './FakeStorage';
import { FakeUploadStorage } from './FakeUploadStorage';

export type FakeDevice = ReturnType<typeof createFakeDevice>;

/** Returns `Services` made of fakes, each with the controls that a test needs. */
export function createFakeDevice(fetchFromBackend: Services['fetch']) {
  const network = new FakeNetwork(fetchFromBackend);
  const logger = {
    warnings: new Array<string>(),
    warn: (message: string): void => void logger.warnings.push(message),
  };
  const keepAwake = {
    isActive: false,
    activate: (): void => void (keepAwake.isActive = true),
    deactivate: (): void => void (keepAwake.isActive = false),
  };
  const systemAppearance = {
    colorScheme: 'unspecified',
    setColorScheme: (colorScheme: string): void =>
      void (systemAppearance.colorScheme = colorScheme),
  };
  const locale = {
    languageCodes: ['en'],
    getLanguageCodes: (): string[] => locale.languageCodes,
    getTimeZone: (): string => 'Europe/Prague',
  };
  const location: Services['location'] & { position: Position | null } = {
    position: null,
    getFix: async () =>
      location.position && { ...location.position, timestamp: Date.now() },
  };
  const { camera, CameraView } = createFakeCamera();
  const services = {
    configuration: { apiUrl: 'https://kilopost.test' },
    logger,
    storage: new FakeStorage(),
    uploadStorage: new FakeUploadStorage(),
    fileCache: new FakeFileCache(network.fetch),
    filePickers: new FakeFilePickers(),
    fileViewer: new FakeFileViewer(),
    fetch: network.fetch,
    connectivity: network,
    pushChannel: createScriptedPushChannel(),
    speaker: new FakeSpeaker(),
    notifications: new FakeNotifications(),
    foregroundService: new FakeForegroundService(),
    lifecycle: new FakeLifecycle(),
    locale,
    keepAwake,
    systemAppearance,
    location,
    permissions: new FakePermissions(),
    printer: new FakePrinter(),
    links: new FakeLinks(),
    MapView: createFakeView('map-view'),
    DateTimePicker: createFakeView('date-time-picker'),
    CameraView,
    PdfView: createFakeView('pdf-view'),
  } satisfies Services;
  return { ...services, camera, network };
}
