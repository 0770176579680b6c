import type { ScreenVisits } from './Tour';

export const VEHICLE_VISITS: ScreenVisits = {
  async Fuel(tour) {
    await tour.pressByKey('fuel.title');
    await tour.inspectView('fuel-directive');
    await tour.pressByKey('fuel.log.tab', 'tab');
    await tour.inspectView('fuel-log');
  },

  async UpcomingDirective(tour) {
    await tour.pressByKey('fuel.title');
    await tour.pressByKey('fuel.directive.upcoming.title');
    await tour.inspectView('fuel-upcoming');
  },

  async RefuelForm(tour) {
    await tour.pressByKey('fuel.title');
    await tour.pressByKey('fuel.add');
    await tour.inspectSheet('fuel.form.chooseStation', 'refuel-stations');
    await tour.fillByKey('fuel.form.station', 'Rasthof Jura');
    await tour.fillByKey('fuel.form.odometer', '412960');
    await tour.fillByKey('fuel.form.litres', '1,200');
    await tour.fillByKey('fuel.form.price', '1,689');
    await tour.pressByKey('fuel.form.save');
    await tour.inspectView('refuel-form');
    await tour.fillByKey('fuel.form.litres', '420,5');
    await tour.pressByKey('fuel.form.save');
    await tour.inspectView('refuel-warning');
    await tour.pressByKey('fuel.warnings.confirm');
    await tour.phone.getText(tour.t('fuel.form.saved')).waitFor();
  },

  async FuelRecord(tour) {
    await tour.pressByKey('fuel.title');
    await tour.pressByKey('fuel.log.tab', 'tab');
    await tour.pressFirstMatch(/^Rasthof Jura/);
    await tour.inspectView('refuel-record');
    await tour.pressByKey('fuel.correct');
    await tour.inspectView('refuel-correction');
  },

  async Units(tour) {
    await tour.pressByKey('units.title');
    await tour.inspectView('units');
    await tour.inspectSheet('units.detach.action', 'units-detach');
  },

  async Temperatures(tour) {
    await tour.pressByKey('units.title');
    await tour.pressByKey('temperatures.title');
    await tour.inspectView('temperatures');
    await tour.inspectSheet('temperatures.add.action', 'temperatures-add');
  },

  async Printer(tour) {
    await tour.pressByKey('settings.title');
    await tour.pressByKey('printer.title');
    await tour.inspectView('printer-search');
    await tour.phone.pressControl('RPP-02N');
    await tour.phone.getControl(tour.t('printer.done')).waitFor();
    await tour.inspectView('printer');
    await tour.inspectSheet('printer.forget.action', 'printer-forget');
  },

  async Print(tour) {
    await tour.pressByKey('printing.title');
    await tour.inspectView('print-handover');
    await tour.pressByKey('printing.templates.temperatureLog', 'tab');
    await tour.inspectView('print-temperature-log');
    await tour.phone.setSwitch('bluetoothOff', true);
    await tour.phone.getText(tour.t('printer.bluetoothProblems.off')).waitFor();
    await tour.inspectView('print-bluetooth-off');
  },
};
