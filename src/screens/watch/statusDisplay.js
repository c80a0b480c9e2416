import { MESSAGES } from '../../i18n';

const { statuses } = MESSAGES.watch;

const DISPLAY_BY_STATUS = {
  unpaired: { tone: 'slate', icon: null, ...statuses.unpaired },
  unreachable: { tone: 'amber', icon: 'unlink-outline', ...statuses.unreachable },
  updating: { tone: 'blue', icon: 'sync-outline', ...statuses.updating },
  current: { tone: 'green', icon: 'checkmark', ...statuses.current },
};

/** Selects `{ tone, icon, badge, title, message }` from the sync store's state. */
export function selectStatusDisplay({ isPaired, isReachable, isConfigAcknowledged }) {
  if (!isPaired) return DISPLAY_BY_STATUS.unpaired;
  if (!isReachable) return DISPLAY_BY_STATUS.unreachable;
  return isConfigAcknowledged ? DISPLAY_BY_STATUS.current : DISPLAY_BY_STATUS.updating;
}
