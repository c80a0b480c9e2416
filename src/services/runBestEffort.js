/**
 * Calls `operation` and discards its exception or rejection. For capabilities whose failure must
 * never stop logging: audio, haptics, notifications, keep-awake and the watch link.
 * Resolves to the operation's value, or to undefined after a failure.
 */
export async function runBestEffort(operation) {
  try {
    return await operation();
  } catch {
    return undefined;
  }
}
