import { getTimeline } from '../events';
import { memoizeByReference } from '../memoize';
import { isInfusionEvent } from './drafts';

/**
 * Replays the infusion events in time order. A course runs from a start to the next stop of the
 * same drug. A titration whose start was deleted opens a course too.
 */
const replayInfusions = memoizeByReference((events) => {
  const courses = [];
  const runningCourses = new Map();
  const previousRateEvents = new Map();
  const infusionEvents = getTimeline(events).filter(isInfusionEvent);

  for (const event of infusionEvents) {
    const course = runningCourses.get(event.drugId);
    if (course) {
      previousRateEvents.set(event.id, course.lastRateEvent);
      extendCourse(course, event);
      if (course.stopEvent) runningCourses.delete(event.drugId);
    } else if (event.kind !== 'infusionStop') {
      const newCourse = createCourse(event);
      courses.push(newCourse);
      runningCourses.set(event.drugId, newCourse);
    }
  }
  return {
    courses,
    runningCourses: [...runningCourses.values()],
    previousRateEvents,
    infusionEvents,
  };
});

/** Returns every infusion course of the call, ordered by its first event. */
export function getInfusionCourses(events) {
  return replayInfusions(events).courses;
}

/** Returns the courses that have no stop, ordered by their first event. */
export function getRunningInfusions(events) {
  return replayInfusions(events).runningCourses;
}

/** Returns the last course of each drug that is no longer running. */
export function getStoppedInfusions(events) {
  const lastCourses = new Map(getInfusionCourses(events).map((course) => [course.drugId, course]));
  return [...lastCourses.values()].filter((course) => course.stopEvent);
}

/** Returns the start or titration that was in effect just before event, or null. */
export function getPreviousRateEvent(events, event) {
  return replayInfusions(events).previousRateEvents.get(event.id) ?? null;
}

/** Returns the course of drugId as it was at timeMs, or null if none was running then. */
export function findInfusionAt(events, drugId, timeMs) {
  const earlierEvents = events.filter(
    (event) => event.drugId === drugId && Date.parse(event.occurredAt) <= timeMs,
  );
  return getRunningInfusions(earlierEvents)[0] ?? null;
}

/** Returns the highest rate of course for each rate unit, because units are never converted. */
export function getHighestRates(course) {
  const highestRates = new Map();
  for (const { rate, rateUnit } of course.rateEvents) {
    highestRates.set(rateUnit, Math.max(rate, highestRates.get(rateUnit) ?? 0));
  }
  return [...highestRates].map(([rateUnit, rate]) => ({ rate, rateUnit }));
}

/**
 * Returns an error if the change from previousEvents to nextEvents puts a titration or stop
 * outside its infusion, or a start inside a running one; otherwise null. Events that a deletion
 * had already left out of order do not block the change.
 */
export function findInfusionOrderError(previousEvents, nextEvents) {
  const orphan = findNewOrphan(previousEvents, nextEvents);
  if (orphan) return createOrderError('infusionNotRunning', orphan);

  const duplicateStart = findNewDuplicateStart(previousEvents, nextEvents);
  return duplicateStart ? createOrderError('infusionAlreadyRunning', duplicateStart) : null;
}

function createCourse(event) {
  return {
    drugId: event.drugId,
    drugName: event.label,
    rateEvents: [event],
    firstRateEvent: event,
    lastRateEvent: event,
    stopEvent: null,
  };
}

function extendCourse(course, event) {
  course.drugName = event.label;
  if (event.kind === 'infusionStop') {
    course.stopEvent = event;
  } else {
    course.rateEvents.push(event);
    course.lastRateEvent = event;
  }
}

/** An orphan is a titration or stop with no running infusion before it. */
function getOrphans(events) {
  return replayInfusions(events).infusionEvents.filter(
    (event) => event.kind !== 'infusionStart' && !getPreviousRateEvent(events, event),
  );
}

// Counts are compared so that the titrations of a course without a start can still be reordered.
function findNewOrphan(previousEvents, nextEvents) {
  const previousOrphans = getOrphans(previousEvents);
  const nextOrphans = getOrphans(nextEvents);
  return nextOrphans.find(
    ({ id, drugId }) =>
      !previousOrphans.some((orphan) => orphan.id === id) &&
      countDrugEvents(nextOrphans, drugId) > countDrugEvents(previousOrphans, drugId),
  );
}

// Only the changed event counts: a missed earlier course is added start first, then stop.
function findNewDuplicateStart(previousEvents, nextEvents) {
  return replayInfusions(nextEvents).infusionEvents.find((event) => {
    if (!isDuplicateStart(nextEvents, event)) return false;
    const previousEvent = previousEvents.find(({ id }) => id === event.id);
    if (!previousEvent) return true;
    return previousEvent !== event && !isDuplicateStart(previousEvents, previousEvent);
  });
}

function isDuplicateStart(events, event) {
  return event.kind === 'infusionStart' && getPreviousRateEvent(events, event) !== null;
}

function countDrugEvents(events, drugId) {
  return events.filter((event) => event.drugId === drugId).length;
}

function createOrderError(code, event) {
  return { code, drugName: event.label, kind: event.kind };
}
