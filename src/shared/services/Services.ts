import type { ComponentType } from 'react';
import type { CameraViewProps } from './camera';
import type { ForegroundService, Notifications, Speaker } from './alerts';
import type {
  Connectivity,
  KeepAwake,
  KeyValueStorage,
  Lifecycle,
  LinkOpener,
  Locale,
  LocationProvider,
  Logger,
  Permissions,
  SystemAppearance,
} from './device';
import type { FileCache, FilePickers, FileViewer, PdfViewProps } from './files';
import type { DateTimePickerProps, MapViewProps } from './nativeViews';
import type { PrinterPort } from './PrinterPort';
import type { PushChannel } from './PushChannel';
import type { UploadStorage } from './UploadStorage';

/** Every capability that the app takes from the device. The entry point supplies them. */
export interface Services {
  configuration: { apiUrl: string };
  logger: Logger;
  storage: KeyValueStorage;
  uploadStorage: UploadStorage;
  fileCache: FileCache;
  filePickers: FilePickers;
  fileViewer: FileViewer;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  connectivity: Connectivity;
  pushChannel: PushChannel;
  speaker: Speaker;
  notifications: Notifications;
  foregroundService: ForegroundService;
  lifecycle: Lifecycle;
  locale: Locale;
  keepAwake: KeepAwake;
  systemAppearance: SystemAppearance;
  location: LocationProvider;
  permissions: Permissions;
  printer: PrinterPort;
  links: LinkOpener;
  /** Null when the build has no map token. */
  MapView: ComponentType<MapViewProps> | null;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  CameraView: ComponentType<CameraViewProps>;
  PdfView: ComponentType<PdfViewProps>;
}
