import { advanceTime, createDevicePair, reconnectLink } from './createDevicePair';

/** Each device starts a call while unreachable, 10 s apart, and logs one event at 20 s. */
export async function startParallelCalls({ beforeReconnect } = {}) {
  const pair = await createDevicePair({ hasActiveCall: false });
  const { phone, watch, link } = pair;
  link.setReachable(false);
  for (const device of [phone, watch]) {
    await device.startCall();
    await advanceTime(10_000);
  }
  await phone.logText('Lift off');
  await watch.logButton('Intubation');
  const callIds = { phoneCallId: phone.getActiveCallId(), watchCallId: watch.getDisplay().call.id };
  await beforeReconnect?.(pair);
  await reconnectLink(link);
  return { ...pair, ...callIds };
}
