import fc from 'fast-check';
import { buildStateEntry, buildTaps } from '../../../test/builders/workingTime';
import {
  applyRecordToTripSheets,
  applyStateEntry,
  applyTripSheetUpdate,
} from './reducers';
import { createEmptyTripSheet } from './tripSheets';

const NOW = '2027-01-08T12:00:00.000Z';

describe('applyStateEntry', () => {
  const log = buildTaps(NOW, [
    ['other_work', 15],
    ['driving', 90],
    ['rest', 45],
    ['driving', 30],
  ]);

  it('builds the same log from taps in any order, with replays', () => {
    const taps = [...log, ...log].map(entry => ({ ...entry, end: null }));
    fc.assert(
      fc.property(
        fc.shuffledSubarray(taps, { minLength: taps.length }),
        shuffledTaps => {
          expect(shuffledTaps.reduce(applyStateEntry, [])).toEqual(log);
        },
      ),
      { seed: 561 },
    );
  });

  it('leaves the later of two simultaneous taps open', () => {
    const taps = ['driving', 'rest'].map(state =>
      buildStateEntry({ state, start: NOW }),
    );
    expect(taps.reduce(applyStateEntry, [])).toMatchObject([
      { end: NOW },
      { state: 'rest', end: null },
    ]);
  });

  it('keeps the taps under a manual record', () => {
    const record = buildStateEntry({
      manual: true,
      start: '2027-01-08T11:45:00.000Z',
      end: NOW,
    });
    expect(applyStateEntry(log, record)).toEqual([...log, record]);
  });
});

describe('trip sheet reducers', () => {
  const record = {
    start: '2027-01-07T20:00:00.000Z',
    end: '2027-01-07T23:00:00.000Z',
  };

  function buildSheet(day, status) {
    return { ...createEmptyTripSheet(day), status };
  }

  it('ignores an update of an accepted sheet', () => {
    const sheets = [buildSheet('2027-01-07', 'accepted')];
    expect(
      applyTripSheetUpdate(sheets, '2027-01-07', {
        odoStart: 1,
        odoEnd: 2,
        status: 'sent',
      }),
    ).toBe(sheets);
  });

  it('returns only the days that a manual record touches to draft', () => {
    const sheets = [
      buildSheet('2027-01-07', 'sent'),
      buildSheet('2027-01-08', 'sent'),
    ];
    expect(
      applyRecordToTripSheets(sheets, record, 'Europe/Prague'),
    ).toMatchObject([{ status: 'draft' }, { status: 'sent' }]);
  });

  it('flags an accepted day that a manual record touches', () => {
    const sheets = [buildSheet('2027-01-07', 'accepted')];
    expect(
      applyRecordToTripSheets(sheets, record, 'Europe/Prague'),
    ).toMatchObject([{ status: 'accepted', changedAfterAcceptance: true }]);
  });
});
