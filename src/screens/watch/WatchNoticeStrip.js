import { useNavigation } from '@react-navigation/native';

import { Strip } from '../../components';
import useOverlays from '../../hooks/useOverlays';
import { useSyncStore } from '../../hooks/useStores';
import { MESSAGES } from '../../i18n';
import { findParallelNotice } from '../../sync/phone/notices';
import NoticeSheet from './components/NoticeSheet';

/** Names the most urgent notice and opens them all. Renders `fallback` when there are none. */
export default function WatchNoticeStrip({ fallback }) {
  const navigation = useNavigation();
  const { openSheet } = useOverlays();
  const notice = useSyncStore(({ notices }) => findParallelNotice(notices) ?? notices[0]);
  if (!notice) return fallback;

  return (
    <Strip
      icon="watch-outline"
      tone="amber"
      isTall
      text={MESSAGES.watch.notices[notice.type].formatTitle(notice.entryIds.length)}
      onPress={() => openSheet(NoticeSheet, { navigation })}
    />
  );
}
