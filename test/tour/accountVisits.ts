import { TEST_CO_DRIVER, TEST_PASSWORD } from '../../dev/testLogins';
import type { ScreenVisits } from './Tour';

export const ACCOUNT_VISITS: ScreenVisits = {
  async Home(tour) {
    await tour.inspectView('home');
    await tour.inspectSheet('navigationApps.navigate', 'home-navigation-app');
  },

  async Messages(tour) {
    await tour.pressByKey('messages.title');
    await tour.pressByKey('messages.days.open');
    await tour.inspectView('messages');
  },

  async CoDriverSignIn(tour) {
    await tour.pressByKey('crew.change.title');
    await tour.inspectView('co-driver-sign-in');
    await tour.fillByKey('auth.username', TEST_CO_DRIVER.username);
    await tour.fillByKey('auth.password', TEST_PASSWORD);
    await tour.pressByKey('auth.signIn');
    await tour.phone.getControl(tour.t('settings.title')).waitFor();
    await tour.inspectSheet('crew.change.title', 'crew-change');
  },

  async Settings(tour) {
    await tour.pressByKey('settings.title');
    await tour.inspectView('settings');
    await tour.inspectSheet('crew.remove.action', 'settings-co-driver');
    await tour.inspectSheet('settings.language.title', 'settings-language');
  },

  async About(tour) {
    await tour.pressByKey('settings.title');
    await tour.pressByKey('about.rowTitle');
    await tour.inspectView('about');
  },

  async License(tour) {
    await tour.pressByKey('settings.title');
    await tour.pressByKey('about.rowTitle');
    await tour.pressFirstMatch(/^Inter/);
    await tour.inspectView('about-license');
  },

  async Outbox(tour) {
    await tour.phone.setSwitch('airplaneMode', true);
    await tour.pressByKey('stops.arrived');
    await tour.pressByKey('common.noConnection');
    await tour.inspectView('outbox');
  },

  async SignIn(tour) {
    await tour.pressByKey('settings.title');
    await tour.pressByKey('auth.signOut.action');
    await tour.inspectView('sign-out');
    await tour.pressByKey('auth.signOut.confirm');
    await tour.pressByKey('auth.signIn');
    await tour.inspectView('sign-in');
  },
};
