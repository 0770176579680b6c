import { about } from './about';
import { advice } from './advice';
import { alerts } from './alerts';
import { auth } from './auth';
import { camera } from './camera';
import { common } from './common';
import { crew } from './crew';
import { documents } from './documents';
import { errors } from './errors';
import { files } from './files';
import { formats } from './formats';
import { fuel } from './fuel';
import { home } from './home';
import { messages } from './messages';
import { navigationApps } from './navigationApps';
import { numberErrors } from './numberErrors';
import { outbox } from './outbox';
import { paper } from './paper';
import { printer } from './printer';
import { printing } from './printing';
import { proof } from './proof';
import { routes } from './routes';
import { scans } from './scans';
import { settings } from './settings';
import { signatures } from './signatures';
import { stops } from './stops';
import { tachograph } from './tachograph';
import { temperatures } from './temperatures';
import { tripSheets } from './tripSheets';
import { units } from './units';
import { workingState } from './workingState';

export const en = {
  about,
  advice,
  alerts,
  auth,
  camera,
  common,
  crew,
  documents,
  errors,
  files,
  formats,
  fuel,
  home,
  messages,
  navigationApps,
  numberErrors,
  outbox,
  paper,
  printer,
  printing,
  proof,
  routes,
  scans,
  settings,
  signatures,
  stops,
  tachograph,
  temperatures,
  tripSheets,
  units,
  workingState,
};
