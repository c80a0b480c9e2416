import { createCprDraft } from '../domain/cpr/drafts';
import useLogEvent from './useLogEvent';
import { useConfigStore } from './useStores';

/** Returns `(action, tapTimeMs, values?) => Result<event>`, which logs in the active call. */
export default function useLogCprAction() {
  const logEvent = useLogEvent();
  const cycleSeconds = useConfigStore((state) => state.settings.cycleSeconds);

  return (action, tapTimeMs, values) =>
    logEvent(createCprDraft(action, { cycleSeconds, ...values }), tapTimeMs);
}
