import {
  buildAttachment,
  buildReadings,
  buildUnit,
} from '../../../test/builders/units';
import { listTemperatureAlarms } from './temperatureAlarms';

const NOW = '2027-01-08T10:00:00.000Z';
const MANUAL_READING = {
  at: '2027-01-08T09:20:00.000Z',
  celsius: 4,
  manual: true,
};

function listAlarmKinds(readings, fields = {}) {
  const attachment = buildAttachment({
    unit: buildUnit({ minCelsius: 2, maxCelsius: 6 }),
    ...fields,
  });
  return listTemperatureAlarms(attachment, readings, NOW).map(
    ({ kind }) => kind,
  );
}

it.each([
  ['a reading in range 29 minutes ago', { '09:31': 4 }, []],
  ['a reading in range 30 minutes ago', { '09:30': 4 }, ['silent']],
  ['no reading since attaching', {}, ['silent']],
  [
    'only faulty values for 30 minutes',
    { '09:30': 4, '09:55': -127 },
    ['silent'],
  ],
  ['a warm reading', { '09:55': 7 }, ['tooWarm']],
  ['a cold reading', { '09:55': 1 }, ['tooCold']],
  ['a return to the range', { '09:50': 7, '09:55': 5 }, []],
  ['silence after a warm reading', { '09:00': 7 }, ['tooWarm', 'silent']],
  [
    'a warm reading and one dated in the future',
    { '09:55': 7, '11:00': 4 },
    ['tooWarm'],
  ],
])('lists the alarms for %s', (_name, celsiusByTime, expected) => {
  expect(listAlarmKinds(buildReadings(celsiusByTime))).toEqual(expected);
});

it.each([
  ['without a set range', { unit: buildUnit() }],
  ['for a detached unit', { detachedAt: NOW }],
  ['for old readings of a newly attached unit', { attachedAt: NOW }],
])('lists none %s', (_name, fields) => {
  expect(listAlarmKinds(buildReadings({ '09:00': 20 }), fields)).toEqual([]);
});

it('expects no sensor in a unit with manual readings alone', () => {
  expect(listAlarmKinds([MANUAL_READING])).toEqual([]);
});

it('does not let a manual reading hide a silent sensor', () => {
  expect(
    listAlarmKinds([
      ...buildReadings({ '09:00': 4 }),
      { ...MANUAL_READING, at: NOW },
    ]),
  ).toEqual(['silent']);
});
