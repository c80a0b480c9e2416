import { CATEGORY_COLORS } from '../../domain/colors';
import { getActiveLayout, getLayoutButtons } from '../../domain/config';
import { isReplayInput } from '../../domain/cpr/replay';
import { getRecentEvents, getTimeline } from '../../domain/events';
import { memoizeByReference } from '../../domain/memoize';
import { RECENT_EVENT_COUNT } from '../envelopes';
import { getEventTitle } from '../eventTitles';

/** Returns the WatchButton of each button of the active layout with showOnWatch, in order. */
export const getWatchButtons = memoizeByReference((config) =>
  getLayoutButtons(config, getActiveLayout(config))
    .filter((button) => button.showOnWatch)
    .map((button) => createWatchButton(button, config.drugs)),
);

export function createConfigPayload(config) {
  const { cycleSeconds, soundOn, use24h } = config.settings;
  return {
    operation: 'snapshot',
    buttons: getWatchButtons(config),
    settings: { cycleSeconds, soundOn, use24h },
  };
}

/** Returns the part of a callState payload that describes `record`, which is null without a call. */
export function createCallPayload(record) {
  const events = record?.events ?? [];
  return {
    operation: 'snapshot',
    call: record && createWatchCall(record.call),
    cprSession: record && record.cprSession,
    lastCprEventAt: getTimeline(events).findLast(isReplayInput)?.occurredAt ?? null,
    recentEvents: getRecentEvents(events, RECENT_EVENT_COUNT).map((event) => ({
      id: event.id,
      title: getEventTitle(event),
      occurredAt: event.occurredAt,
    })),
  };
}

function createWatchButton({ id, label, category, color, drugId, dosePreset }, drugs) {
  const drug = drugs.find((candidate) => candidate.id === drugId);
  const { amount = null, unit = null, route = null } = dosePreset ?? {};
  const dose = drug ? { drugId, drugName: drug.name, amount, unit, route } : null;
  const title = getEventTitle({ label, ...dose });
  return { id, label, title, category, color: color ?? CATEGORY_COLORS[category], dose };
}

function createWatchCall({ id, startedAt, utcOffsetMinutes }) {
  return { id, startedAt, utcOffsetMinutes };
}
