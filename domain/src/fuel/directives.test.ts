import {
  ALLOWED_STATION,
  buildFuelDirective,
  buildFuelRecord,
  FORBIDDEN_STATION,
  getPositionNorthOf,
} from '../../../test/builders/fuel';
import {
  findDirectiveOnDay,
  findDirectiveViolation,
  findExceededLimit,
  findUpcomingDirective,
  getStationVisit,
  isOutsideDirective,
} from './directives';

function buildVisit({
  items = [ALLOWED_STATION, FORBIDDEN_STATION],
  ...fields
} = {}) {
  return {
    directive: buildFuelDirective({ items }),
    stationName: ALLOWED_STATION.stationName,
    position: null,
    ...fields,
  };
}

describe('isOutsideDirective', () => {
  it('flags nothing without a directive', () => {
    expect(
      isOutsideDirective(buildVisit({ directive: null, stationName: 'Any' })),
    ).toBe(false);
  });

  it.each([
    ['Autohof Oberpfalz', ' AUTOHOF-oberpfalz. '],
    ['ČS Plzeň', 'cs plzen'],
    ['Orlen Łódź', 'orlen lodz'],
    ['Tankstelle Hauptstraße', 'TANKSTELLE HAUPTSTRASSE'],
    ['Circle K Rødby', 'CircleK Rodby'],
    ['Kapıkule İstasyonu', 'kapikule istasyonu'],
    ['Лукойл Русе', 'лукойл русе'],
  ])('matches the listed %j with the typed %j', (listedName, stationName) => {
    const items = [{ ...ALLOWED_STATION, stationName: listedName }];

    expect(isOutsideDirective(buildVisit({ items, stationName }))).toBe(false);
  });

  it.each([
    ['Autohof Oberpfalz', 'Autohof'],
    ['Autohof Oberpfalz', 'Autohof Oberpfalz Nord'],
    ['Shell A6', 'Shell A7'],
    ['Лукойл Русе', 'Петрол Видин'],
    ['***', '?'],
  ])(
    'does not match the listed %j with the typed %j',
    (listedName, stationName) => {
      const items = [{ ...ALLOWED_STATION, stationName: listedName }];

      expect(isOutsideDirective(buildVisit({ items, stationName }))).toBe(true);
    },
  );

  it.each([
    [499, true],
    [501, false],
  ])(
    'at %i m from a forbidden station, with an allowed name, is %s',
    (metres, expected) => {
      const position = getPositionNorthOf(FORBIDDEN_STATION, metres);

      expect(isOutsideDirective(buildVisit({ position }))).toBe(expected);
    },
  );

  it('allows a name that is also forbidden at another location', () => {
    const items = [
      { ...FORBIDDEN_STATION, stationName: ALLOWED_STATION.stationName },
      ALLOWED_STATION,
    ];

    expect(isOutsideDirective(buildVisit({ items }))).toBe(false);
  });
});

describe('findDirectiveViolation', () => {
  it.each([
    ['forbiddenStation', { stationName: 'rasthof jura' }, 'Rasthof Jura'],
    ['nearForbiddenStation', { position: FORBIDDEN_STATION }, 'Rasthof Jura'],
    ['unlistedStation', { stationName: 'Esso Amberg' }, 'Esso Amberg'],
  ])('reports %s with the station concerned', (reason, fields, stationName) => {
    expect(findDirectiveViolation(buildVisit(fields))).toEqual({
      reason,
      stationName,
    });
  });
});

describe('findExceededLimit', () => {
  const chainItems = [
    ALLOWED_STATION,
    { ...ALLOWED_STATION, lat: 52, maxLitres: null },
  ];

  it.each([
    ['500', null],
    ['500.01', 500],
  ])('for %s litres at a limit of 500 returns %s', (litres, expected) => {
    expect(findExceededLimit(buildVisit(), litres)).toBe(expected);
  });

  it('uses the nearest of several stations with one name', () => {
    expect(
      findExceededLimit(
        buildVisit({ items: chainItems, position: ALLOWED_STATION }),
        '600',
      ),
    ).toBe(500);
  });

  it('uses the highest limit of a name when the position is unknown', () => {
    expect(
      findExceededLimit(buildVisit({ items: chainItems }), '600'),
    ).toBeNull();
  });
});

describe('validity', () => {
  it.each([
    ['before the first day', '2027-01-03T22:59:59.000Z', false],
    ['at the start of the first day', '2027-01-03T23:00:00.000Z', true],
    ['at the end of the last day', '2027-01-17T22:59:59.000Z', true],
    ['after the last day', '2027-01-17T23:00:00.000Z', false],
  ])("is decided in the company's time zone %s", (_name, at, isValid) => {
    const visit = getStationVisit(
      buildFuelRecord({ at }),
      [buildFuelDirective()],
      'Europe/Prague',
    );

    expect(visit.directive !== null).toBe(isValid);
  });

  it('applies the newest of two valid directives', () => {
    const newest = buildFuelDirective({
      createdAt: '2027-01-06T12:00:00.000Z',
    });

    expect(
      findDirectiveOnDay([newest, buildFuelDirective()], '2027-01-08'),
    ).toBe(newest);
  });

  it('finds the upcoming directive that starts first', () => {
    const first = buildFuelDirective();
    const second = buildFuelDirective({
      validFrom: '2027-02-01',
      validTo: '2027-02-28',
    });

    expect(findUpcomingDirective([second, first], '2027-01-01')).toBe(first);
  });

  it('omits an upcoming directive that a newer one overrides', () => {
    const newer = buildFuelDirective({
      validFrom: '2027-01-01',
      createdAt: '2027-01-03T13:00:00.000Z',
    });

    expect(
      findUpcomingDirective([buildFuelDirective(), newer], '2027-01-03'),
    ).toBeNull();
  });
});
