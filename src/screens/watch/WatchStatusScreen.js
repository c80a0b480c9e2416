import { StyleSheet } from 'react-native';

import { Button, Card, EmptyState, Notice, ScreenContainer, ScreenHeader } from '../../components';
import { SCREEN_NAMES, SPACING } from '../../constants';
import { getActiveLayout } from '../../domain/config';
import { useConfigStore, useSyncStore } from '../../hooks/useStores';
import { MESSAGES } from '../../i18n';
import WatchButtonList from './components/WatchButtonList';
import { selectStatusDisplay } from './statusDisplay';
import WatchNotices from './WatchNotices';

export default function WatchStatusScreen({ navigation }) {
  const layoutId = useConfigStore((config) => getActiveLayout(config).id);
  const footer = (
    <Button
      label={MESSAGES.watch.chooseButtons}
      icon="grid-outline"
      variant="outlined"
      onPress={() => navigation.navigate(SCREEN_NAMES.layoutEditor, { layoutId })}
    />
  );

  return (
    <ScreenContainer
      isScrollable
      header={<ScreenHeader title={MESSAGES.watch.title} />}
      footer={footer}
    >
      <ConnectionCard />
      <WatchNotices />
      <WatchButtonList />
      <Notice text={MESSAGES.watch.cueHint} icon="heart-outline" tone="slate" />
    </ScreenContainer>
  );
}

function ConnectionCard() {
  const { tone, title, message } = useSyncStore(selectStatusDisplay);
  return (
    <Card aria-live="polite" isPadded={false}>
      <EmptyState
        icon="watch-outline"
        tone={tone}
        title={title}
        message={message}
        style={styles.status}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  status: { gap: SPACING.small },
});
