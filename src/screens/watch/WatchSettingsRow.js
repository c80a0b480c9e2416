import { useNavigation } from '@react-navigation/native';

import { Badge, ListRow } from '../../components';
import { SCREEN_NAMES } from '../../constants';
import { useConfigStore, useSyncStore } from '../../hooks/useStores';
import { MESSAGES } from '../../i18n';
import { getWatchButtons } from '../../sync/phone/snapshotPayloads';
import { selectStatusDisplay } from './statusDisplay';

export default function WatchSettingsRow() {
  const navigation = useNavigation();
  const { badge, icon, tone } = useSyncStore(selectStatusDisplay);
  const subtitle = MESSAGES.watch.formatButtonCount(useConfigStore(getWatchButtons).length);

  return (
    <ListRow
      aria-label={`${MESSAGES.watch.title}, ${subtitle}, ${badge}`}
      icon="watch-outline"
      tone="teal"
      title={MESSAGES.watch.title}
      subtitle={subtitle}
      trailing={<Badge label={badge} icon={icon} tone={tone} />}
      onPress={() => navigation.navigate(SCREEN_NAMES.watchStatus)}
    />
  );
}
