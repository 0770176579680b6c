import { buildStop } from '../../../test/builders/routes';
import { getTimeOnSiteMin } from './timeOnSite';

const NOW = '2027-01-08T10:00:00.000Z';
const arrivedAt = '2027-01-08T08:00:50.000Z';
const leftAt = '2027-01-08T09:15:10.000Z';

it.each([
  ['is unknown before the arrival', { status: 'pending' }, null],
  ['runs after the arrival', { status: 'arrived', arrivedAt }, 120],
  [
    'ends at Done, ignoring seconds',
    { status: 'done', arrivedAt, doneAt: leftAt },
    75,
  ],
  ['ends at Skip', { status: 'skipped', arrivedAt, skippedAt: leftAt }, 75],
  [
    'is unknown for a stop skipped on the way',
    { status: 'skipped', skippedAt: leftAt },
    null,
  ],
  [
    'is unknown for a done stop without its time',
    { status: 'done', arrivedAt },
    null,
  ],
  [
    'is never negative',
    { status: 'arrived', arrivedAt: '2027-01-08T10:01:00.000Z' },
    0,
  ],
])('%s', (_name, fields, expectedMin) => {
  expect(getTimeOnSiteMin(buildStop(fields), NOW)).toBe(expectedMin);
});
