import { getPrimaryAction, isActionOffered } from '../../src/domain/cpr/actions';
import useTapGuard from '../../src/hooks/useTapGuard';
import { MESSAGES } from '../../src/i18n';
import useScreenMetrics from '../hooks/useScreenMetrics';
import { useEndpointStore, useTapStore } from '../hooks/useWatchStores';
import { WATCH_MESSAGES } from '../messages';
import ButtonPair from './ButtonPair';
import PillButton from './PillButton';

const ACTION_TONES = { pulseCheck: 'blue', shock: 'amber', rosc: 'green' };

export default function CprControls() {
  const [upperInset, lowerInset] = useScreenMetrics().cprRowInsets;
  const session = useEndpointStore((state) => state.display.cprSession);
  const logCpr = useTapStore((state) => state.logCpr);
  const { acceptTap } = useTapGuard();
  const primaryAction = getPrimaryAction(session.state);

  // The key cancels a touch that began before the phone changed the meaning of the control.
  const primaryButton = (
    <PillButton
      key={primaryAction}
      label={WATCH_MESSAGES.cpr.actions[primaryAction]}
      isHalfWidth
      aria-label={MESSAGES.cpr.actions[primaryAction]}
      onPress={(tapTimeMs) => acceptTap() && logCpr(primaryAction, tapTimeMs)}
    />
  );

  const renderButton = (action) => (
    <PillButton
      label={WATCH_MESSAGES.cpr.actions[action]}
      isHalfWidth
      tone={ACTION_TONES[action]}
      disabled={!isActionOffered(session.state, action)}
      onPress={(tapTimeMs) => logCpr(action, tapTimeMs)}
    />
  );

  return (
    <>
      <ButtonPair inset={upperInset} left={primaryButton} right={renderButton('pulseCheck')} />
      <ButtonPair inset={lowerInset} left={renderButton('shock')} right={renderButton('rosc')} />
    </>
  );
}
