import { Strip } from '../../../components';
import { isArrestOngoing } from '../../../domain/cpr/session';
import useCprSession from '../../../hooks/useCprSession';
import useFrame from '../../../hooks/useFrame';
import { MESSAGES } from '../../../i18n';
import CprStrip from '../../cpr/CprStrip';
import InactiveCallStrip from './InactiveCallStrip';

/** One strip of constant height, so that no button moves: the CPR countdown or a reminder. */
export default function BannerSlot({ isCprTab, onOpenCpr }) {
  const { isCompact } = useFrame();
  const cprSession = useCprSession();

  if (isCprTab && isCompact) return null;
  if (!isCprTab && isArrestOngoing(cprSession)) return <CprStrip onPress={onOpenCpr} />;

  const reminder = <Strip icon="eye-off-outline" text={MESSAGES.common.reminder} />;
  return <InactiveCallStrip fallback={reminder} />;
}
