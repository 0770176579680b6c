import { calculateDrivingLimits, HOUR_MS, toIsoString } from '@kilopost/domain';
import { buildSampleShifts } from './sampleShifts';

const SEED_TIMES = Array.from({ length: 14 }, (_, index) =>
  toIsoString(Date.UTC(2027, 0, 4) + index * 13 * HOUR_MS),
);

it.each(SEED_TIMES)(
  'stays within the driving limits when seeded at %s',
  seedTime => {
    const activities = buildSampleShifts(Date.parse(seedTime)).map(
      ({ driver, startMs }) => ({
        activity: driver,
        start: toIsoString(startMs),
        end: null,
      }),
    );
    const remainingMinutes = activities.flatMap(({ start }) => {
      const limits = calculateDrivingLimits({
        activities,
        now: start,
        multiManning: false,
      });
      return [
        limits.timeUntilBreakMin,
        limits.dailyRemainingMin,
        limits.weeklyRemainingMin,
      ];
    });
    expect(remainingMinutes).not.toContain(0);
  },
);
