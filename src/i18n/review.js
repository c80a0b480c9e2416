import { MINUTE_MS, SECOND_MS } from '../domain/time';
import { formatCount } from './grammar';

export default {
  title: 'Call review',
  loading: 'Opening the call',
  tabs: { timeline: 'Timeline', summary: 'Summary' },
  now: 'now',

  documented: 'documented',
  progressLabel: 'Charting progress',
  formatRemainingCount: (count) => `${count} to go`,
  allDocumented: 'All done',
  filterLabel: 'Filter',
  filters: { all: 'All', undocumented: 'Undocumented', meds: 'Meds', cpr: 'CPR' },
  marks: {
    priorToCare: 'Before our care',
    addedLater: 'Added later',
    timeEdited: 'Time edited',
    possibleDuplicate: 'Possible duplicate',
    fromWatch: 'From watch',
  },
  formatCheckboxLabel: (label) => `Documented: ${label}`,
  formatEditLabel: (label) => `Edit ${label}`,
  emptyStates: {
    all: { title: 'No events in this call', message: 'Missed something? Add it with its time.' },
    undocumented: { title: 'Everything is documented', message: 'Nothing is left to chart.' },
    meds: { title: 'No medications', message: 'Doses and infusions in this call appear here.' },
    cpr: { title: 'No CPR', message: 'CPR events and medications given in an arrest appear here.' },
    summary: {
      title: 'Nothing to summarize',
      message: 'Infusions, dose totals, CPR and key times appear here once the call has events.',
    },
  },

  markAll: {
    action: 'Mark all shown',
    formatTitle: (count) => `Mark ${formatCount(count, 'event')} as documented?`,
    message: 'Do this only when everything shown is in the patient care report.',
    confirm: 'Mark all',
  },

  addEvent: {
    action: 'Add event',
    subtitle: 'Choose what was missed, then set its time.',
    freeText: 'Free text',
    medication: 'Medication',
    cpr: 'CPR event',
    buttons: 'Your buttons',
  },

  rename: {
    action: 'Rename call',
    inputLabel: 'Label',
  },

  callTimes: {
    action: 'Edit call times',
    start: 'Start',
    end: 'End',
    formatHint: (lastEventTime) => `The last event was at ${lastEventTime}.`,
  },

  activeCallDeletion: {
    title: 'End the call first',
    message: 'A call in progress cannot be deleted.',
  },

  export: {
    action: 'Print or share',
    subtitle: 'The summary and the full timeline.',
    print: 'Print',
    share: 'Share PDF',
    printFailed: 'Could not print the summary. The call is unchanged. Try again.',
    shareFailed: 'Could not share the summary. The call is unchanged. Try again.',
  },

  summary: {
    infusions: 'Infusions',
    medications: 'Medications given',
    procedures: 'Procedures and interventions',
    otherEvents: 'Other events',
    priorToCare: 'Before our care',

    formatStarted: (time, rate) => `Started ${time} at ${rate}`,
    formatAlreadyRunning: (time, rate) => `Already running at ${rate}, noted ${time}`,
    formatFirstLogged: (time, rate) => `First logged ${time} at ${rate}`,
    formatHighest: (rates) => `Highest ${rates}`,
    formatStopped: (time, rate) => `Stopped ${time} at ${rate}`,
    stopped: 'Stopped',
    running: 'Running',
    runningAtCallEnd: 'Running at call end',
    // Beside a total, "×3" would read as three doses of that size.
    formatDoseCount: (count) => `Total of ${count} doses`,
    includesDuplicate: 'Includes a possible duplicate',
    formatNoted: (time) => `noted ${time}`,
    formatLast: (value) => `last ${value}`,
    formatOccurrence: (time, detail) => (detail ? `${time} (${detail})` : time),

    formatArrestTitle: (startTime, endTime) =>
      endTime ? `CPR ${startTime}–${endTime}` : `CPR from ${startTime}`,
    firstRhythm: 'First rhythm',
    shocks: 'Shocks',
    formatFirst: (time) => `First ${time}`,
    formatPriorCount: (count) => `Includes ${count} before our care`,
    firstEpinephrine: 'First epinephrine',
    cprTime: 'CPR time',
    // Among clock times, "06:14" would read as one.
    formatCprDuration: (durationMs) =>
      `${Math.floor(durationMs / MINUTE_MS)} min ${Math.floor((durationMs % MINUTE_MS) / SECOND_MS)} s`,
    outcome: 'Outcome',
    outcomes: { rosc: 'ROSC', stopped: 'CPR stopped' },
    inProgress: 'In progress',
    notLogged: 'Not logged',
  },

  report: {
    documentType: 'Call summary',
    started: 'Started',
    ended: 'Ended',
    duration: 'Duration',
    timeZone: 'Times in',
    documented: 'Documented',
    formatCreated: (time) => `Created ${time}`,
    formatStartDate: (date) => `Started ${date}`,
    formatTimelineTitle: (number, count) =>
      count > 1 ? `Timeline, ${number} of ${count}` : 'Timeline',
    columns: ['Time', 'Offset', 'Event', 'Details', 'Documented'],
    yes: 'Yes',
    noEvents: 'No events were logged in this call.',
    disclaimer:
      'Callstamp is a tracking aid and does not replace official patient care documentation. It is ' +
      'not built to health-privacy standards and must not hold patient-identifiable information.',
  },
};
