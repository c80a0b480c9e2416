import { useEffect } from 'react';

import { Sheet } from '../../../components';
import useOverlays from '../../../hooks/useOverlays';
import { useSyncStore } from '../../../hooks/useStores';
import { MESSAGES } from '../../../i18n';
import NoticeList from './NoticeList';

/** Lists the notices, and closes once the last one is answered. */
export default function NoticeSheet({ navigation }) {
  const { closeSheet } = useOverlays();
  const isEmpty = useSyncStore((state) => state.notices.length === 0);

  useEffect(() => {
    if (isEmpty) closeSheet();
  }, [isEmpty, closeSheet]);

  return (
    <Sheet title={MESSAGES.watch.noticesTitle} closesOnBackdrop>
      <NoticeList navigation={navigation} />
    </Sheet>
  );
}
