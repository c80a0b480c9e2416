import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import {
  AppText,
  Button,
  EmptyState,
  IconButton,
  Notice,
  ScreenContainer,
  ScreenHeader,
} from '../../components';
import { SPACING } from '../../constants';
import { findButtonLimitError } from '../../domain/layouts/buttons';
import { findLayout } from '../../domain/layouts/layouts';
import useLayoutButtons from '../../hooks/useLayoutButtons';
import useOverlays from '../../hooks/useOverlays';
import { useConfigStore } from '../../hooks/useStores';
import { formatError, MESSAGES } from '../../i18n';
import ButtonEditorSheet from './components/ButtonEditorSheet';
import ColumnsField from './components/ColumnsField';
import CommonButtonsSheet from './components/CommonButtonsSheet';
import SortableButtonGrid from './components/SortableButtonGrid';
import useLayoutCommands from './hooks/useLayoutCommands';
import useScrollToAddedButtons from './hooks/useScrollToAddedButtons';

export default function LayoutEditorScreen({ navigation, route }) {
  const layout = useConfigStore((state) => findLayout(state, route.params.layoutId));

  // A deleted layout's screen stays mounted during its closing transition.
  if (!layout) return <ScreenContainer />;
  return <LayoutEditor key={layout.id} layout={layout} onDeleted={navigation.goBack} />;
}

function LayoutEditor({ layout, onDeleted }) {
  const { common, layouts } = MESSAGES;
  const { openSheet } = useOverlays();
  const { openLayoutMenu, activateLayout } = useLayoutCommands({ onDeleted });
  const scrollViewRef = useAnimatedRef();
  const buttons = useLayoutButtons(layout);
  const watchButtonCount = buttons.filter((button) => button.showOnWatch).length;
  const isBlank = buttons.length === 0;

  useScrollToAddedButtons(scrollViewRef, buttons.length);

  const editButton = useCallback(
    (button) => openSheet(ButtonEditorSheet, { layout, button }),
    [openSheet, layout],
  );

  const header = (
    <ScreenHeader
      title={layout.name}
      subtitle={layouts.describeEditedLayout(layout, watchButtonCount)}
      actions={
        <IconButton
          icon="ellipsis-horizontal"
          label={common.moreActions}
          onPress={() => openLayoutMenu(layout)}
        />
      }
    />
  );

  return (
    <ScreenContainer
      header={header}
      footer={<AddButtonActions layout={layout} layoutButtons={buttons} />}
    >
      <Animated.ScrollView
        ref={scrollViewRef}
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        {!layout.isActive && (
          <Notice
            text={layouts.inactiveNotice}
            actionLabel={layouts.activate}
            onAction={() => activateLayout(layout)}
          />
        )}
        <ColumnsField layout={layout} />
        {!isBlank && <AppText color="onSurfaceVariant">{layouts.gridHint}</AppText>}
        {isBlank ? (
          <EmptyState
            icon="grid-outline"
            tone="blue"
            title={layouts.emptyTitle}
            message={layouts.emptyMessage}
          />
        ) : (
          // The key discards the tile height that was measured for another column count.
          <SortableButtonGrid
            key={layout.columns}
            buttons={buttons}
            columns={layout.columns}
            scrollViewRef={scrollViewRef}
            onEdit={editButton}
          />
        )}
      </Animated.ScrollView>
    </ScreenContainer>
  );
}

function AddButtonActions({ layout, layoutButtons }) {
  const { openSheet, showMessage } = useOverlays();

  function openSheetUnlessFull(Component, props) {
    const limitError = findButtonLimitError(layout, 1);
    if (limitError) showMessage(formatError(limitError), 'error');
    else openSheet(Component, props);
  }

  return (
    <>
      <Button
        label={MESSAGES.layouts.pickCommonButtons}
        icon="list"
        variant="outlined"
        onPress={() => openSheetUnlessFull(CommonButtonsSheet, { layout, layoutButtons })}
      />
      <Button
        label={MESSAGES.layouts.addButton}
        icon="add"
        onPress={() => openSheetUnlessFull(ButtonEditorSheet, { layout })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The scroll view spans the page padding, so that it does not clip a tile enlarged by a drag.
  scrollView: { marginHorizontal: -SPACING.page },
  content: {
    flexGrow: 1,
    gap: SPACING.medium,
    paddingHorizontal: SPACING.page,
    paddingBottom: SPACING.small,
  },
});
