import { flushPromises } from '../../../dev/testing/flushPromises';
import { launchApp, logEndedCalls, logText } from './launchApp';

export const TRUNCATED_JSON = '{"call":{"id":';

/** Returns an app with endedCount ended calls and an active call with the event "IO access". */
export async function launchWithCalls(endedCount = 2) {
  const app = await launchApp();
  const endedIds = await logEndedCalls(app, endedCount);
  const activeId = app.calls.startCall();
  logText(app, 'IO access');
  await flushPromises();
  return { app, endedIds, activeId };
}

export function editStoredValue({ storage }, key, edit) {
  const value = JSON.parse(storage.values.get(key));
  edit(value);
  storage.values.set(key, JSON.stringify(value));
}
