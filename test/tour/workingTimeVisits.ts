import type { ScreenVisits } from './Tour';

export const WORKING_TIME_VISITS: ScreenVisits = {
  async WorkingState(tour) {
    await tour.pressByKey('workingState.title');
    await tour.inspectView('working-state');
  },

  async ActivityRecord(tour) {
    await tour.pressByKey('workingState.title');
    await tour.pressByKey('workingState.record.add');
    await tour.inspectView('working-state-record');
  },

  async Tachograph(tour) {
    await tour.pressByKey('tachograph.title');
    await tour.inspectView('tachograph');
  },

  async TripSheets(tour) {
    await tour.pressByKey('tripSheets.title');
    await tour.inspectView('trip-sheets');
  },

  async TripSheet(tour) {
    await tour.pressByKey('tripSheets.title');
    await tour.pressByKey('formats.today');
    await tour.inspectView('trip-sheet');
  },
};
