import type { Locator } from '@playwright/test';
import type { ScreenParams } from '../../src/shared/types/navigation';
import type { Phone } from './Phone';

type TabName =
  'DoneRoutes' | 'FuelLog' | 'AllTemperatures' | 'TemperaturePrint';
type ViewName = Exclude<keyof ScreenParams, 'SignIn' | 'Home'> | TabName;

interface Entrance {
  parent: ViewName | 'Home';
  control: string | RegExp;
  role?: 'tab';
}

/** How each screen and tab is opened. A new screen is a type error until it is listed. A screen's tab follows its other children. */
const ENTRANCES: Record<ViewName, Entrance> = {
  Messages: { parent: 'Home', control: /^Messages/ },
  Routes: { parent: 'Home', control: /^Routes/ },
  RouteDetail: { parent: 'Routes', control: /^Stuttgart – Lyon/ },
  Pdf: { parent: 'RouteDetail', control: /^CMR/ },
  DoneRoutes: { parent: 'Routes', control: 'Done', role: 'tab' },
  ActiveRoute: { parent: 'Home', control: /^Open active route/ },
  StopDetail: { parent: 'ActiveRoute', control: /^(Next|At the) stop/ },
  Signature: { parent: 'StopDetail', control: /^Signature/ },
  Fuel: { parent: 'Home', control: 'Fuel' },
  UpcomingDirective: { parent: 'Fuel', control: /^Next directive/ },
  RefuelForm: { parent: 'Fuel', control: 'Add refuel' },
  FuelLog: { parent: 'Fuel', control: 'Log', role: 'tab' },
  FuelRecord: { parent: 'FuelLog', control: /, [\d.,]+\sL/ },
  WorkingState: { parent: 'Home', control: /^Working state/ },
  ActivityRecord: { parent: 'WorkingState', control: 'Add activity record' },
  Tachograph: { parent: 'Home', control: 'Tachograph' },
  TripSheets: { parent: 'Home', control: 'Trip sheets' },
  TripSheet: { parent: 'TripSheets', control: /^Yesterday,/ },
  Units: { parent: 'Home', control: 'Trailers' },
  Temperatures: { parent: 'Units', control: 'Temperatures' },
  AllTemperatures: {
    parent: 'Temperatures',
    control: /^(All|7 days)$/,
    role: 'tab',
  },
  Documents: { parent: 'Home', control: 'Documents' },
  Document: { parent: 'Documents', control: /^Delivery note/ },
  CaptureDocument: { parent: 'Documents', control: 'Capture document' },
  Scan: { parent: 'Home', control: 'Scan' },
  Print: { parent: 'Home', control: /^Print, / },
  Printer: { parent: 'Print', control: /^Printer, / },
  TemperaturePrint: {
    parent: 'Print',
    control: 'Temperature log',
    role: 'tab',
  },
  Outbox: { parent: 'Home', control: /^Everything is sent|waiting to send/ },
  Settings: { parent: 'Home', control: 'Settings' },
  About: { parent: 'Settings', control: /^About Kilopost/ },
  License: { parent: 'About', control: /^Inter/ },
  CoDriverSignIn: { parent: 'Settings', control: /^Add co-driver/ },
};

/** Starts on Home and visits every screen. `openView` presses `control`, and examines the result. */
export async function visitEveryScreen(
  phone: Phone,
  openView: (name: string, control: Locator) => Promise<void>,
  parentName = 'Home',
) {
  const children = Object.entries(ENTRANCES).filter(
    ([, { parent }]) => parent === parentName,
  );
  for (const [name, { control, role }] of children) {
    await openView(name, phone.getControl(control, role).first());
    await visitEveryScreen(phone, openView, name);
    if (role !== 'tab') {
      await phone.pressControl(/^(Back|Close)$/);
    }
  }
}
