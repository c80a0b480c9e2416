import { getCprStatus } from '../../../domain/cpr/session';
import useNowMs from '../../../hooks/useNowMs';

/** Returns the status of `session` at the latest tick. The caller re-renders every second. */
export default function useCprStatus(session) {
  return getCprStatus(session, useNowMs());
}
