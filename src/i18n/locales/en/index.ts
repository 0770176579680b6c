import { alerts } from './alerts';
import { auth } from './auth';
import { common } from './common';
import { errors } from './errors';
import { formats } from './formats';
import { home } from './home';
import { navigationApps } from './navigationApps';
import { numberErrors } from './numberErrors';
import { outbox } from './outbox';
import { routes } from './routes';
import { settings } from './settings';
import { stops } from './stops';

export const en = {
  alerts,
  auth,
  common,
  errors,
  formats,
  home,
  navigationApps,
  numberErrors,
  outbox,
  routes,
  settings,
  stops,
};
