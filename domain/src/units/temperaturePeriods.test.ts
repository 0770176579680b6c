import { buildRoute } from '../../../test/builders/routes';
import { buildAttachment } from '../../../test/builders/units';
import {
  findLoadingPeriod,
  getFullLogPeriod,
  getLoggedAttachments,
  listLogDayStarts,
} from './temperaturePeriods';

const NOW = '2027-01-08T12:00:00.000Z';
const OLD_ATTACHMENT = buildAttachment({
  attachedAt: '2026-11-01T00:00:00.000Z',
});

it('limits the full period to 7 days', () => {
  expect(getFullLogPeriod(OLD_ATTACHMENT, NOW)).toEqual({
    name: 'week',
    from: '2027-01-01T12:00:00.000Z',
    to: NOW,
  });
});

it('ends the full period at the detach', () => {
  const detachedAt = '2027-01-08T10:00:00.000Z';

  expect(getFullLogPeriod(buildAttachment({ detachedAt }), NOW).to).toBe(
    detachedAt,
  );
});

it('gives an attachment dated in the future an empty period', () => {
  expect(
    getFullLogPeriod(
      buildAttachment({ attachedAt: '2030-01-01T00:00:00.000Z' }),
      NOW,
    ),
  ).toMatchObject({ from: NOW, to: NOW });
});

it('covers 7 days with 8 UTC days', () => {
  expect(listLogDayStarts(OLD_ATTACHMENT, NOW)).toHaveLength(8);
});

it('drops the log a day after the detach', () => {
  expect(
    getLoggedAttachments(
      [{ ...OLD_ATTACHMENT, detachedAt: '2027-01-07T12:00:00.000Z' }],
      NOW,
    ),
  ).toEqual([]);
});

it("starts the loading period at the latest route's first loading stop", () => {
  const buildLoad = time => ({
    kind: 'load',
    arrivedAt: `2027-01-${time}:00:00.000Z`,
  });
  const routes = [
    buildRoute({ stops: [buildLoad('08T05'), buildLoad('08T07')] }),
    buildRoute({ stops: [buildLoad('06T09')] }),
  ];

  expect(
    findLoadingPeriod(routes, getFullLogPeriod(OLD_ATTACHMENT, NOW)).from,
  ).toBe('2027-01-08T05:00:00.000Z');
});
