import {
  addMinutes,
  buildStateEntry,
  buildTachoActivities,
  buildTaps,
} from '../../../test/builders/workingTime';
import { calculateDriverStatus } from './driverStatus';
import { getDrivingWarningState, getLimitLevel } from './warnings';

const NOW = '2027-01-08T14:00:00.000Z';

function calculateStatus({
  taps = [],
  tacho = [],
  records = [],
  crewSince = null,
  now = NOW,
}) {
  return calculateDriverStatus({
    entries: [...buildTaps(now, taps), ...records],
    tachoActivities: buildTachoActivities(now, tacho),
    now,
    crewSince,
  });
}

function getTimeMs(offsetMin) {
  return Date.parse(addMinutes(NOW, offsetMin));
}

describe('merging the sources', () => {
  const manualRest = buildStateEntry({
    state: 'rest',
    manual: true,
    start: addMinutes(NOW, -60),
    end: NOW,
  });

  it('works from taps alone', () => {
    const taps = [
      ['driving', 150],
      ['availability', 50],
      ['driving', 105],
    ];
    expect(calculateStatus({ taps }).limits.timeUntilBreakMin).toBe(15);
  });

  it('prefers the tachograph to a manual record', () => {
    const { limits } = calculateStatus({
      tacho: [['driving', 120]],
      records: [manualRest],
    });
    expect(limits.dailyDrivingMin).toBe(120);
  });

  it('continues tachograph driving over an earlier Rest tap', () => {
    const { limits } = calculateStatus({
      taps: [['rest', 300]],
      tacho: [
        ['driving', 100],
        ['gap', 60],
      ],
    });
    expect(limits.continuousDrivingMin).toBe(160);
  });

  it('continues tapped driving over stale tachograph rest', () => {
    const { limits } = calculateStatus({
      taps: [['driving', 170]],
      tacho: [
        ['driving', 100],
        ['rest', 10],
        ['gap', 60],
      ],
    });
    expect(limits.continuousDrivingMin).toBe(160);
  });

  it('grants no break from stale tachograph rest alone', () => {
    const { limits } = calculateStatus({
      tacho: [
        ['driving', 100],
        ['rest', 10],
        ['gap', 60],
      ],
    });
    expect(limits.continuousDrivingMin).toBe(100);
  });

  it('applies a tap that follows the tachograph data', () => {
    const { limits } = calculateStatus({
      taps: [['rest', 50]],
      tacho: [
        ['driving', 100],
        ['gap', 60],
      ],
    });
    expect(limits).toMatchObject({
      continuousDrivingMin: 0,
      dailyDrivingMin: 110,
    });
  });

  it('lets a manual record correct extrapolated driving', () => {
    const { limits } = calculateStatus({
      tacho: [
        ['driving', 100],
        ['gap', 60],
      ],
      records: [manualRest],
    });
    expect(limits.dailyDrivingMin).toBe(100);
  });
});

describe('multi-manning', () => {
  it.each([
    [60, true],
    [61, false],
  ])(
    'for a co-driver who joined %i min into the daily period is %s',
    (delayMin, expected) => {
      const taps = [
        ['rest', 660],
        ['driving', 200],
      ];
      const { rules } = calculateStatus({
        taps,
        crewSince: addMinutes(NOW, delayMin - 200),
      });
      expect(rules.multiManning).toBe(expected);
    },
  );
});

describe('getDrivingWarningState', () => {
  function getBreakWarning(taps, announcedAtMs) {
    return getDrivingWarningState(
      'break',
      calculateStatus({ taps }),
      announcedAtMs,
    );
  }

  it.each([
    ['break', 255],
    ['daily', 540],
    ['weekly', 3360],
  ])('makes the %s warning due after %i min of driving', (kind, drivingMin) => {
    const status = calculateStatus({ taps: [['driving', drivingMin]] });
    expect(getDrivingWarningState(kind, status, undefined).status).toBe('due');
  });

  it('predicts the crossing while driving', () => {
    expect(getBreakWarning([['driving', 200]])).toEqual({
      status: 'upcoming',
      dueAtMs: getTimeMs(55),
    });
  });

  it('predicts nothing during other work', () => {
    expect(
      getBreakWarning([
        ['driving', 200],
        ['other_work', 5],
      ]).status,
    ).toBe('idle');
  });

  it('predicts no weekly crossing beyond Monday 00:00', () => {
    const status = calculateStatus({
      taps: [['driving', 3240]],
      now: '2027-01-10T23:00:00.000Z',
    });
    expect(getDrivingWarningState('weekly', status, undefined).status).toBe(
      'idle',
    );
  });

  it('waits while the driver rests', () => {
    expect(
      getBreakWarning([
        ['driving', 260],
        ['rest', 5],
      ]).status,
    ).toBe('idle');
  });

  it('stays announced after a small correction', () => {
    expect(getBreakWarning([['driving', 252]], getTimeMs(-1)).status).toBe(
      'announced',
    );
  });

  it('is upcoming again after a large correction', () => {
    expect(getBreakWarning([['driving', 130]], getTimeMs(-1)).status).toBe(
      'upcoming',
    );
  });

  it('is due again after a break', () => {
    const taps = [
      ['driving', 260],
      ['rest', 45],
      ['driving', 255],
    ];
    expect(getBreakWarning(taps, getTimeMs(-305)).status).toBe('due');
  });
});

it.each([
  ['break', 31, 'normal'],
  ['break', 30, 'near'],
  ['weekly', 120, 'near'],
  ['daily', 0, 'reached'],
])(
  'rates the %s limit with %i min left as %s',
  (kind, remainingMin, expected) => {
    expect(getLimitLevel(kind, remainingMin)).toBe(expected);
  },
);
