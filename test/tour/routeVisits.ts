import type { ScreenVisits, Tour } from './Tour';

async function openAssignedRoute(tour: Tour) {
  await tour.pressByKey('routes.title');
  await tour.pressFirstMatch(/^Stuttgart – Lyon/);
}

async function openStop(tour: Tour) {
  await tour.pressByKey('routes.openActive');
  await tour.pressByKey('stops.next');
}

export const ROUTE_VISITS: ScreenVisits = {
  async Routes(tour) {
    await tour.pressByKey('routes.title');
    await tour.inspectView('routes');
  },

  async RouteDetail(tour) {
    await openAssignedRoute(tour);
    await tour.inspectView('route');
  },

  async Pdf(tour) {
    await openAssignedRoute(tour);
    await tour.pressFirstMatch(/^CMR/);
    await tour.phone.getControl(/^CMR/, 'heading').waitFor();
    await tour.inspectView('route-pdf');
  },

  async StopDetail(tour) {
    await openStop(tour);
    await tour.inspectView('stop');
  },

  async Signature(tour) {
    await openStop(tour);
    await tour.pressByKey('signatures.title');
    await tour.pressByKey('signatures.save');
    await tour.inspectView('signature');
  },

  async Scan(tour) {
    await tour.pressByKey('scans.shortTitle');
    await tour.inspectView('scan');
    await tour.inspectSheet('scans.typeCode', 'scan-typed');
    await tour.pressByKey('common.back');
    await tour.phone.setSwitch('cameraBlocked', true);
    await tour.pressByKey('scans.shortTitle');
    await tour.inspectView('scan-blocked');
    await tour.phone.setSwitch('cameraBlocked', false);
  },

  async Documents(tour) {
    await tour.pressByKey('documents.title');
    await tour.inspectView('documents');
  },

  async Document(tour) {
    await tour.pressByKey('documents.title');
    await tour.pressByKey('documents.types.delivery_note');
    await tour.inspectView('document');
  },

  async CaptureDocument(tour) {
    await tour.pressByKey('documents.title');
    await tour.pressByKey('documents.capture');
    await tour.inspectView('document-capture');
    await tour.pressByKey('camera.takePhoto');
    await tour.phone.getControl(tour.t('documents.send')).waitFor();
    await tour.inspectView('document-review');
  },

  async ActiveRoute(tour) {
    await tour.pressByKey('routes.openActive');
    await tour.inspectView('active-route');
    await tour.inspectSheet('stops.skip.longAction', 'active-route-skip');
    await tour.pressFirstMatch(/^Depot Neckar/);
    await tour.inspectView('active-route-move');
    await tour.pressByKey('common.goBack');
    await tour.pressByKey('stops.arrived');
    await tour.inspectView('active-route-arrived');
    await tour.inspectSheet('stops.done', 'active-route-finish');
  },
};
