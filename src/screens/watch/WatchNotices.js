import { useNavigation } from '@react-navigation/native';

import NoticeList from './components/NoticeList';

/** A card for each notice, for a screen. Renders nothing when there are none. */
export default function WatchNotices() {
  return <NoticeList navigation={useNavigation()} />;
}
