import { Strip } from '../../../components';
import { isArrestOngoing } from '../../../domain/cpr/session';
import useFrame from '../../../hooks/useFrame';
import { useCallStore } from '../../../hooks/useStores';
import { MESSAGES } from '../../../i18n';
import { selectActiveRecord } from '../../../store/selectors';
import CprStrip from '../../cpr/CprStrip';
import WatchNoticeStrip from '../../watch/WatchNoticeStrip';

/** One strip of constant height, so that no button moves: CPR, a watch notice or the reminder. */
export default function BannerSlot({ isCprTab, onOpenCpr }) {
  const { isCompact } = useFrame();
  const cprSession = useCallStore((state) => selectActiveRecord(state)?.cprSession);

  if (isCprTab && isCompact) return null;
  if (!isCprTab && isArrestOngoing(cprSession)) return <CprStrip onPress={onOpenCpr} />;

  const reminder = <Strip icon="eye-off-outline" text={MESSAGES.common.reminder} />;
  return <WatchNoticeStrip fallback={reminder} />;
}
