import { useCallback } from 'react';

import { formatError } from '../i18n';
import { useStores } from './useStores';

/** Returns `(draft, tapTimeMs) => Result<event>` for one-tap controls. It shows any error. */
export default function useLogEvent() {
  const { calls, overlays } = useStores();

  return useCallback(
    (draft, tapTimeMs) => {
      const result = calls.getState().logEvent(draft, tapTimeMs);
      if (result.error) overlays.getState().showMessage(formatError(result.error), 'error');
      return result;
    },
    [calls, overlays],
  );
}
