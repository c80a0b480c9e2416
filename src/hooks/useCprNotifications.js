import { useEffect, useRef } from 'react';

import { getNotificationSchedule } from '../domain/cpr/notificationSchedule';
import { MESSAGES } from '../i18n';
import { runBestEffort } from '../services/runBestEffort';
import useServices from './useServices';

/** Keeps cycle-end alerts scheduled for `session` (a CprSession or null) while the app is inactive. */
export default function useCprNotifications(session, soundOn) {
  const { appState, clock, notifications } = useServices();
  const scheduledInputsRef = useRef(null);

  useEffect(() => {
    function updateSchedule() {
      const inputs = { session: appState.isActive() ? null : session, soundOn };
      const previousInputs = scheduledInputsRef.current;
      const nowMs = clock.getNowMs();
      scheduledInputsRef.current = inputs;

      // A cycle boundary changes the session up to 1 s before its alert fires. Replacing an
      // equivalent schedule at that moment would cancel the alert.
      if (previousInputs && hasSameRequests(previousInputs, inputs, nowMs)) return;
      runBestEffort(() => notifications.replaceSchedule(createRequests(inputs, nowMs)));
    }

    updateSchedule();
    return appState.subscribe(updateSchedule);
  }, [appState, clock, notifications, session, soundOn]);

  useEffect(() => {
    function dismissIfActive() {
      if (appState.isActive()) runBestEffort(() => notifications.dismissDelivered());
    }

    dismissIfActive();
    return appState.subscribe(dismissIfActive);
  }, [appState, notifications]);
}

function createRequests({ session, soundOn }, nowMs) {
  if (!session) return [];
  return getNotificationSchedule(session, nowMs).map(({ id, cycleNumber, fireAtMs }) => ({
    id,
    title: MESSAGES.cpr.notification.formatTitle(cycleNumber),
    body: MESSAGES.cpr.notification.formatBody(cycleNumber),
    fireAtMs,
    hasSound: soundOn,
  }));
}

function hasSameRequests(firstInputs, secondInputs, nowMs) {
  const serializeRequests = (inputs) => JSON.stringify(createRequests(inputs, nowMs));
  return serializeRequests(firstInputs) === serializeRequests(secondInputs);
}
