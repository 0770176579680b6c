import assert from 'node:assert/strict';
import {
  buildSignaturePath,
  getDayAt,
  isAttachmentOpen,
  isUnreadMessage,
  MINUTE_MS,
  toIsoString,
} from '@kilopost/domain';
import { insertUnit } from '../../dev/dispatch/insertUnit';
import { SAMPLE_STROKE } from '../../dev/seed/sampleFiles';
import type { Fleet } from '../../dev/seed/seedFleet';
import { TEST_COMPANY } from '../../dev/testLogins';
import type { AppStores } from '../../src/store/createAppStores';
import { buildFuelRecord } from '../builders/fuel';
import { buildTemporaryFile } from '../fakes/fakeFiles';
import type { SeededRandom } from '../support/SeededRandom';
import type { TestBackend } from '../support/startTestBackend';
import type { ConfirmedWrite } from './compareWrites';
import {
  advanceRoute,
  getProofTarget,
  insertWorkloadRoutes,
} from './routeWorkload';

/** One tap. `index` is unique within a run, and makes the written values recognisable. */
export type DriverAction = (
  stores: AppStores,
  index: number,
) => Promise<Omit<ConfirmedWrite, 'driverId'>>;

const sendMessage: DriverAction = async ({ messages }, index) => {
  await messages.draft.trySetValue(`Reply ${index}`);
  await messages.sendDraft();
  return { marker: `message:Reply ${index}`, orderingGroup: 'messages' };
};

const readMessage: DriverAction = async ({ messages }) => {
  const message = messages.collection.getView().data.find(isUnreadMessage);
  assert(message, 'Expected an unread message');
  await messages.markRead([message.id]);
  return { marker: `read:${message.id}`, orderingGroup: 'readReceipts' };
};

function getDriverGroup({ sync }: AppStores, name: string) {
  return `${name}:${sync.sessions.getActiveDriverId()}`;
}

const changeState: DriverAction = async (stores, index) => {
  const id = await stores.workingTime.changeState(
    index % 2 ? 'driving' : 'rest',
  );
  return {
    marker: `state_entries:${id}`,
    orderingGroup: getDriverGroup(stores, 'workingTime'),
  };
};

const addActivityRecord: DriverAction = async stores => {
  const id = await stores.workingTime.addActivityRecord({
    state: 'other_work',
    start: toIsoString(Date.now() - 20 * MINUTE_MS),
    end: toIsoString(Date.now() - 10 * MINUTE_MS),
    note: null,
  });
  return {
    marker: `state_entries:${id}`,
    orderingGroup: getDriverGroup(stores, 'workingTime'),
  };
};

const saveTripSheet: DriverAction = async (stores, index) => {
  const today = getDayAt(Date.now(), TEST_COMPANY.timeZone);
  await stores.workingTime.saveTripSheet({
    day: today,
    dayName: today,
    update: { odoStart: 0, odoEnd: index, status: 'draft' },
  });
  return {
    marker: `sheet:${index}`,
    orderingGroup: getDriverGroup(stores, 'workingTime'),
  };
};

/** Corrects the driver's own latest refuel for an odd `index`, and otherwise adds one. */
const saveRefuel: DriverAction = async ({ fuel, sync }, index) => {
  const profile = sync.profile.getView().data;
  assert(profile?.vehicle, 'Expected a vehicle');
  const station = `Station ${index}`;
  const ownRecord = fuel.records
    .getView()
    .data.findLast(({ driverId }) => driverId === profile.driver.id);
  if (ownRecord && index % 2) {
    await fuel.correctRecord({ ...ownRecord, station });
    return { marker: `fuel:${ownRecord.id}${station}`, orderingGroup: 'fuel' };
  }
  const record = buildFuelRecord({
    vehicleId: profile.vehicle.id,
    driverId: profile.driver.id,
    at: sync.clock.getNow(),
    odometer: 500_000 + index,
    station,
  });
  await fuel.addRecord(record);
  // A correction replaces the refuel while that is unsent.
  return {
    marker: `fuel:${record.id}${station}`,
    orderingGroup: 'fuel',
    replacementPrefix: `fuel:${record.id}`,
  };
};

/** Attaches the unit when it is free. Otherwise it adds a reading, or detaches it for every third `index`. */
const operateUnit: DriverAction = async ({ temperatures, units }, index) => {
  const [unit] = units.companyUnits.getView().data;
  assert(unit, 'Expected a unit');
  const isAttached = units.attachments
    .getView()
    .data.some(
      attachment =>
        attachment.unit.id === unit.id && isAttachmentOpen(attachment),
    );
  if (isAttached && index % 3) {
    return {
      marker: `temp_readings:${await temperatures.addReading(unit, 4)}`,
      orderingGroup: 'units',
    };
  }
  const id = await (isAttached
    ? units.detachUnit(unit)
    : units.attachWrite.enqueueWrite({ unit }));
  return { marker: `unit_events:${id}`, orderingGroup: 'units' };
};

const saveScan: DriverAction = async (stores, index) => {
  const barcode = { value: `PALLET-${index}`, symbology: 'code-128' };
  const id = await stores.proof.saveScan(
    barcode,
    getProofTarget(stores, 'scan'),
  );
  return {
    marker: `scans:${id}`,
    orderingGroup: getDriverGroup(stores, 'scans'),
  };
};

const saveSignature: DriverAction = async stores => {
  const id = await stores.proof.saveSignature(
    {
      signerName: 'Petra Müller',
      remarks: null,
      svgPath: buildSignaturePath([SAMPLE_STROKE]),
    },
    getProofTarget(stores, 'signature'),
  );
  return { marker: `signatures:${id}`, orderingGroup: id };
};

const saveDocument: DriverAction = async (stores, index) => {
  const { driverId, createdAt } = stores.sync.getWriteOrigin();
  const target = getProofTarget(stores, 'document');
  const photo = buildTemporaryFile(`Photo ${index}`);
  const id = await stores.files.storeFile(photo, file =>
    stores.proof.saveDocumentPage(
      { ...file, sizeBytes: photo.sizeBytes },
      {
        ...target,
        type: 'delivery_note',
        pageNumber: 1,
        pageCount: 1,
        driverId,
        createdAt,
      },
    ),
  );
  return { marker: `documents:${id}`, orderingGroup: id };
};

/** Each action with its relative frequency. */
const ACTION_WEIGHTS: [DriverAction, number][] = [
  [advanceRoute, 3],
  [saveScan, 3],
  [operateUnit, 2],
  [sendMessage, 2],
  [changeState, 2],
  [readMessage, 1],
  [addActivityRecord, 1],
  [saveTripSheet, 1],
  [saveRefuel, 1],
  [saveSignature, 1],
  [saveDocument, 1],
];
const ACTIONS = ACTION_WEIGHTS.flatMap(([action, weight]) =>
  new Array<DriverAction>(weight).fill(action),
);

/** Returns `actionCount` actions, which cover every kind of write, in random order. */
export function planActions(actionCount: number, random: SeededRandom) {
  const rounds = Array.from(
    { length: Math.ceil(actionCount / ACTIONS.length) },
    () => ACTIONS,
  );
  return random.shuffleItems(rounds.flat().slice(0, actionCount));
}

/** Inserts the routes, unread messages and the unit that `plan` consumes. */
export async function insertWorkloadData(
  backend: TestBackend,
  { companyId, vehicleId }: Fleet,
  plan: DriverAction[],
) {
  const countActions = (expected: DriverAction) =>
    plan.filter(action => action === expected).length;
  await insertWorkloadRoutes(backend, vehicleId, countActions(advanceRoute));
  await insertUnit(backend.database, companyId, { number: 'AA-100' });
  await backend.runSql(
    `insert into messages (vehicle_id, body) select $1, 'Order ' || generate_series(1, $2::integer)`,
    [vehicleId, countActions(readMessage)],
  );
}
