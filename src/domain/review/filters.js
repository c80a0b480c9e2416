import { isArrestEvent } from '../cpr/episodes';
import { getTimeline } from '../events';

const PREDICATES = {
  all: () => true,
  undocumented: (event) => !event.documented,
  meds: (event) => event.category === 'medication',
  cpr: (event, record) =>
    event.category === 'cpr' || (event.category === 'medication' && isArrestEvent(record, event)),
};

export const FILTER_NAMES = Object.keys(PREDICATES);

/** Returns, in time order, the events that match filterName or whose id is in retainedIds. */
export function filterTimeline(record, filterName, retainedIds = []) {
  const isMatch = PREDICATES[filterName];
  return getTimeline(record.events).filter(
    (event) => isMatch(event, record) || retainedIds.includes(event.id),
  );
}
