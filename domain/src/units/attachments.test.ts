import { buildStop } from '../../../test/builders/routes';
import { buildAttachment } from '../../../test/builders/units';
import {
  applyUnitAttach,
  applyUnitDetach,
  findUnitsAtStop,
} from './attachments';

const buildTime = clockTime => `2027-01-08T${clockTime}:00.000Z`;

it('does not attach an attached unit again', () => {
  const attachment = buildAttachment();

  expect(
    applyUnitAttach([attachment], attachment.unit, buildTime('09:00')),
  ).toEqual([attachment]);
});

it('opens a second attachment for a unit that was detached', () => {
  const attachment = buildAttachment({ detachedAt: buildTime('08:30') });

  expect(
    applyUnitAttach([attachment], attachment.unit, buildTime('09:00')),
  ).toHaveLength(2);
});

it('keeps the first time of a repeated detach', () => {
  const attachment = buildAttachment({ detachedAt: buildTime('08:30') });

  expect(
    applyUnitDetach([attachment], attachment.unit.id, buildTime('09:00')),
  ).toEqual([attachment]);
});

it.each([
  ['carried through', '08:00', null, 1],
  ['dropped at', '08:00', '10:15', 1],
  ['picked up at', '10:15', null, 1],
  ['dropped before', '08:00', '09:00', 0],
  ['picked up after', '11:00', null, 0],
])(
  'counts a unit %s a stop from 10:00 to 10:30 accordingly',
  (_name, attachedAt, detachedAt, expectedCount) => {
    const stop = buildStop({
      arrivedAt: buildTime('10:00'),
      doneAt: buildTime('10:30'),
    });
    const attachment = buildAttachment({
      attachedAt: buildTime(attachedAt),
      detachedAt: detachedAt && buildTime(detachedAt),
    });

    expect(
      findUnitsAtStop([attachment], stop, buildTime('12:00')),
    ).toHaveLength(expectedCount);
  },
);
