/**
 * The expected data, kept apart from the stores. Writes are stored in order, so after a kill the
 * app must hold the state after one of the actions since the last moment at which all was saved.
 */
export function createModel(initialState) {
  let candidateStates = [initialState];

  return {
    getState: () => candidateStates.at(-1),
    getCandidateStates: () => candidateStates,

    setState(changes) {
      candidateStates.push({ ...this.getState(), ...changes });
    },

    updateCall(callId, changes) {
      const { calls } = this.getState();
      this.setState({ calls: { ...calls, [callId]: { ...calls[callId], ...changes } } });
    },

    updateEvents(callId, update) {
      this.updateCall(callId, { events: update(this.getState().calls[callId].events) });
    },

    updateEvent(callId, eventId, changes) {
      this.updateEvents(callId, (events) =>
        events.map((event) => (event.id === eventId ? { ...event, ...changes } : event)),
      );
    },

    /** From now on, no earlier state may return. */
    confirmState(state) {
      candidateStates = [state];
    },
  };
}

/** Returns the entered part of an event; cycleNumber is derived. */
export function projectEvent(event) {
  return { ...event, cycleNumber: undefined };
}

/** Returns what the user sees of a call, without its derived cycleEnd events. */
export function projectRecord({ call, events }) {
  const enteredEvents = events.filter((event) => !event.deleted && event.action !== 'cycleEnd');
  return { ...call, events: enteredEvents.map(projectEvent) };
}

/** Omits what differs by design after Delete all data: the new layout's id and the disclaimer. */
export function projectConfig({ settings, layouts, buttons, drugs }) {
  return {
    settings: { ...settings, disclaimerAcceptedAt: undefined },
    layouts: layouts.map((layout) => ({ ...layout, id: undefined })),
    buttons,
    drugs,
  };
}
