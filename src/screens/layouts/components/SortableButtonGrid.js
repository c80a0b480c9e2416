import { useCallback, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import Sortable from 'react-native-sortables';

import { SPACING } from '../../../constants';
import useServices from '../../../hooks/useServices';
import { useConfigStore } from '../../../hooks/useStores';
import { MESSAGES } from '../../../i18n';
import { runBestEffort } from '../../../services/runBestEffort';
import SortableTile from './SortableTile';

// A gloved finger drifts further during the hold than the library's default of 5 allows.
const HOLD_DRIFT_TOLERANCE = 10;

/**
 * The grid of a layout's `buttons`. A tap calls onEdit(button). A drag reorders, and near an edge
 * scrolls the view of scrollViewRef, an animated ref.
 */
export default function SortableButtonGrid({ buttons, columns, scrollViewRef, onEdit }) {
  const { haptics } = useServices();
  const moveButton = useConfigStore((state) => state.moveButton);
  const buttonCount = buttons.length;

  // Sortable.Grid does not stretch its items, so every tile takes the height of the tallest.
  const [tileHeight, setTileHeight] = useState(0);
  const recordTileHeight = useCallback(({ nativeEvent }) => {
    setTileHeight((height) => Math.max(height, Math.floor(nativeEvent.layout.height)));
  }, []);

  const moveAndAnnounceButton = useCallback(
    (buttonId, targetIndex) => {
      moveButton(buttonId, targetIndex);
      const announcement = MESSAGES.layouts.formatPosition(targetIndex + 1, buttonCount);
      AccessibilityInfo.announceForAccessibility(announcement);
    },
    [moveButton, buttonCount],
  );

  const renderTile = useCallback(
    ({ item, index }) => (
      <SortableTile
        button={item}
        index={index}
        buttonCount={buttonCount}
        columns={columns}
        minHeight={tileHeight}
        onEdit={onEdit}
        onMove={moveAndAnnounceButton}
        onLayout={recordTileHeight}
      />
    ),
    [buttonCount, columns, tileHeight, onEdit, moveAndAnnounceButton, recordTileHeight],
  );

  return (
    <Sortable.Grid
      data={buttons}
      renderItem={renderTile}
      columns={columns}
      columnGap={SPACING.small}
      rowGap={SPACING.small}
      scrollableRef={scrollViewRef}
      dragActivationFailOffset={HOLD_DRIFT_TOLERANCE}
      activeItemScale={1.08}
      inactiveItemOpacity={0.7}
      onDragStart={() => runBestEffort(() => haptics.confirmTap())}
      onDragEnd={({ key, toIndex }) => moveButton(key, toIndex)}
    />
  );
}
