import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, toIsoString } from '@kilopost/domain';
import { TEST_PASSWORD } from '../../../dev/testLogins';
import type { ExampleRequest } from './exampleRequest';
import type { DriverRecords } from './seedDriverRecords';

const PUBLIC_ENDPOINTS = [
  'GET /health',
  'POST /auth/login',
  'POST /auth/refresh',
];

/** The examples with ids that name no record. Test tables are built from them, before any database exists. */
export const EXAMPLES = buildExamples({
  companyCode: 'COMPANY',
  username: 'driver',
  refreshToken: 'token',
  vehicleId: randomUUID(),
  routeId: randomUUID(),
  stopId: randomUUID(),
  taskId: randomUUID(),
  messageId: randomUUID(),
  unitId: randomUUID(),
  fuelRecordId: randomUUID(),
  storageKey: randomUUID(),
}).map((example, index) => ({
  ...example,
  /** Returns this example for a seeded driver, with new ids for the records that it creates. */
  buildRequest: (records: DriverRecords) =>
    buildExamples(records)[index] as ExampleRequest,
}));

export const PRIVATE_EXAMPLES = EXAMPLES.filter(
  ({ endpoint }) => !PUBLIC_ENDPOINTS.includes(endpoint),
);

/** Returns a valid request for every endpoint. Together they use every field. */
function buildExamples(
  records: Omit<DriverRecords, 'sessionToken' | 'authUserId' | 'driverId'>,
): ExampleRequest[] {
  const { companyCode, username, refreshToken, storageKey } = records;
  const { vehicleId, routeId, stopId, taskId } = records;
  const id = randomUUID();
  const now = toIsoString(Date.now());
  const tomorrow = toIsoString(Date.now() + DAY_MS);
  const lastDay = { from: toIsoString(Date.now() - DAY_MS), to: tomorrow };
  const lastMonth = {
    from: toIsoString(Date.now() - 29 * DAY_MS),
    to: tomorrow,
  };
  const position = { lat: 49.4, lon: 11.1 };
  const stop = { id: stopId };
  const unit = { id: records.unitId };
  const proof = { id, stopId, routeId, taskId, stopName: 'Depot' };
  const refuel = {
    ...position,
    vehicleId,
    at: now,
    odometer: 900_000,
    litres: 412.5,
    pricePerLitre: 1.6,
    currency: 'EUR',
    station: 'Autohof',
    fullTank: true,
    receiptKey: storageKey,
  };

  return [
    { endpoint: 'GET /health' },
    {
      endpoint: 'POST /auth/login',
      body: { companyCode, username, password: TEST_PASSWORD, autoLogin: true },
    },
    { endpoint: 'POST /auth/refresh', body: { refreshToken } },
    { endpoint: 'POST /auth/logout' },
    { endpoint: 'GET /me' },

    { endpoint: 'GET /routes' },
    { endpoint: 'GET /routes', querystring: { known: 'q0N5Zl3xT8Aw' } },
    {
      endpoint: 'PATCH /routes/:id',
      params: { id: routeId },
      body: { status: 'active', startedAt: now },
    },
    {
      endpoint: 'PUT /routes/:id/stop-order',
      params: { id: routeId },
      body: { stopIds: [stopId] },
    },
    {
      endpoint: 'PATCH /stops/:id',
      params: stop,
      body: { status: 'skipped', skippedAt: now, skipReason: 'Shut', position },
    },
    {
      endpoint: 'PATCH /stop-tasks/:id',
      params: { id: taskId },
      body: { doneAt: now },
    },

    { endpoint: 'GET /messages' },
    { endpoint: 'GET /messages', querystring: { before: tomorrow, seq: 1 } },
    { endpoint: 'GET /messages', querystring: { after: lastMonth.from } },
    {
      endpoint: 'GET /messages/days',
      querystring: { timeZone: 'Europe/Prague' },
    },
    {
      endpoint: 'POST /messages',
      body: { id, vehicleId, body: 'Loaded', sentAt: now },
    },
    {
      endpoint: 'POST /messages/read',
      body: { ids: [records.messageId], readAt: now },
    },

    { endpoint: 'GET /state-entries', querystring: lastMonth },
    {
      endpoint: 'POST /state-entries',
      body: { id, vehicleId, state: 'driving', start: now, position },
    },
    {
      endpoint: 'POST /state-entries',
      body: {
        id,
        state: 'rest',
        start: toIsoString(Date.now() - HOUR_MS),
        end: now,
        manual: true,
        note: 'Ferry',
        createdAt: now,
      },
    },
    { endpoint: 'GET /tacho/activities', querystring: lastMonth },
    { endpoint: 'GET /trip-sheets', querystring: { limit: 31 } },
    {
      endpoint: 'PUT /trip-sheets/:day',
      params: { day: now.slice(0, 10) },
      body: { odoStart: 899_500, odoEnd: 900_000, status: 'sent' },
    },
    {
      endpoint: 'PUT /vehicles/:id/active-driver',
      params: { id: vehicleId },
      body: { changedAt: now },
    },

    { endpoint: 'GET /fuel-directives' },
    { endpoint: 'GET /fuel-records' },
    { endpoint: 'GET /fuel-records', querystring: { before: tomorrow } },
    { endpoint: 'POST /fuel-records', body: { ...refuel, id } },
    {
      endpoint: 'PUT /fuel-records/:id',
      params: { id: records.fuelRecordId },
      body: { ...refuel, createIfMissing: true },
    },

    { endpoint: 'GET /units' },
    { endpoint: 'GET /units', querystring: { number: username } },
    { endpoint: 'GET /unit-attachments' },
    {
      endpoint: 'POST /units/:id/attach',
      params: unit,
      body: { id, vehicleId, attachedAt: now },
    },
    {
      endpoint: 'POST /units/:id/detach',
      params: unit,
      body: { id, vehicleId, detachedAt: now },
    },
    {
      endpoint: 'GET /units/:id/temp-readings',
      params: unit,
      querystring: lastDay,
    },
    {
      endpoint: 'POST /units/:id/temp-readings',
      params: unit,
      body: { id, at: now, celsius: 4.5 },
    },

    { endpoint: 'GET /documents', querystring: { before: tomorrow } },
    {
      endpoint: 'POST /documents',
      body: {
        ...proof,
        type: 'invoice',
        storageKey,
        pageNumber: 1,
        pageCount: 2,
        createdAt: now,
      },
    },
    { endpoint: 'GET /scans', querystring: { before: tomorrow } },
    {
      endpoint: 'POST /scans',
      body: { ...proof, value: '88213', symbology: 'code-128', scannedAt: now },
    },
    {
      endpoint: 'POST /signatures',
      body: {
        ...proof,
        signerName: 'Petra Müller',
        remarks: 'Wet',
        svgPath: 'M0 0L90 40',
        storageKey,
        signedAt: now,
      },
    },
    {
      endpoint: 'POST /files',
      body: { id, fileName: 'photo.jpg', file: new Blob(['content']) },
    },
    { endpoint: 'GET /files/:key', params: { key: storageKey } },
  ];
}
