import { isArrestEvent, isLoggedDuringArrest } from '../cpr/episodes';
import { isArrestOngoing } from '../cpr/session';
import { getTimeline } from '../events';
import { isDoseEvent, isRateKind } from './drafts';

/** Returns the dose that Repeat copies for drugId now, or null. */
export function findRepeatableDose(record, drugId) {
  return findPrefillSources(record, drugId, isArrestOngoing(record.cprSession)).doseEvent;
}

/**
 * Returns the last dose and the last rate of drugId in record, each an event or null.
 *
 * Arrest and push doses differ up to 100-fold, so doseEvent is an arrest dose exactly when isArrest
 * is true. A dose with isPriorToCare is skipped, because it may be the total of several.
 */
export function findPrefillSources(record, drugId, isArrest) {
  const drugEvents = getTimeline(record.events).filter((event) => event.drugId === drugId);
  const doseEvent = drugEvents.findLast(
    (event) =>
      isDoseEvent(event) &&
      event.amount !== null &&
      !event.isPriorToCare &&
      matchesArrestState(record, event, isArrest),
  );
  const rateEvent = drugEvents.findLast((event) => isRateKind(event.kind));
  return { doseEvent: doseEvent ?? null, rateEvent: rateEvent ?? null };
}

/**
 * Returns the newest sources of drugId in `records`, which are ordered newest first. Their route is
 * null, because it depends on the patient's access.
 */
export function findEarlierCallSources(records, drugId, isArrest) {
  const sources = records.map((record) => findPrefillSources(record, drugId, isArrest));

  function findNewestSource(sourceName) {
    const event = sources.find((source) => source[sourceName])?.[sourceName];
    return event ? { ...event, route: null } : null;
  }

  return { doseEvent: findNewestSource('doseEvent'), rateEvent: findNewestSource('rateEvent') };
}

/**
 * A backdated start, ROSC or dose can move a push dose into an arrest, or the reverse. Such a dose
 * matches neither value of isArrest. One with isAddedLater is classified by its time alone.
 */
function matchesArrestState(record, dose, isArrest) {
  if (isArrestEvent(record, dose) !== isArrest) return false;
  return dose.isAddedLater || isLoggedDuringArrest(record, dose) === isArrest;
}
