import { useSyncStore } from '../../../hooks/useStores';
import useTapGuard from '../../../hooks/useTapGuard';
import { getNoticeKey } from '../../../sync/phone/notices';
import CallNotice from './CallNotice';
import ParallelCallNotice from './ParallelCallNotice';

/** Takes `navigation` as a prop, because a sheet is mounted outside the navigator. */
export default function NoticeList({ navigation }) {
  const notices = useSyncStore((state) => state.notices);
  const dismissNotice = useSyncStore((state) => state.dismissNotice);
  // The next notice moves under the finger, so a double tap would dismiss it unread.
  const { acceptTap } = useTapGuard();

  return notices.map((notice) =>
    notice.type === 'parallelCall' ? (
      <ParallelCallNotice key={getNoticeKey(notice)} notice={notice} navigation={navigation} />
    ) : (
      <CallNotice
        key={getNoticeKey(notice)}
        notice={notice}
        navigation={navigation}
        onDismiss={() => acceptTap() && dismissNotice(notice)}
      />
    ),
  );
}
