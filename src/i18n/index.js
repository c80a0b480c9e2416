import activeCall from './activeCall';
import common from './common';
import cpr from './cpr';
import disclaimer from './disclaimer';
import eventEntry from './eventEntry';
import history from './history';
import home from './home';
import layouts from './layouts';
import medications from './medications';
import recovery from './recovery';
import review from './review';
import settings from './settings';
import watch from './watch';

export const MESSAGES = {
  activeCall,
  common,
  cpr,
  disclaimer,
  eventEntry,
  history,
  home,
  layouts,
  medications,
  recovery,
  review,
  settings,
  watch,
};

const ERROR_FORMATTERS = Object.assign({}, ...Object.values(MESSAGES).map(({ errors }) => errors));

/** Returns the user-visible text of a Result's `error`. Errors that name a time need timeFormat. */
export function formatError(error, timeFormat) {
  return ERROR_FORMATTERS[error.code](error, timeFormat);
}
