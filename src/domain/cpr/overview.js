import { getTimeline } from '../events';
import { isEpinephrineDose } from '../medications/epinephrine';
import { isArrestEvent } from './episodes';

/** Returns the shock, rhythm and epinephrine figures of a call. */
export function getCprOverview(record, epinephrineDrugId) {
  const timeline = getTimeline(record.events);
  const shocks = timeline.filter((event) => event.action === 'shock');
  // Neither a push dose outside an arrest nor a dose with isPriorToCare, whose occurredAt is
  // usually the time of its entry, may read as the last arrest dose.
  const epinephrineDoses = timeline.filter(
    (event) =>
      isEpinephrineDose(event, record.call, epinephrineDrugId) &&
      !event.isPriorToCare &&
      isArrestEvent(record, event),
  );
  return {
    shockCount: shocks.length,
    lastShock: shocks.at(-1) ?? null,
    lastRhythm: timeline.findLast((event) => event.action === 'rhythm')?.rhythm ?? null,
    epinephrineCount: epinephrineDoses.length,
    lastEpinephrineAt: epinephrineDoses.at(-1)?.occurredAt ?? null,
  };
}
