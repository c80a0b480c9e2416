import { RHYTHMS } from '../../domain/cpr/drafts';
import { COMMON_JOULES } from '../../domain/cpr/joules';
import { MESSAGES } from '../../i18n';

export const RHYTHM_OPTIONS = RHYTHMS.map((value) => ({
  value,
  label: MESSAGES.cpr.rhythms[value],
}));

export const JOULES_OPTIONS = COMMON_JOULES.map((value) => ({
  value,
  label: MESSAGES.cpr.formatJoules(value),
}));

/** The icon and tone of each CPR action. */
export const ACTION_APPEARANCE = {
  start: { icon: 'play', tone: 'orange' },
  pause: { icon: 'pause', tone: 'orange' },
  resume: { icon: 'play', tone: 'orange' },
  pulseCheck: { icon: 'hand-left-outline', tone: 'blue' },
  shock: { icon: 'flash', tone: 'amber' },
  rhythm: { icon: 'pulse', tone: 'teal' },
  rosc: { icon: 'heart', tone: 'green' },
  stop: { icon: 'stop-outline', tone: 'slate' },
  cycleEnd: { icon: 'timer-outline', tone: 'red' },
};
