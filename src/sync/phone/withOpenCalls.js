/** Runs task(openCall), then closes every call that it opened. `calls` is the call store. */
export async function withOpenCalls(calls, task) {
  const openCallIds = [];

  async function openCall(callId) {
    const result = await calls.getState().openCall(callId);
    if (!result.error) openCallIds.push(callId);
    return result;
  }

  try {
    return await task(openCall);
  } finally {
    openCallIds.forEach((callId) => calls.getState().closeCall(callId));
  }
}
