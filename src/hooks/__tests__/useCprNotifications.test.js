import { renderHook } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes';
import { getTimeMs } from '../../domain/__tests__/recordFixtures';
import { createRecord } from '../../domain/cpr/__tests__/cprRecords';
import useCprNotifications from '../useCprNotifications';
import { ServicesContext } from '../useServices';

const START = ['start', 0.25];

/** Renders the hook in the background. `updateSession` stands for a change made from the watch. */
function renderInBackground({ soundOn = true } = {}) {
  jest.useFakeTimers({ now: getTimeMs(10) });
  const services = createFakeServices();
  const { rerender } = renderHook((session) => useCprNotifications(session, soundOn), {
    initialProps: createRecord([START]).cprSession,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  services.appState.setIsActive(false);

  function updateSession(actions, nowSeconds) {
    jest.setSystemTime(getTimeMs(nowSeconds));
    rerender(createRecord([START, ...actions], nowSeconds).cprSession);
  }
  return { notifications: services.notifications, updateSession, rerender };
}

test('a pause cancels the schedule', () => {
  const { notifications, updateSession } = renderInBackground();

  updateSession([['pause', 20]], 20);

  expect(notifications.getScheduled()).toEqual([]);
});

test('a resume moves the schedule by the length of the pause', () => {
  const { notifications, updateSession } = renderInBackground();

  updateSession(
    [
      ['pause', 20],
      ['resume', 30],
    ],
    30,
  );

  expect(notifications.getScheduled()[0].fireAtMs).toBe(getTimeMs(131));
});

test('an event between a cycle boundary and its alert does not cancel the alert', () => {
  const { notifications, updateSession } = renderInBackground();

  updateSession([['shock', 120.5]], 120.5);

  expect(notifications.getScheduled()[0].title).toBe('CPR cycle 1 ended');
});

test('a null session cancels the schedule', () => {
  const { notifications, rerender } = renderInBackground();

  rerender(null);

  expect(notifications.getScheduled()).toEqual([]);
});

test('with soundOn false the alerts have no sound', () => {
  const { notifications } = renderInBackground({ soundOn: false });

  expect(notifications.getScheduled()[0].hasSound).toBe(false);
});
