import { alerts } from './alerts';
import { auth } from './auth';
import { camera } from './camera';
import { common } from './common';
import { errors } from './errors';
import { files } from './files';
import { formats } from './formats';
import { fuel } from './fuel';
import { home } from './home';
import { messages } from './messages';
import { navigationApps } from './navigationApps';
import { numberErrors } from './numberErrors';
import { outbox } from './outbox';
import { routes } from './routes';
import { settings } from './settings';
import { stops } from './stops';

export const en = {
  alerts,
  auth,
  camera,
  common,
  errors,
  files,
  formats,
  fuel,
  home,
  messages,
  navigationApps,
  numberErrors,
  outbox,
  routes,
  settings,
  stops,
};
