import moment from 'moment';
import 'moment/locale/cs';
import 'moment/locale/de';
import 'moment/locale/pl';

// Each import above also makes its locale the global one. `Formatter` sets the
// locale per instance, so the global one goes back to moment's default.
moment.locale('en');
