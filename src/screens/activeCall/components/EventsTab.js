import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyCard } from '../../../components';
import { SCREEN_NAMES, SPACING } from '../../../constants';
import { getActiveLayout } from '../../../domain/config';
import useLayoutButtons from '../../../hooks/useLayoutButtons';
import { useConfigStore } from '../../../hooks/useStores';
import { MESSAGES } from '../../../i18n';
import useButtonActions from '../hooks/useButtonActions';
import GridButton from './GridButton';
import RecentEvents from './RecentEvents';

export default function EventsTab() {
  const layout = useConfigStore(getActiveLayout);

  return (
    <>
      {layout.buttonIds.length > 0 ? <ButtonGrid layout={layout} /> : <EmptyGrid layout={layout} />}
      <RecentEvents />
    </>
  );
}

function ButtonGrid({ layout }) {
  const buttons = useLayoutButtons(layout);
  const { logButton, openButtonSheet } = useButtonActions();

  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.scroll}
      contentContainerStyle={styles.grid}
    >
      {buttons.map((button) => (
        <GridButton
          key={button.id}
          button={button}
          columns={layout.columns}
          onPress={logButton}
          onLongPress={openButtonSheet}
        />
      ))}
    </ScrollView>
  );
}

function EmptyGrid({ layout }) {
  const navigation = useNavigation();

  return (
    <EmptyCard
      icon="grid-outline"
      message={MESSAGES.activeCall.emptyGrid}
      actionLabel={MESSAGES.activeCall.addButtons}
      onAction={() => navigation.navigate(SCREEN_NAMES.layoutEditor, { layoutId: layout.id })}
    />
  );
}

const styles = StyleSheet.create({
  // Each cell has half a gap of padding, which the negative margin removes at the edges.
  scroll: { flex: 1, margin: -SPACING.small / 2 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
