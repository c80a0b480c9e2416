import { getArrestEpisodes } from '../cpr/episodes';
import { getTimeline, isEnteredEvent } from '../events';
import { isDoseEvent } from '../medications/drafts';
import { isEpinephrineDose } from '../medications/epinephrine';
import { getHighestRates, getInfusionCourses } from '../medications/infusions';
import { getDoseTotals } from '../medications/totals';

/**
 * Returns the hand-over facts of `record`. Every entered event counts toward an infusion, a dose
 * total or an arrest, or else is in one of eventGroups, so the summary omits none.
 */
export function summarizeCall(record, { nowMs, epinephrineDrugId }) {
  const infusions = getInfusionCourses(record.events).map((course) => ({
    ...course,
    highestRates: getHighestRates(course),
  }));
  const arrests = getArrestEpisodes(record, nowMs).map((episode) => ({
    ...episode,
    firstEpinephrineDose:
      episode.events.find((event) => isEpinephrineDose(event, record.call, epinephrineDrugId)) ??
      null,
  }));

  const summarizedEvents = new Set([
    ...infusions.flatMap((course) => [...course.rateEvents, course.stopEvent]),
    ...arrests.flatMap((arrest) => arrest.events.filter((event) => event.type === 'cpr')),
  ]);
  const remainingEvents = getTimeline(record.events).filter(
    (event) => isEnteredEvent(event) && !isDoseEvent(event) && !summarizedEvents.has(event),
  );

  return {
    infusions,
    doseTotals: getDoseTotals(record.events),
    arrests,
    eventGroups: groupEvents(remainingEvents),
  };
}

/** Groups events of equal type, label, category and isPriorToCare, ordered by their first event. */
function groupEvents(events) {
  const groups = new Map();
  for (const event of events) {
    const { type, label, category, isPriorToCare } = event;
    const key = [type, category, isPriorToCare, label].join();
    if (!groups.has(key)) groups.set(key, { type, label, category, isPriorToCare, events: [] });
    groups.get(key).events.push(event);
  }
  return [...groups.values()];
}
