import type { i18n as I18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createI18n } from '../i18n/createI18n';
import { selectLanguage } from '../i18n/languages';
import type { Services } from '../shared/services/Services';
import { SyncEngine } from '../sync/SyncEngine';
import { createAnnouncer, type Announcer } from './announcer';
import { createAuthStore, type AuthStore } from './authStore';
import { createCrewStore, type CrewStore } from './crewStore';
import { createFilesStore, type FilesStore } from './files/filesStore';
import { createFuelStore, type FuelStore } from './fuel/fuelStore';
import {
  createMessagesStore,
  type MessagesStore,
} from './messages/messagesStore';
import { createPositionStore, type PositionStore } from './positionStore';
import { PrinterConnection } from './printing/PrinterConnection';
import { PrintJobs } from './printing/PrintJobs';
import { DocumentDraftStore } from './proof/DocumentDraftStore';
import { createProofStore, type ProofStore } from './proof/proofStore';
import { createArrivalStore, type ArrivalStore } from './routes/arrivalStore';
import { createRoutesStore, type RoutesStore } from './routes/routesStore';
import { createSettingsStore, type SettingsStore } from './settingsStore';
import { TemperaturesStore } from './units/TemperaturesStore';
import { createUnitsStore, type UnitsStore } from './units/unitsStore';
import {
  createBreakAlertStore,
  type BreakAlertStore,
} from './workingTime/breakAlertStore';
import {
  createDriverStatusStore,
  type DriverStatusStore,
} from './workingTime/driverStatusStore';
import {
  createWorkingTimeStore,
  type WorkingTimeStore,
} from './workingTime/workingTimeStore';

export interface AppStores {
  i18n: I18n;
  sync: SyncEngine;
  /** Whether the device's stored data has been read. */
  startup: StoreApi<{ status: 'loading' | 'ready' | 'failed' }>;
  announcer: Announcer;
  arrival: ArrivalStore;
  auth: AuthStore;
  breakAlert: BreakAlertStore;
  crew: CrewStore;
  documentDrafts: DocumentDraftStore;
  driverStatus: DriverStatusStore;
  files: FilesStore;
  fuel: FuelStore;
  messages: MessagesStore;
  position: PositionStore;
  proof: ProofStore;
  printerConnection: PrinterConnection;
  printJobs: PrintJobs;
  routes: RoutesStore;
  settings: SettingsStore;
  temperatures: TemperaturesStore;
  units: UnitsStore;
  workingTime: WorkingTimeStore;
}

/** Builds every store. Nothing is read or sent until `createAppRuntime` starts them. */
export function createAppStores(services: Services): AppStores {
  const i18n = createI18n(selectLanguage(services.locale.getLanguageCodes()));
  const sync = new SyncEngine(services);
  const position = createPositionStore(sync);
  const routes = createRoutesStore(sync, position);
  const files = createFilesStore(sync, routes.collection);
  const proof = createProofStore(sync, routes.collection, files);
  const workingTime = createWorkingTimeStore(sync, position);
  const units = createUnitsStore(sync);
  const printerConnection = new PrinterConnection(sync);
  const crew = createCrewStore(sync, workingTime);
  const driverStatus = createDriverStatusStore(sync, workingTime, crew);
  return {
    i18n,
    sync,
    startup: createStore(() => ({ status: 'loading' })),
    announcer: createAnnouncer(sync, i18n),
    arrival: createArrivalStore(sync, routes, position, driverStatus),
    auth: createAuthStore(sync),
    breakAlert: createBreakAlertStore(sync),
    crew,
    documentDrafts: new DocumentDraftStore(sync, files, proof),
    driverStatus,
    files,
    fuel: createFuelStore(sync),
    messages: createMessagesStore(sync),
    position,
    proof,
    printerConnection,
    printJobs: new PrintJobs(sync, printerConnection),
    routes,
    settings: createSettingsStore(sync),
    temperatures: new TemperaturesStore(sync, units),
    units,
    workingTime,
  };
}
