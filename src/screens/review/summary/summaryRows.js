import { isPossibleDuplicate } from '../../../domain/duplicates';
import { isDoseEvent } from '../../../domain/medications/drafts';
import { formatDose, formatRate } from '../../../domain/medications/format';
import { MESSAGES } from '../../../i18n';
import { formatList, formatRepeatCount, joinDetails } from '../../../i18n/grammar';
import { describeEventValues } from '../reviewText';

const TEXT = MESSAGES.review.summary;

/** A larger group shows only its first and last time. The timeline has the others. */
const MAX_LISTED_TIMES = 8;

/** Only a running infusion has its rate as value, so a stopped one is not handed over as running. */
export function createInfusionRow(infusion, { isActive, formatMinute }) {
  const { drugName, rateEvents, firstRateEvent, lastRateEvent, highestRates, stopEvent } = infusion;
  const lastRate = formatRate(lastRateEvent);
  const rateDetails = [
    describeFirstRate(firstRateEvent, formatMinute(firstRateEvent.occurredAt)),
    rateEvents.length > 1 && TEXT.formatHighest(formatList(highestRates.map(formatRate))),
  ];
  if (stopEvent) {
    const stopDetail = TEXT.formatStopped(formatMinute(stopEvent.occurredAt), lastRate);
    return createRow(drugName, TEXT.stopped, [...rateDetails, stopDetail]);
  }
  const stateDetail = isActive ? TEXT.running : TEXT.runningAtCallEnd;
  return createRow(drugName, lastRate, [...rateDetails, stateDetail]);
}

/** Returns a row for each drug that has the subtotal subtotalName: 'given' or 'priorToCare'. */
export function createTotalRows(doseTotals, subtotalName, { callEvents, formatMinute }) {
  const duplicateDoses = callEvents.filter(
    (event) => isDoseEvent(event) && isPossibleDuplicate(callEvents, event),
  );

  return doseTotals
    .filter((total) => total[subtotalName])
    .map(({ drugName, [subtotalName]: subtotal }) => {
      const time = describeEventTime(subtotal.lastEvent, formatMinute);
      const repeatDetail = joinDetails(
        TEXT.formatDoseCount(subtotal.doseCount),
        TEXT.formatLast(time),
      );
      const detail = subtotal.doseCount > 1 ? repeatDetail : time;
      const { drugId, isPriorToCare, note } = subtotal.lastEvent;
      const hasDuplicate = duplicateDoses.some(
        (dose) => dose.drugId === drugId && dose.isPriorToCare === isPriorToCare,
      );
      return createRow(drugName, MESSAGES.medications.describeTotal(subtotal), [
        detail,
        // The note of a dose from before our care can hold the time at which it was given.
        isPriorToCare && note,
        hasDuplicate && TEXT.includesDuplicate,
      ]);
    });
}

export function createArrestRows(arrest, context) {
  return [
    createRow(TEXT.firstRhythm, MESSAGES.cpr.rhythms[arrest.firstRhythm] ?? TEXT.notLogged),
    createShockRow(arrest.shocks, context),
    createEpinephrineRow(arrest.firstEpinephrineDose, context),
    createRow(TEXT.cprTime, TEXT.formatCprDuration(arrest.cprTimeMs)),
    createOutcomeRow(arrest, context),
  ];
}

/** A single event has its time as value. Repeated events have their count as value. */
export function createGroupRow({ label, events }, { callEvents, formatMinute }) {
  const formatEventTime = (event) => describeEventTime(event, formatMinute);
  const describeEvent = (event) => joinDetails(describeEventValues(callEvents, event), event.note);
  const firstTime = formatEventTime(events[0]);
  if (events.length === 1) return createRow(label, firstTime, [describeEvent(events[0])]);

  const count = formatRepeatCount(events.length);
  if (events.length > MAX_LISTED_TIMES) {
    const lastTime = formatEventTime(events.at(-1));
    return createRow(label, count, [
      joinDetails(TEXT.formatFirst(firstTime), TEXT.formatLast(lastTime)),
    ]);
  }
  const times = events.map((event) =>
    TEXT.formatOccurrence(formatEventTime(event), describeEvent(event)),
  );
  return createRow(label, count, [times.join(', ')]);
}

function createRow(label, value, details = []) {
  return { label, value, details: details.filter(Boolean) };
}

/** Unless it was edited, the time of an event from before our care is when it was reported. */
function describeEventTime(event, formatInstant) {
  const time = formatInstant(event.occurredAt);
  return event.isPriorToCare && !event.isTimeEdited ? TEXT.formatNoted(time) : time;
}

function describeFirstRate(event, time) {
  if (event.isPriorToCare) return TEXT.formatAlreadyRunning(time, formatRate(event));
  if (event.kind === 'titrate') return TEXT.formatFirstLogged(time, formatRate(event));
  return TEXT.formatStarted(time, formatRate(event));
}

function createShockRow(shocks, { callEvents, formatMinute }) {
  if (shocks.length === 0) return createRow(TEXT.shocks, '0');
  const firstTime = describeEventTime(shocks[0], formatMinute);
  const lastEnergy = MESSAGES.cpr.describeValue(shocks.at(-1));
  const detail =
    shocks.length === 1
      ? joinDetails(firstTime, lastEnergy)
      : joinDetails(TEXT.formatFirst(firstTime), lastEnergy && TEXT.formatLast(lastEnergy));
  const priorCount = shocks.filter((shock) => shock.isPriorToCare).length;
  const priorDetail = priorCount > 0 && TEXT.formatPriorCount(priorCount);
  const hasDuplicate = shocks.some((shock) => isPossibleDuplicate(callEvents, shock));
  const details = [detail, priorDetail, hasDuplicate && TEXT.includesDuplicate];
  return createRow(TEXT.shocks, String(shocks.length), details);
}

function createEpinephrineRow(dose, { formatSecond }) {
  if (!dose) return createRow(TEXT.firstEpinephrine, TEXT.notLogged);
  const detail = joinDetails(
    dose.amount !== null && formatDose(dose),
    dose.isPriorToCare && TEXT.priorToCare,
  );
  return createRow(TEXT.firstEpinephrine, describeEventTime(dose, formatSecond), [detail]);
}

function createOutcomeRow({ outcome, endedAt }, { isActive, formatSecond }) {
  if (outcome !== 'ongoing') return createRow(TEXT.outcomes[outcome], formatSecond(endedAt));
  return createRow(TEXT.outcome, isActive ? TEXT.inProgress : TEXT.runningAtCallEnd);
}
