import { useState } from 'react';

import { accept } from '../domain/result';
import { floorToSecond, formatClockTime } from '../domain/time';
import { parseTimeInput } from '../domain/timeInput';
import { formatError } from '../i18n';

/**
 * Holds the state of a TimeField. `getBounds()` returns the range that resolves a typed time to a
 * date. `validateTime(timeMs)` returns a Result and is skipped while the time equals initialMs.
 */
export default function useTimeInput({ initialMs, getBounds, timeFormat, validateTime = accept }) {
  const [timeMs, setTimeMs] = useState(initialMs);
  const [typedText, setTypedText] = useState(null);
  const [error, setError] = useState(null);

  function parseText() {
    if (typedText === null) return accept(timeMs);
    return parseTimeInput(typedText, { currentMs: timeMs, bounds: getBounds(), timeFormat });
  }

  /** Commits the text, moved by stepMs. Returns a Result with the time and shows its error. */
  function commitTime(stepMs = 0) {
    const parsed = parseText();
    if (parsed.error) {
      setError(parsed.error);
      return parsed;
    }
    const isUnchanged = floorToSecond(parsed.value + stepMs) === floorToSecond(initialMs);
    const nextMs = isUnchanged ? initialMs : parsed.value + stepMs;
    const result = isUnchanged ? accept(nextMs) : validateTime(nextMs);
    setTimeMs(nextMs);
    setTypedText(null);
    setError(result.error ?? null);
    return result;
  }

  return {
    timeMs,
    text: typedText ?? formatClockTime(timeMs, timeFormat),
    error: error && formatError(error, timeFormat),
    isOutOfRange: error?.code === 'timeOutOfRange',
    isDirty: typedText !== null || timeMs !== initialMs,
    commitTime,
    setText(text) {
      setTypedText(text);
      setError(null);
    },
  };
}
